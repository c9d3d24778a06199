import type { WhisperMetadata } from '../whisper/metadata.ts';
import { FLOAT, INT32, INT64 } from './graph-builder.ts';
import { getModulePath, type PublishedModel } from './published-model.ts';
import { addEmbeddingLookup, addEmbeddingTable, addOutputProjection } from './token-embedding.ts';
import { WhisperBuilder } from './whisper-builder.ts';

/** Returns scaled dot-product scores as `[heads, tokens, keys]`. */
function addAttentionScores(graph: WhisperBuilder, queries: string, keys: string): string {
  const scale = graph.addScalar(graph.metadata.decoderHeadSize ** -0.5);
  return graph.addNode('MatMul', [
    graph.addHeadSplit(graph.addNode('Mul', [queries, scale])),
    keys,
  ]);
}

/** Returns the weighted values with their heads concatenated, as `[tokens, width]`. */
function addAttentionContext(graph: WhisperBuilder, weights: string, values: string): string {
  const context = graph.addNode('MatMul', [weights, values]);
  return graph.addReshape(graph.addTranspose(context, [1, 0, 2]), [0, -1]);
}

/** Appends `newEntries` to the first `pastCount` entries of a cache input, along `axis`. */
function addCacheUpdate(
  graph: WhisperBuilder,
  cache: string,
  newEntries: string,
  axis: number,
): string {
  const keptEntries = graph.addNode('Slice', [
    cache,
    graph.addIntegers([0]),
    'pastCount',
    graph.addIntegers([axis]),
  ]);
  return graph.addNode('Concat', [keptEntries, newEntries], { axis });
}

function addSelfAttention(graph: WhisperBuilder, input: string, layerIndex: number): string {
  const { decoderHeadCount: headCount, decoderHeadSize: headSize } = graph.metadata;
  const pastKeys = graph.addInput(`pastKeys${layerIndex}`, FLOAT, [headCount, headSize, 'past']);
  const newKeys = graph.addLinear(input, getModulePath('key', layerIndex));
  const keys = addCacheUpdate(graph, pastKeys, graph.addTransposedHeadSplit(newKeys), 2);
  graph.addOutput(`keys${layerIndex}`, keys);

  const pastValues = graph.addInput(`pastValues${layerIndex}`, FLOAT, [
    headCount,
    'past',
    headSize,
  ]);
  const newValues = graph.addLinear(input, getModulePath('value', layerIndex));
  const values = addCacheUpdate(graph, pastValues, graph.addHeadSplit(newValues), 1);
  graph.addOutput(`values${layerIndex}`, values);

  const queries = graph.addLinear(input, getModulePath('query', 2 * layerIndex));
  const scores = graph.addNode('Add', [addAttentionScores(graph, queries, keys), 'causalMask']);
  const context = addAttentionContext(graph, graph.addNode('Softmax', [scores]), values);
  return graph.addLinear(context, getModulePath('out', 2 * layerIndex));
}

function addCrossAttention(graph: WhisperBuilder, input: string, layerIndex: number): string {
  const { decoderHeadCount: headCount, decoderHeadSize: headSize } = graph.metadata;
  const keys = graph.addInput(`crossKeys${layerIndex}`, FLOAT, [headCount, headSize, 'audio']);
  const values = graph.addInput(`crossValues${layerIndex}`, FLOAT, [headCount, 'audio', headSize]);

  const queries = graph.addLinear(input, getModulePath('query', 2 * layerIndex + 1));
  const weights = graph.addNode('Softmax', [addAttentionScores(graph, queries, keys)]);
  graph.addOutput(`crossAttention${layerIndex}`, weights);
  const context = addAttentionContext(graph, weights, values);
  return graph.addLinear(context, getModulePath('out', 2 * layerIndex + 1));
}

function addFeedForward(graph: WhisperBuilder, input: string, layerIndex: number): string {
  const expansionPath = getModulePath('mlp/mlp.0', layerIndex);
  return graph.addFeedForward(input, expansionPath, getModulePath('mlp/mlp.2', layerIndex));
}

const RESIDUAL_BLOCKS = [
  { layerNormName: 'attn_ln', addBlock: addSelfAttention },
  { layerNormName: 'cross_attn_ln', addBlock: addCrossAttention },
  { layerNormName: 'mlp_ln', addBlock: addFeedForward },
];

/**
 * Builds Whisper's decoder with one growing cache per layer N. `DecoderSequence` supplies its
 * inputs. Its outputs are `logits` for the tokens at `logitIndexes`, `keysN`, `valuesN` and
 * `crossAttentionN`.
 */
export function buildDecoderGraph(source: PublishedModel, metadata: WhisperMetadata): Uint8Array {
  const graph = new WhisperBuilder(source, metadata);
  const tokens = graph.addInput('tokens', INT32, ['new']);
  const positions = graph.addInput('positions', INT32, ['new']);
  const logitIndexes = graph.addInput('logitIndexes', INT32, ['predicted']);
  graph.addInput('pastCount', INT64, [1]);
  graph.addInput('causalMask', FLOAT, ['new', 'total']);

  const table = addEmbeddingTable(
    graph,
    source.getInitializer('textDecoder.token_embedding.weight'),
  );
  const positionTable = graph.copyInitializer('textDecoder.positional_embedding');
  let state = graph.addNode('Add', [
    addEmbeddingLookup(graph, table, tokens),
    graph.addNode('Gather', [positionTable, positions]),
  ]);

  for (let layerIndex = 0; layerIndex < metadata.decoderLayerCount; layerIndex++) {
    for (const { layerNormName, addBlock } of RESIDUAL_BLOCKS) {
      const normalized = graph.addLayerNorm(
        state,
        `textDecoder.blocks.${layerIndex}.${layerNormName}`,
      );
      state = graph.addNode('Add', [state, addBlock(graph, normalized, layerIndex)]);
    }
  }

  const selectedStates = graph.addNode('Gather', [state, logitIndexes]);
  const normalized = graph.addLayerNorm(selectedStates, 'textDecoder.ln');
  graph.addOutput('logits', addOutputProjection(graph, table, normalized));
  return graph.serializeModel();
}
