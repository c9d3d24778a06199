import type { Segment } from '../../../../core/model.ts';

/** Each word is an element, so this bounds the size of the DOM for a transcript of any length. */
const MAX_PAGE_WORD_COUNT = 600;

/** Partitions `segments` into pages. A segment above the word limit has a page of its own. */
export function paginateSegments(segments: readonly Segment[]): Segment[][] {
  const pages: Segment[][] = [];
  let pageWordCount = 0;
  for (const segment of segments) {
    if (pages.length === 0 || pageWordCount + segment.words.length > MAX_PAGE_WORD_COUNT) {
      pages.push([]);
      pageWordCount = 0;
    }
    pages[pages.length - 1].push(segment);
    pageWordCount += segment.words.length;
  }
  return pages;
}
