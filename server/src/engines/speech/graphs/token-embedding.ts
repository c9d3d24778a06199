/**
 * Whisper uses one matrix as both token embedding and output projection. The export leaves it in
 * float32, where it is most of the bytes that a decoding step reads, so it is quantised here.
 */
import type { onnx } from 'onnx-proto';
import type { GraphBuilder } from './graph-builder.ts';
import { readFloats } from './published-model.ts';

/** Unsigned weights, because the AVX2 kernel for signed ones saturates at full range. */
const ZERO_POINT = 128;
const MAX_MAGNITUDE = 127;

/** Names of initializers: `[width, tokens]` uint8 weights, with a scale per token. */
interface EmbeddingTable {
  weights: string;
  scales: string;
  zeroPoints: string;
}

export function addEmbeddingTable(
  graph: GraphBuilder,
  embedding: onnx.ITensorProto,
): EmbeddingTable {
  const [tokenCount, width] = (embedding.dims ?? []).map(Number);
  const values = readFloats(embedding);
  const weights = new Uint8Array(width * tokenCount);
  const scales = new Float32Array(tokenCount);
  for (let token = 0; token < tokenCount; token++) {
    const row = values.subarray(token * width, (token + 1) * width);
    let maxMagnitude = Number.EPSILON;
    for (let index = 0; index < width; index++) {
      maxMagnitude = Math.max(maxMagnitude, Math.abs(row[index]));
    }
    scales[token] = maxMagnitude / MAX_MAGNITUDE;
    for (let index = 0; index < width; index++) {
      weights[index * tokenCount + token] = Math.round(row[index] / scales[token] + ZERO_POINT);
    }
  }
  return {
    weights: graph.addConstant(weights, [width, tokenCount]),
    scales: graph.addConstant(scales, [tokenCount]),
    zeroPoints: graph.addConstant(new Uint8Array(tokenCount).fill(ZERO_POINT), [tokenCount]),
  };
}

/** Returns the embeddings of `tokens` as `[tokens, width]`. */
export function addEmbeddingLookup(
  graph: GraphBuilder,
  table: EmbeddingTable,
  tokens: string,
): string {
  const columns = graph.addNode(
    'DequantizeLinear',
    [table.weights, table.scales, table.zeroPoints].map((values) =>
      graph.addNode('Gather', [values, tokens], { axis: -1 }),
    ),
    { axis: 1 },
  );
  return graph.addTranspose(columns, [1, 0]);
}

export function addOutputProjection(
  graph: GraphBuilder,
  table: EmbeddingTable,
  state: string,
): string {
  return graph.addNode('DynamicQuantizeMatMul', [
    state,
    table.weights,
    table.scales,
    table.zeroPoints,
  ]);
}
