import { getCacheEntrySize } from '../whisper/decoder.ts';
import type { WhisperMetadata } from '../whisper/metadata.ts';
import { FLOAT, INT32, INT64 } from './graph-builder.ts';
import { getModulePath, type PublishedModel } from './published-model.ts';
import { addEmbeddingLookup, addEmbeddingTable, addOutputProjection } from './token-embedding.ts';
import { WhisperBuilder } from './whisper-builder.ts';

function addScaledQueries(graph: WhisperBuilder, input: string, occurrenceIndex: number): string {
  const queries = graph.addLinear(input, getModulePath('query', occurrenceIndex));
  return graph.addNode('Mul', [queries, graph.addScalar(graph.metadata.decoderHeadSize ** -0.5)]);
}

/** `keys` and `values` are `[tokens, width]`, for the past tokens and then the new ones. */
function addSelfAttention(
  graph: WhisperBuilder,
  input: string,
  layerIndex: number,
  [keys, values]: string[],
): string {
  const queries = graph.addHeadSplit(addScaledQueries(graph, input, 2 * layerIndex));
  const scores = graph.addNode('MatMul', [queries, graph.addTransposedHeadSplit(keys)]);
  const weights = graph.addNode('Softmax', [graph.addNode('Add', [scores, 'attentionMask'])]);
  const heads = graph.addNode('MatMul', [weights, graph.addHeadSplit(values)]);
  const context = graph.addReshape(graph.addTranspose(heads, [1, 0, 2]), [0, -1]);
  return graph.addLinear(context, getModulePath('out', 2 * layerIndex));
}

/** The large keys and values are left operands, because `MatMul` copies its right operand. */
function addCrossAttention(graph: WhisperBuilder, input: string, layerIndex: number): string {
  const { decoderHeadCount: headCount, decoderHeadSize: headSize } = graph.metadata;
  const keys = graph.addInput(`crossKeys${layerIndex}`, FLOAT, [headCount, 'audio', headSize]);
  const values = graph.addInput(`crossValues${layerIndex}`, FLOAT, [headCount, headSize, 'audio']);

  const queries = graph.addTransposedHeadSplit(addScaledQueries(graph, input, 2 * layerIndex + 1));
  const scores = graph.addTranspose(graph.addNode('MatMul', [keys, queries]), [0, 2, 1]);
  const weights = graph.addNode('Softmax', [graph.addNode('Add', [scores, 'logWeights'])]);
  graph.addOutput(`crossAttention${layerIndex}`, weights);

  const heads = graph.addNode('MatMul', [values, graph.addTranspose(weights, [0, 2, 1])]);
  const context = graph.addTranspose(graph.addReshape(heads, [headCount * headSize, -1]), [1, 0]);
  return graph.addLinear(context, getModulePath('out', 2 * layerIndex + 1));
}

function addFeedForward(graph: WhisperBuilder, input: string, layerIndex: number): string {
  const expansionPath = getModulePath('mlp/mlp.0', layerIndex);
  return graph.addFeedForward(input, expansionPath, getModulePath('mlp/mlp.2', layerIndex));
}

/** `pastEntries` and `newEntries` are each the layer's self-attention keys and values. */
function addDecoderLayer(
  graph: WhisperBuilder,
  input: string,
  layerIndex: number,
  pastEntries: string[],
): { output: string; newEntries: string[] } {
  const addNorm = (value: string, name: string): string =>
    graph.addLayerNorm(value, `textDecoder.blocks.${layerIndex}.${name}`);

  const normalized = addNorm(input, 'attn_ln');
  const newEntries = ['key', 'value'].map((name) =>
    graph.addLinear(normalized, getModulePath(name, layerIndex)),
  );
  const entries = newEntries.map((entry, index) =>
    graph.addNode('Concat', [pastEntries[index], entry], { axis: 0 }),
  );

  const selfAttention = addSelfAttention(graph, normalized, layerIndex, entries);
  const withText = graph.addNode('Add', [input, selfAttention]);
  const crossAttention = addCrossAttention(graph, addNorm(withText, 'cross_attn_ln'), layerIndex);
  const withAudio = graph.addNode('Add', [withText, crossAttention]);
  const feedForward = addFeedForward(graph, addNorm(withAudio, 'mlp_ln'), layerIndex);
  return { output: graph.addNode('Add', [withAudio, feedForward]), newEntries };
}

/**
 * Builds Whisper's decoder for any number of new tokens. `TokenDecoder` supplies its inputs. Its
 * outputs are the likeliest `candidates` and their `logits` after the tokens at `logitIndexes`, the
 * `cacheEntries` of the new tokens, and `crossAttentionN` for each layer N.
 */
export function buildDecoderGraph(source: PublishedModel, metadata: WhisperMetadata): Uint8Array {
  const graph = new WhisperBuilder(source, metadata);
  const tokens = graph.addInput('tokens', INT32, ['new']);
  const positions = graph.addInput('positions', INT32, ['new']);
  const logitIndexes = graph.addInput('logitIndexes', INT32, ['predicted']);
  graph.addInput('logWeights', FLOAT, ['audio']);
  graph.addInput('attentionMask', FLOAT, ['new', 'total']);
  const pastEntries = graph.addSplit(
    graph.addInput('pastEntries', FLOAT, ['past', getCacheEntrySize(metadata)]),
    2 * metadata.decoderLayerCount,
  );

  const table = addEmbeddingTable(
    graph,
    source.getInitializer('textDecoder.token_embedding.weight'),
  );
  const positionTable = graph.copyInitializer('textDecoder.positional_embedding');
  let state = graph.addNode('Add', [
    addEmbeddingLookup(graph, table, tokens),
    graph.addNode('Gather', [positionTable, positions]),
  ]);

  const newEntries: string[] = [];
  for (let layerIndex = 0; layerIndex < metadata.decoderLayerCount; layerIndex++) {
    const layerEntries = pastEntries.slice(2 * layerIndex, 2 * layerIndex + 2);
    const layer = addDecoderLayer(graph, state, layerIndex, layerEntries);
    state = layer.output;
    newEntries.push(...layer.newEntries);
  }
  graph.addOutput('cacheEntries', graph.addNode('Concat', newEntries, { axis: 1 }));

  const selectedStates = graph.addNode('Gather', [state, logitIndexes]);
  const normalized = graph.addLayerNorm(selectedStates, 'textDecoder.ln');
  const [logits, candidates] = graph.addMultiOutputNode(
    'TopK',
    [addOutputProjection(graph, table, normalized), graph.addInput('candidateCount', INT64, [1])],
    2,
  );
  graph.addOutput('logits', logits);
  graph.addOutput('candidates', candidates, INT64);
  return graph.serializeModel();
}
