/** The Conformer's self-attention, with the relative positions of Transformer-XL. */
import type { LayerBuilder } from './layer-builder.ts';

const HEAD_COUNT = 4;
const HEAD_SIZE = 44;
export const CONFORMER_WIDTH = HEAD_COUNT * HEAD_SIZE;

/** Values that all layers share, for an input of T steps. */
export interface RelativePositions {
  /** The encodings of the 2T - 1 distances from T - 1 down to 1 - T. */
  encodings: string;
  /** `[1, heads, T, T]`: the index into `encodings` of the distance between two steps. */
  indexes: string;
}

export function addRelativePositions(graph: LayerBuilder, input: string): RelativePositions {
  const table = graph.source.getNodeInput('/pos_enc/Slice', 0);
  const centerIndex = (Number(table.dims?.[1]) - 1) / 2;
  const stepCount = graph.addNode('Shape', [input], { start: 1, end: 2 });
  const encodings = graph.addNode('Slice', [
    graph.addInitializer(table),
    graph.addNode('Sub', [graph.addIntegers([centerIndex + 1]), stepCount]),
    graph.addNode('Add', [graph.addIntegers([centerIndex]), stepCount]),
    graph.addIntegers([1]),
  ]);

  const allSteps = graph.addIntegers(Array.from({ length: centerIndex }, (_, step) => step));
  const keySteps = graph.addNode('Slice', [allSteps, graph.addIntegers([0]), stepCount]);
  const offsets = graph.addNode('Sub', [keySteps, graph.addReshape(keySteps, [-1, 1])]);
  const lastStep = graph.addNode('Sub', [stepCount, graph.addIntegers([1])]);
  const indexes = graph.addNode('Add', [offsets, lastStep]);
  return {
    encodings,
    indexes: graph.addNode('Expand', [indexes, graph.addIntegers([1, HEAD_COUNT, 1, 1])]),
  };
}

export function addRelativeAttention(
  graph: LayerBuilder,
  input: string,
  layerIndex: number,
  positions: RelativePositions,
): string {
  const addProjection = (value: string, name: string): string =>
    graph.addLinear(value, `/layers.${layerIndex}/self_attn/linear_${name}`);
  const addHeadSplit = (value: string, permutation: number[]): string =>
    graph.addTranspose(graph.addReshape(value, [1, -1, HEAD_COUNT, HEAD_SIZE]), permutation);

  const queries = addProjection(input, 'q');
  const [contentQueries, positionQueries] = ['u', 'v'].map((name) => {
    const bias = graph.copyInitializer(`encoder.layers.${layerIndex}.self_attn.pos_bias_${name}`);
    return graph.addNode('Add', [queries, graph.addReshape(bias, [-1])]);
  });

  const scaledQueries = graph.addNode('Mul', [positionQueries, graph.addScalar(HEAD_SIZE ** -0.5)]);
  const scoresByDistance = graph.addNode('MatMul', [
    addHeadSplit(scaledQueries, [0, 2, 1, 3]),
    addHeadSplit(addProjection(positions.encodings, 'pos'), [0, 2, 3, 1]),
  ]);
  const attentionBias = graph.addNode('GatherElements', [scoresByDistance, positions.indexes], {
    axis: 3,
  });

  // The empty names omit the optional inputs for a projection bias and a padding mask.
  const attention = graph.addNode(
    'MultiHeadAttention',
    [contentQueries, addProjection(input, 'k'), addProjection(input, 'v'), '', '', attentionBias],
    { num_heads: HEAD_COUNT },
  );
  return addProjection(attention, 'out');
}
