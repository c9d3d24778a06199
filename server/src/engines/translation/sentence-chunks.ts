import { getBreakCost } from '../../../../core/cues/break-costs.ts';
import { getTextWidth } from '../../../../core/cues/text-width.ts';
import type { Token } from '../../../../core/cues/tokens.ts';
import { splitSentences } from '../../../../core/sentences.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import { splitWhere } from './partition.ts';

/** About 60 English words. The models omit phrases from longer input. */
const MAX_CHUNK_WIDTH = 340;

function createToken({ text }: { text: string }): Token {
  return { text, separator: ' ', isWordStart: true };
}

/** Returns the index of the word after the cheapest break in the middle half of `words`. */
function findSplitIndex(words: readonly { text: string }[], language: string): number {
  const margin = Math.ceil(words.length / 4);
  let best = { index: margin, cost: Infinity };
  for (let index = margin; index <= words.length - margin; index++) {
    const imbalance = Math.abs(index / words.length - 0.5);
    const cost =
      getBreakCost(createToken(words[index - 1]), createToken(words[index]), language) + imbalance;
    if (cost < best.cost) best = { index, cost };
  }
  return best.index;
}

function splitLongSentence<Item extends { text: string }>(
  words: Item[],
  language: string,
): Item[][] {
  if (words.length === 1 || getTextWidth(joinWords(words, language)) <= MAX_CHUNK_WIDTH)
    return [words];
  const splitIndex = findSplitIndex(words, language);
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap((half) =>
    splitLongSentence(half, language),
  );
}

/** Separates a leading description, as in "[door slams] Who is there?", from the speech. */
function splitSoundDescription<Item extends { text: string }>(words: Item[]): Item[][] {
  return words[0].text.startsWith('[')
    ? splitWhere(words, ({ text }) => text.endsWith(']'))
    : [words];
}

/**
 * Partitions `words` into chunks, the units that a model translates. A chunk is a whole sentence,
 * or a part of one that exceeds `MAX_CHUNK_WIDTH`, as speech without punctuation does.
 */
export function splitChunks<Item extends { text: string }>(
  words: readonly Item[],
  language: string,
): Item[][] {
  return splitSentences(words, language)
    .flatMap(splitSoundDescription)
    .flatMap((sentence) => splitLongSentence(sentence, language));
}
