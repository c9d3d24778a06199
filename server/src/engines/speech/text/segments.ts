import { convertMillisecondsToFrame } from '../../../../../core/frames.ts';
import type { FrameRate, SegmentContent, Word } from '../../../../../core/model.ts';
import { getSpan } from '../../../../../core/transcript/word-timing.ts';
import type { AttributedWord } from '../speakers/assignment.ts';
import type { TimedWord } from '../words.ts';

const CONFIDENCE_DECIMAL_PLACES = 3;

/** Rounds to the nearest frames, such that every word lasts a frame and none overlaps another. */
function convertWordsToFrames(
  timedWords: readonly TimedWord[],
  frameRate: FrameRate,
  frameCount: number,
): Word[] {
  const getFrame = (timeSec: number): number =>
    convertMillisecondsToFrame(timeSec * 1000, frameRate);
  const words: Word[] = [];
  for (const { text, hasSpaceBefore, confidence, startSec, endSec } of timedWords) {
    const startFrame = Math.max(getFrame(startSec), (words.at(-1)?.startFrame ?? -1) + 1);
    words.push({
      text,
      ...(hasSpaceBefore && { hasSpaceBefore }),
      startFrame,
      endFrame: Math.max(getFrame(endSec), startFrame + 1),
      confidence: Number(confidence.toFixed(CONFIDENCE_DECIMAL_PLACES)),
    });
  }

  let nextStartFrame = Math.max(frameCount, words.length);
  for (const word of words.toReversed()) {
    word.endFrame = Math.min(word.endFrame, nextStartFrame);
    word.startFrame = Math.min(word.startFrame, word.endFrame - 1);
    nextStartFrame = word.startFrame;
  }
  return words;
}

/** Numbers the speakers in the order in which they first speak. */
export function createSegments(
  paragraphs: readonly AttributedWord[][],
  frameRate: FrameRate,
  frameCount: number,
): SegmentContent[] {
  const words = convertWordsToFrames(paragraphs.flat(), frameRate, frameCount);
  const speakerIndexes = [...new Set(paragraphs.map(([{ speakerIndex }]) => speakerIndex))];
  return paragraphs.map((paragraph) => {
    const segmentWords = words.splice(0, paragraph.length);
    return {
      speaker: `Speaker ${speakerIndexes.indexOf(paragraph[0].speakerIndex) + 1}`,
      ...getSpan(segmentWords),
      words: segmentWords,
    };
  });
}
