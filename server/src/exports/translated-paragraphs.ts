import { findLastStartedIndex } from '../../../core/frames.ts';
import type { SegmentContent } from '../../../core/model.ts';

/**
 * Joins a translation's segments, one per sentence, where they have one speaker and start in the
 * same source paragraph. Both lists must be sorted by `startFrame`.
 */
export function groupTranslatedSentences(
  sentences: readonly SegmentContent[],
  sourceParagraphs: readonly SegmentContent[],
): SegmentContent[] {
  const findSourceIndex = ({ startFrame }: SegmentContent): number =>
    findLastStartedIndex(sourceParagraphs, startFrame);

  const paragraphs: SegmentContent[] = [];
  for (const sentence of sentences) {
    const paragraph = paragraphs.at(-1);
    if (
      paragraph?.speaker === sentence.speaker &&
      findSourceIndex(paragraph) === findSourceIndex(sentence)
    ) {
      paragraph.words.push(...sentence.words);
      paragraph.endFrame = Math.max(paragraph.endFrame, sentence.endFrame);
    } else {
      paragraphs.push({ ...sentence, words: [...sentence.words] });
    }
  }
  return paragraphs;
}
