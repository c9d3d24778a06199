import { useMemo } from 'react';
import { countFrames } from '../../../../core/frames.ts';
import type { FrameRange } from '../../../../core/model.ts';
import { useLanguageRows, useProject } from '../../../hooks/useOpenProject.ts';
import { getRangeText } from '../wordRanges.ts';
import type { AnnotationCollection } from './annotationRows.ts';

/** A bookmark has no duration, so it quotes the speech that follows it for this long. */
const BOOKMARK_EXCERPT_DURATION_SEC = 3;

/** Returns the words in `language` that an annotation refers to. */
export function useExcerpt(
  collection: AnnotationCollection,
  range: FrameRange,
  language: string,
): string {
  const { frameRate } = useProject().timebase;
  const segments = useLanguageRows('segments', language);
  const { startFrame } = range;
  const endFrame =
    collection === 'bookmarks'
      ? startFrame + countFrames(BOOKMARK_EXCERPT_DURATION_SEC, frameRate)
      : range.endFrame;
  return useMemo(
    () => getRangeText(segments, { startFrame, endFrame }, language),
    [segments, startFrame, endFrame, language],
  );
}
