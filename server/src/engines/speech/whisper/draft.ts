import { findMaximumIndex } from '../vectors.ts';
import { normalizeText } from '../words.ts';
import type { WhisperTokenizer } from './tokenizer.ts';

const PROPOSAL_LENGTH = 5;
const MAX_MATCH_LENGTH = 4;

/** Returns how many of the last `keys` equal the `draftKeys` that end at `endIndex`. */
function countMatchingKeys(
  keys: readonly string[],
  draftKeys: readonly string[],
  endIndex: number,
): number {
  let matchLength = 0;
  while (
    matchLength < keys.length &&
    keys.at(-1 - matchLength) === draftKeys[endIndex - matchLength]
  ) {
    matchLength++;
  }
  return matchLength;
}

/**
 * Returns a function that finds the last decoded tokens in `draftText`, ignoring case and
 * punctuation, and proposes the tokens that follow them there.
 */
export function createTokenProposer(
  tokenizer: WhisperTokenizer,
  draftText: string,
): (tokens: readonly number[]) => number[] {
  const getKey = (token: number): string => normalizeText(tokenizer.getBytes(token).toString());
  const draftTokens = tokenizer.encodeText(draftText);
  const draftKeys = draftTokens.map(getKey);

  return (tokens) => {
    const keys = tokens.slice(-MAX_MATCH_LENGTH).map(getKey).filter(Boolean);
    const matchLengths = draftKeys.map((_, index) => countMatchingKeys(keys, draftKeys, index));
    const matchIndex = findMaximumIndex(matchLengths);
    if (!matchLengths[matchIndex]) return [];
    return draftTokens.slice(matchIndex + 1, matchIndex + 1 + PROPOSAL_LENGTH);
  };
}
