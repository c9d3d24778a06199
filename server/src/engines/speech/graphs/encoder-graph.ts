import type { WhisperMetadata } from '../whisper/metadata.ts';
import { FLOAT, INT32 } from './graph-builder.ts';
import { getModulePath, type PublishedModel } from './published-model.ts';
import { WhisperBuilder } from './whisper-builder.ts';

const UNMERGED_LAYER_FRACTION = 1 / 3;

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

/** Returns `[positions, width]`. */
function addAudioEmbedding(graph: WhisperBuilder): string {
  const mel = graph.addInput('mel', FLOAT, [1, graph.metadata.melBinCount, 'steps']);
  const featureIndexes = graph.addInput('featureIndexes', INT32, ['audio']);
  const positions = graph.addInput('positions', INT32, ['audio']);

  const convolved = addConvolution(graph, addConvolution(graph, mel, 'conv1', 1), 'conv2', 2);
  const features = graph.addNode('Squeeze', [convolved, graph.addIntegers([0])]);
  const positionTable = graph.copyInitializer('audioEncoder.positional_embedding');
  return graph.addNode('Add', [
    graph.addNode('Gather', [graph.addTranspose(features, [1, 0]), featureIndexes]),
    graph.addNode('Gather', [positionTable, positions]),
  ]);
}

/** One head's scores fit in the CPU's cache, so this is faster than a biased MultiHeadAttention. */
function addSelfAttention(
  graph: WhisperBuilder,
  input: string,
  logWeights: string,
  modulePath: string,
): string {
  const { encoderHeadCount, encoderHeadSize } = graph.metadata;
  const addProjection = (name: string): string => graph.addLinear(input, `${modulePath}/${name}`);
  const [queries, keys, values] = [
    graph.addNode('Mul', [addProjection('query'), graph.addScalar(encoderHeadSize ** -0.5)]),
    addProjection('key'),
    addProjection('value'),
  ].map((projection) => graph.addSplit(projection, encoderHeadCount));

  const heads = queries.map((query, head) => {
    const scores = graph.addNode('Gemm', [query, keys[head], logWeights], { transB: 1 });
    return graph.addNode('MatMul', [graph.addNode('Softmax', [scores]), values[head]]);
  });
  return graph.addLinear(graph.addNode('Concat', heads, { axis: 1 }), `${modulePath}/out`);
}

function addEncoderLayer(
  graph: WhisperBuilder,
  input: string,
  logWeights: string,
  layerIndex: number,
): string {
  const modulePath = `/audioEncoder/blocks.${layerIndex}`;
  const parameterPrefix = `audioEncoder.blocks.${layerIndex}`;

  const normalized = graph.addLayerNorm(input, `${parameterPrefix}.attn_ln`);
  const attended = graph.addNode('Add', [
    input,
    addSelfAttention(graph, normalized, logWeights, `${modulePath}/attn`),
  ]);

  const feedForward = graph.addFeedForward(
    graph.addLayerNorm(attended, `${parameterPrefix}.mlp_ln`),
    `${modulePath}/mlp/mlp.0`,
    `${modulePath}/mlp/mlp.2`,
  );
  return graph.addNode('Add', [attended, feedForward]);
}

/** Returns the mean of the two rows of `input` that each row of `pairs` names. */
function addPairMeans(graph: WhisperBuilder, input: string): string {
  const rows = graph.addNode('Gather', [input, graph.addInput('pairs', INT32, ['merged', 2])]);
  return graph.addNode('ReduceMean', [rows, graph.addIntegers([1])], { keepdims: 0 });
}

/**
 * Builds Whisper's encoder for a weighted selection of positions. `runEncoder` supplies its inputs.
 * Its outputs, `crossKeysN` and `crossValuesN` for each decoder layer N, are in the layout that the
 * decoder multiplies.
 */
export function buildEncoderGraph(source: PublishedModel, metadata: WhisperMetadata): Uint8Array {
  const graph = new WhisperBuilder(source, metadata);
  const logWeights = graph.addInput('logWeights', FLOAT, ['audio']);
  const mergedLogWeights = graph.addInput('mergedLogWeights', FLOAT, ['merged']);
  const mergeIndex = Math.ceil(metadata.encoderLayerCount * UNMERGED_LAYER_FRACTION);

  let state = addAudioEmbedding(graph);
  for (let layerIndex = 0; layerIndex < mergeIndex; layerIndex++) {
    state = addEncoderLayer(graph, state, logWeights, layerIndex);
  }
  state = addPairMeans(graph, state);
  for (let layerIndex = mergeIndex; layerIndex < metadata.encoderLayerCount; layerIndex++) {
    state = addEncoderLayer(graph, state, mergedLogWeights, layerIndex);
  }
  const audio = graph.addLayerNorm(state, 'audioEncoder.ln_post');

  for (let layerIndex = 0; layerIndex < metadata.decoderLayerCount; layerIndex++) {
    const keys = graph.addLinear(audio, getModulePath('key', layerIndex));
    const values = graph.addLinear(audio, getModulePath('value', layerIndex));
    graph.addOutput(`crossKeys${layerIndex}`, graph.addHeadSplit(keys));
    graph.addOutput(`crossValues${layerIndex}`, graph.addTransposedHeadSplit(values));
  }
  return graph.serializeModel();
}
