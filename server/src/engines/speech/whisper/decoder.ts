import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { splitRows } from '../vectors.ts';
import type { WhisperMetadata } from './metadata.ts';

type Tensors = Readonly<Record<string, Tensor>>;

function createCausalMask(pastCount: number, newCount: number): Tensor {
  const totalCount = pastCount + newCount;
  const mask = new Float32Array(newCount * totalCount);
  splitRows(mask, totalCount).forEach((row, index) => row.fill(-Infinity, pastCount + index + 1));
  return new Tensor(mask, [newCount, totalCount]);
}

/** One token sequence in the rebuilt decoder, with its self-attention cache. */
export class DecoderSequence {
  private readonly layerIndexes: number[];
  private readonly cache: Record<string, Tensor> = {};
  private tokenCount = 0;

  constructor(
    private readonly session: InferenceSession,
    private readonly encoderOutputs: Tensors,
    { decoderLayerCount, decoderHeadCount, decoderHeadSize }: WhisperMetadata,
  ) {
    this.layerIndexes = Array.from({ length: decoderLayerCount }, (_, index) => index);
    const empty = new Float32Array(0);
    for (const index of this.layerIndexes) {
      this.cache[`pastKeys${index}`] = new Tensor(empty, [decoderHeadCount, decoderHeadSize, 0]);
      this.cache[`pastValues${index}`] = new Tensor(empty, [decoderHeadCount, 0, decoderHeadSize]);
    }
  }

  /** Appends `tokens` and returns the logits that follow each of the last `predictionCount`. */
  async appendTokens(tokens: readonly number[], predictionCount: number): Promise<Float32Array[]> {
    const cacheNames = this.layerIndexes.flatMap((index) => [`keys${index}`, `values${index}`]);
    const outputs = await this.runDecoder(tokens, predictionCount, ['logits', ...cacheNames]);
    for (const index of this.layerIndexes) {
      this.cache[`pastKeys${index}`] = outputs[`keys${index}`];
      this.cache[`pastValues${index}`] = outputs[`values${index}`];
    }
    this.tokenCount += tokens.length;
    return splitRows(outputs.logits.data as Float32Array, outputs.logits.dims[1]);
  }

  removeLastTokens(removedCount: number): void {
    this.tokenCount -= removedCount;
  }

  /**
   * Returns the attention of `tokens` to the audio as `[head][token][audio position]`, for the
   * upper half of the layers, where the heads that follow the speech are.
   */
  async computeCrossAttention(tokens: readonly number[]): Promise<Float32Array[][]> {
    const upperLayerIndexes = this.layerIndexes.slice(this.layerIndexes.length / 2);
    const outputNames = upperLayerIndexes.map((index) => `crossAttention${index}`);
    const outputs = await this.runDecoder(tokens, 1, outputNames);
    return Object.values(outputs).flatMap(({ data, dims: [, rowCount, columnCount] }) =>
      splitRows(data as Float32Array, rowCount * columnCount).map((head) =>
        splitRows(head, columnCount),
      ),
    );
  }

  private runDecoder(
    tokens: readonly number[],
    predictionCount: number,
    outputNames: string[],
  ): Promise<Tensors> {
    const inputs = {
      ...this.encoderOutputs,
      ...this.cache,
      tokens: new Tensor(Int32Array.from(tokens)),
      positions: new Tensor(Int32Array.from(tokens, (_, index) => this.tokenCount + index)),
      logitIndexes: new Tensor(Int32Array.from(tokens.keys()).slice(-predictionCount)),
      pastCount: new Tensor('int64', [this.tokenCount]),
      causalMask: createCausalMask(this.tokenCount, tokens.length),
    };
    return this.session.run(inputs, outputNames);
  }
}
