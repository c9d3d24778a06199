import type { WhisperMetadata } from '../whisper/metadata.ts';
import { LayerBuilder } from './layer-builder.ts';
import type { PublishedModel } from './published-model.ts';

/** Adds the layers that Whisper's encoder and decoder share. */
export class WhisperBuilder extends LayerBuilder {
  constructor(
    source: PublishedModel,
    readonly metadata: WhisperMetadata,
  ) {
    super(source);
  }

  /**
   * A few positions have activations far larger than the rest, and one quantisation scale for all
   * would round the rest to zero. Each position is therefore scaled to 1 around the projection.
   */
  addFeedForward(input: string, expansionPath: string, projectionPath: string): string {
    const activations = this.addNode('Gelu', [this.addLinear(input, expansionPath)]);
    const maxima = this.addNode('ReduceMax', [activations, this.addIntegers([-1])]);
    const scales = this.addNode('Max', [maxima, this.addScalar(1)]);
    const scaled = this.addNode('Div', [activations, scales]);

    const [weight, weightScale, zeroPoint, bias] = this.addLinearParameters(projectionPath);
    const product = this.addNode('DynamicQuantizeMatMul', [scaled, weight, weightScale, zeroPoint]);
    return this.addNode('Add', [this.addNode('Mul', [product, scales]), bias]);
  }

  /** Turns `[positions, width]` into the decoder's `[heads, positions, headSize]`. */
  addHeadSplit(input: string): string {
    const { decoderHeadCount, decoderHeadSize } = this.metadata;
    const heads = this.addReshape(input, [-1, decoderHeadCount, decoderHeadSize]);
    return this.addTranspose(heads, [1, 0, 2]);
  }

  /**
   * Turns `[positions, width]` into `[heads, headSize, positions]`, the decoder's layout of keys.
   */
  addTransposedHeadSplit(input: string): string {
    const { decoderHeadCount, decoderHeadSize } = this.metadata;
    const transposed = this.addTranspose(input, [1, 0]);
    return this.addReshape(transposed, [decoderHeadCount, decoderHeadSize, -1]);
  }
}
