/**
 * Transcripts and queries are tokenised here, because PostgreSQL's parser cannot split a script
 * that has no spaces. A token has only letters, marks and digits, so it is never tsquery syntax.
 */
import type { Word } from '../../../core/model.ts';
import { startsWithUnspacedCharacter } from '../../../core/word-joining.ts';

/** Indexes into a segment's words. The end is exclusive. */
export interface WordSpan {
  startIndex: number;
  endIndex: number;
}

/** The length limit keeps a token below PostgreSQL's 2 KB limit for a lexeme. */
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]{1,200}/gu;
const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const COMBINING_ACCENT = /[\u0300-\u036F]/g;

/** Ignores case, accents and punctuation. Each character of an unspaced script is one token. */
export function splitSearchTokens(text: string): string[] {
  const spacedText = text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(NON_ASCII_CHARACTER, (character) =>
      startsWithUnspacedCharacter(character) ? ` ${character} ` : character,
    );
  return spacedText.match(TOKEN_PATTERN) ?? [];
}

/** Returns a tsvector literal. */
export function buildSearchVector(words: readonly Word[]): string {
  return splitSearchTokens(words.map(({ text }) => text).join(' '))
    .map((token, index) => `${token}:${index + 1}`)
    .join(' ');
}

/** Returns a tsquery literal for a phrase whose last token may be incomplete. */
export function buildPhraseQuery(queryTokens: readonly string[]): string {
  return `${queryTokens.join(' <-> ')}:*`;
}

/** Returns the words of the first match of `buildPhraseQuery(queryTokens)`. */
export function findPhrase(
  words: readonly Word[],
  queryTokens: readonly string[],
): WordSpan | null {
  const tokens = words.flatMap(({ text }, wordIndex) =>
    splitSearchTokens(text).map((token) => ({ token, wordIndex })),
  );
  const lastOffset = queryTokens.length - 1;
  for (let startIndex = 0; startIndex + lastOffset < tokens.length; startIndex++) {
    const isMatch = queryTokens.every((queryToken, offset) => {
      const { token } = tokens[startIndex + offset];
      return offset === lastOffset ? token.startsWith(queryToken) : token === queryToken;
    });
    if (isMatch) {
      return {
        startIndex: tokens[startIndex].wordIndex,
        endIndex: tokens[startIndex + lastOffset].wordIndex + 1,
      };
    }
  }
  return null;
}
