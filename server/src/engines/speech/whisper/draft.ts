import { calculateSum, findMaximumIndex } from '../vectors.ts';
import { capitalizeText, normalizeText, type RecognizedWord } from '../words.ts';
import type { WhisperTokenizer } from './tokenizer.ts';

const MAX_MATCH_LENGTH = 6;
const SENTENCE_END_PATTERN = /^$|[.?!]$/;

/** Compares `keys` with the `draftKeys` that end at `endIndex`. Later keys count for more. */
function scoreMatch(
  keys: readonly string[],
  draftKeys: readonly string[],
  endIndex: number,
): number {
  return calculateSum(
    keys
      .toReversed()
      .map((key, offset) => (key === draftKeys[endIndex - offset] ? 2 ** -offset : 0)),
  );
}

/**
 * Returns a function that finds the last decoded tokens in `draftWords`, ignoring case and
 * punctuation, and proposes the tokens that follow them there.
 */
export function createTokenProposer(
  tokenizer: WhisperTokenizer,
  draftWords: readonly RecognizedWord[],
): (tokens: readonly number[]) => number[] {
  const getKey = (token: number): string => normalizeText(tokenizer.decodeTokens([token]));
  const draftTokens = draftWords.flatMap(({ text }) => tokenizer.encodeText(` ${text}`));
  const draftKeys = draftTokens.map(getKey);

  return (tokens) => {
    const keys = tokens.slice(-MAX_MATCH_LENGTH).map(getKey).filter(Boolean);
    const matchScores = draftKeys.map((_, index) => scoreMatch(keys, draftKeys, index));
    const matchIndex = findMaximumIndex(matchScores);
    if (tokens.length > 0 && !matchScores[matchIndex]) return [];

    const proposal = draftTokens.slice(tokens.length > 0 ? matchIndex + 1 : 0);
    const startsSentence = SENTENCE_END_PATTERN.test(tokenizer.decodeTokens(tokens.slice(-1)));
    if (!startsSentence) return proposal;
    const capitalized = capitalizeText(tokenizer.decodeTokens(proposal.slice(0, 1)));
    return [...tokenizer.encodeText(capitalized), ...proposal.slice(1)];
  };
}
