import { BREAK_COSTS, getBreakCost } from '../../../../core/cues/break-costs.ts';
import { getTextWidth } from '../../../../core/cues/text-width.ts';
import { splitSentences } from '../../../../core/sentences.ts';
import { joinWords, type WordText } from '../../../../core/word-joining.ts';
import { splitWhere } from './partition.ts';

/** About 60 English words. The models omit phrases from longer input. */
const MAX_CHUNK_WIDTH = 340;

/** Returns the index of the word after the cheapest break in the middle half of `words`. */
function findSplitIndex(words: readonly WordText[], language: string): number {
  const margin = Math.ceil(words.length / 4);
  let best = { index: margin, cost: Infinity };
  for (let index = margin; index <= words.length - margin; index++) {
    const imbalance = Math.abs(index / words.length - 0.5);
    const breakCost = words[index].hasSpaceBefore
      ? BREAK_COSTS.afterClause
      : getBreakCost(words[index - 1].text, words[index].text, language);
    const cost = breakCost + imbalance;
    if (cost < best.cost) best = { index, cost };
  }
  return best.index;
}

function splitLongSentence<Item extends WordText>(words: Item[], language: string): Item[][] {
  if (words.length === 1 || getTextWidth(joinWords(words, language)) <= MAX_CHUNK_WIDTH)
    return [words];
  const splitIndex = findSplitIndex(words, language);
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap((half) =>
    splitLongSentence(half, language),
  );
}

/** Separates a leading description, as in "[door slams] Who is there?", from the speech. */
function splitSoundDescription<Item extends WordText>(words: Item[]): Item[][] {
  return words[0].text.startsWith('[')
    ? splitWhere(words, ({ text }) => text.endsWith(']'))
    : [words];
}

/**
 * Partitions `words` into chunks, the units that a model translates. A chunk is a whole sentence,
 * or a part of one that exceeds `MAX_CHUNK_WIDTH`, as speech without punctuation does.
 */
export function splitChunks<Item extends WordText>(
  words: readonly Item[],
  language: string,
): Item[][] {
  return splitSentences(words, language)
    .flatMap(splitSoundDescription)
    .flatMap((sentence) => splitLongSentence(sentence, language));
}
