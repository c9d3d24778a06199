import type { FrameRange } from '../model.ts';

/** Returns the smallest range that contains all of `ranges`, which must not be empty. */
export function getSpan(ranges: readonly FrameRange[]): FrameRange {
  return {
    startFrame: ranges.reduce((frame, range) => Math.min(frame, range.startFrame), Infinity),
    endFrame: ranges.reduce((frame, range) => Math.max(frame, range.endFrame), 0),
  };
}

export function getDurationFrames(range: FrameRange): number {
  return range.endFrame - range.startFrame;
}

export function sumDurationFrames(ranges: readonly FrameRange[]): number {
  return ranges.reduce((sum, range) => sum + getDurationFrames(range), 0);
}

export function getMiddleFrame(range: FrameRange): number {
  return Math.floor((range.startFrame + range.endFrame) / 2);
}

/** Limits `frame` to the inclusive bounds. `minFrame` prevails if the bounds are inverted. */
export function clampFrame(frame: number, minFrame: number, maxFrame: number): number {
  return Math.max(minFrame, Math.min(frame, maxFrame));
}

export function sortByStartFrame<Item extends FrameRange>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.startFrame - second.startFrame);
}

/**
 * Divides `range` among `items` in proportion to their text length. Each item gets at least one
 * frame, so items overlap only when there are more items than frames.
 */
export function distributeFrames<Item extends { text: string }>(
  items: readonly Item[],
  range: FrameRange,
): (Item & FrameRange)[] {
  const reservedFrames = Math.min(items.length, getDurationFrames(range));
  const sharedFrames = getDurationFrames(range) - reservedFrames;
  const totalLength = items.reduce((length, item) => length + item.text.length, 0);
  const getBoundaryFrame = (itemCount: number, textLength: number): number =>
    range.startFrame +
    Math.floor((reservedFrames * itemCount) / items.length) +
    Math.round((sharedFrames * textLength) / totalLength);

  let textLength = 0;
  return items.map((item, index) => {
    const startFrame = getBoundaryFrame(index, textLength);
    textLength += item.text.length;
    const endFrame = Math.max(startFrame + 1, getBoundaryFrame(index + 1, textLength));
    return { ...item, startFrame, endFrame };
  });
}
