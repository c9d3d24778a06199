import { findMaximumIndex } from '../vectors.ts';
import type { DecoderSequence } from './decoder.ts';

/** A logit this far below the maximum adds under 1e-6 to the softmax denominator. */
const NEGLIGIBLE_LOGIT_DISTANCE = 14;

export type TokenSequence = Pick<DecoderSequence, 'appendTokens' | 'removeLastTokens'>;

interface SearchOptions {
  initialTokens: readonly number[];
  /** Also the highest token that can be chosen. */
  endToken: number;
  maxTokenCount: number;
  /** Changes, in place, the logits of the token that follows `tokens`. */
  adjustLogits(logits: Float32Array, tokens: readonly number[]): void;
  shouldStop(tokens: readonly number[]): boolean;
  /** Returns a guess at the tokens that follow `tokens`. It affects only the speed. */
  proposeTokens(tokens: readonly number[]): readonly number[];
}

interface SearchResult {
  tokens: number[];
  probabilities: number[];
}

function calculateTopProbability(logits: Float32Array, maxLogit: number): number {
  let denominator = 0;
  for (let token = 0; token < logits.length; token++) {
    const distance = maxLogit - logits[token];
    if (distance < NEGLIGIBLE_LOGIT_DISTANCE) denominator += Math.exp(-distance);
  }
  return 1 / denominator;
}

/**
 * Greedy search with speculative decoding: a pass of the decoder costs little more for several
 * tokens than for one, so each pass also evaluates a proposal and keeps its correct prefix.
 */
export async function searchGreedily(
  sequence: TokenSequence,
  options: SearchOptions,
): Promise<SearchResult> {
  const { endToken, maxTokenCount } = options;
  const tokens: number[] = [];
  const probabilities: number[] = [];
  while (tokens.length < maxTokenCount && !options.shouldStop(tokens)) {
    const pendingTokens = tokens.length === 0 ? options.initialTokens : tokens.slice(-1);
    const proposal = options.proposeTokens(tokens).slice(0, maxTokenCount - tokens.length - 1);
    const predictions = await sequence.appendTokens(
      [...pendingTokens, ...proposal],
      proposal.length + 1,
    );

    for (const [index, prediction] of predictions.entries()) {
      const logits = prediction.subarray(0, endToken + 1);
      options.adjustLogits(logits, tokens);
      const token = findMaximumIndex(logits);
      if (token === endToken) return { tokens, probabilities };

      tokens.push(token);
      probabilities.push(calculateTopProbability(logits, logits[token]));
      if (token !== proposal[index]) {
        sequence.removeLastTokens(proposal.length - index);
        break;
      }
    }
  }
  return { tokens, probabilities };
}
