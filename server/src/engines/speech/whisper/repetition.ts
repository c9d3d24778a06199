const TRIGRAM_LENGTH = 3;
/** A speaker may say something twice, so a loop is this many tokens into a third occurrence. */
const MIN_LOOP_TOKEN_COUNT = 24;

/** Returns, for each token, how often the trigram that it completes has occurred before. */
function countEarlierOccurrences(tokens: readonly number[]): number[] {
  const countByTrigram = new Map<string, number>();
  return tokens.map((_, index) => {
    const trigram = tokens.slice(Math.max(0, index + 1 - TRIGRAM_LENGTH), index + 1).join();
    const count = countByTrigram.get(trigram) ?? 0;
    countByTrigram.set(trigram, count + 1);
    return count;
  });
}

/** Returns the index at which `tokens` begin to repeat, or null if they do not end in a loop. */
export function findLoopStart(tokens: readonly number[]): number | null {
  const counts = countEarlierOccurrences(tokens);
  const loopTokenCount = tokens.length - 1 - counts.findLastIndex((count) => count < 2);
  if (loopTokenCount < MIN_LOOP_TOKEN_COUNT) return null;

  const firstRepeatedTrigramEnd = counts.lastIndexOf(0) + 1;
  return firstRepeatedTrigramEnd + 1 - TRIGRAM_LENGTH;
}
