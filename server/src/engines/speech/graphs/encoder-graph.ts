import type { WhisperMetadata } from '../whisper/metadata.ts';
import { FLOAT } from './graph-builder.ts';
import { getModulePath, type PublishedModel } from './published-model.ts';
import { WhisperBuilder } from './whisper-builder.ts';

function addConvolution(
  graph: WhisperBuilder,
  input: string,
  name: string,
  stride: number,
): string {
  const parameters = [1, 2].map((inputIndex) =>
    graph.addInitializer(graph.source.getNodeInput(`/audioEncoder/${name}/Conv`, inputIndex)),
  );
  const output = graph.addNode('Conv', [input, ...parameters], { pads: [1, 1], strides: [stride] });
  return graph.addNode('Gelu', [output]);
}

function addAudioEmbedding(graph: WhisperBuilder, mel: string): string {
  const convolved = addConvolution(graph, addConvolution(graph, mel, 'conv1', 1), 'conv2', 2);
  const positionEmbedding = graph.addNode('Slice', [
    graph.copyInitializer('audioEncoder.positional_embedding'),
    graph.addIntegers([0]),
    graph.addNode('Shape', [convolved], { start: 2 }),
  ]);
  return graph.addNode('Add', [graph.addTranspose(convolved, [0, 2, 1]), positionEmbedding]);
}

function addEncoderLayer(graph: WhisperBuilder, input: string, layerIndex: number): string {
  const modulePath = `/audioEncoder/blocks.${layerIndex}`;
  const parameterPrefix = `audioEncoder.blocks.${layerIndex}`;

  const normalized = graph.addLayerNorm(input, `${parameterPrefix}.attn_ln`);
  const attention = graph.addNode(
    'MultiHeadAttention',
    ['query', 'key', 'value'].map((name) =>
      graph.addLinear(normalized, `${modulePath}/attn/${name}`),
    ),
    { num_heads: graph.metadata.encoderHeadCount },
  );
  const attended = graph.addNode('Add', [
    input,
    graph.addLinear(attention, `${modulePath}/attn/out`),
  ]);

  const feedForward = graph.addFeedForward(
    graph.addLayerNorm(attended, `${parameterPrefix}.mlp_ln`),
    `${modulePath}/mlp/mlp.0`,
    `${modulePath}/mlp/mlp.2`,
  );
  return graph.addNode('Add', [attended, feedForward]);
}

/**
 * Builds Whisper's encoder with fused attention. Its input is `mel`. Its outputs, `crossKeysN` and
 * `crossValuesN` for each decoder layer N, are in the layout that the decoder multiplies.
 */
export function buildEncoderGraph(source: PublishedModel, metadata: WhisperMetadata): Uint8Array {
  const graph = new WhisperBuilder(source, metadata);
  const mel = graph.addInput('mel', FLOAT, [1, metadata.melBinCount, 'stepCount']);

  let state = addAudioEmbedding(graph, mel);
  for (let layerIndex = 0; layerIndex < metadata.encoderLayerCount; layerIndex++) {
    state = addEncoderLayer(graph, state, layerIndex);
  }
  const normalized = graph.addLayerNorm(state, 'audioEncoder.ln_post');
  const audio = graph.addNode('Squeeze', [normalized, graph.addIntegers([0])]);

  for (let layerIndex = 0; layerIndex < metadata.decoderLayerCount; layerIndex++) {
    const keys = graph.addLinear(audio, getModulePath('key', layerIndex));
    const values = graph.addLinear(audio, getModulePath('value', layerIndex));
    graph.addOutput(`crossKeys${layerIndex}`, graph.addTransposedHeadSplit(keys));
    graph.addOutput(`crossValues${layerIndex}`, graph.addHeadSplit(values));
  }
  return graph.serializeModel();
}
