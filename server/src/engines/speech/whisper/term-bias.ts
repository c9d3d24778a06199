import { usesWordSpaces } from '../../../../../core/languages.ts';
import type { WhisperTokenizer } from './tokenizer.ts';

/** Added to logits. Starting a term needs support from the audio; completing it needs less. */
const START_BIAS = 3;
const CONTINUATION_BIAS = 6;
/**
 * Ids are in order of frequency. These include " I" and " And", which start "Ikenna" and "Andoni".
 */
const FREQUENT_TOKEN_COUNT = 1500;

/** A frequent first token gets no bias, which would change ordinary speech. */
function getBias(termTokens: readonly number[], index: number): number {
  const startIndex = termTokens[0] < FREQUENT_TOKEN_COUNT ? 1 : 0;
  if (index < startIndex) return 0;
  return index === startIndex ? START_BIAS : CONTINUATION_BIAS;
}

/**
 * Returns a function that gives the bias of each token that would start or continue a term after
 * `tokens`. Unlike a prompt, this takes any number of terms and cannot distract the decoder.
 */
export function createTermBiaser(
  tokenizer: WhisperTokenizer,
  terms: readonly string[],
  language: string,
): (tokens: readonly number[]) => Map<number, number> {
  const separator = usesWordSpaces(language) ? ' ' : '';
  const continuations = terms.flatMap((term) => {
    const termTokens = tokenizer.encodeText(separator + term.trim());
    return termTokens.map((token, index) => ({
      prefix: termTokens.slice(0, index),
      token,
      bias: getBias(termTokens, index),
    }));
  });

  return (tokens) => {
    const biasByToken = new Map<number, number>();
    for (const { prefix, token, bias } of continuations) {
      if (prefix.every((prefixToken, index) => prefixToken === tokens.at(index - prefix.length))) {
        biasByToken.set(token, Math.max(bias, biasByToken.get(token) ?? 0));
      }
    }
    return biasByToken;
  };
}
