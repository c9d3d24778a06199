import type { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import { getFramesPerSecond } from '../../../../core/frames.ts';
import type { FrameRate } from '../../../../core/model.ts';
import { toFrameRate } from '../frame-rate.ts';
import { quoteExcerpt } from '../input-file.ts';
import { findChild, findChildren } from '../xml/query-xml.ts';
import type { TimelineItem, TimePoint } from './timeline.ts';

const TIME_PATTERN = /^(-?\d+(?:\.\d+)?)(?:\/(\d+))?s?$/;

/** Covers 23.976 to 25 fps, the widest pair of rates that Final Cut Pro plays frame for frame. */
const MAX_CONFORM_SPEED_CHANGE = 0.05;

/** Returns the attribute, a time such as "1001/30000s", in seconds. */
export function readTime(
  element: XmlElement | undefined,
  attributeName: string,
): number | undefined {
  const value = element?.attributes[attributeName];
  if (value === undefined) return undefined;

  const match = TIME_PATTERN.exec(value.trim());
  const seconds = match ? Number(match[1]) / Number(match[2] ?? 1) : NaN;
  if (!Number.isFinite(seconds)) {
    throw new InvalidInputError(
      `This file has a time that can't be read: ${attributeName}=${quoteExcerpt(value)}.`,
    );
  }
  return seconds;
}

/** Media near the timeline's rate, or near double or half of it, changes speed to match. */
export function readConformSpeed(clip: XmlElement, timelineRate: FrameRate): number {
  const attributes = findChild(clip, 'conform-rate')?.attributes;
  if (!attributes?.srcFrameRate || attributes.scaleEnabled === '0') return 1;

  const sourceRate = toFrameRate(Number(attributes.srcFrameRate));
  const rateRatio = getFramesPerSecond(timelineRate) / getFramesPerSecond(sourceRate);
  const nearestPowerOfTwo = 2 ** Math.round(Math.log2(rateRatio));
  const speed = rateRatio / nearestPowerOfTwo;
  return Math.abs(speed - 1) <= MAX_CONFORM_SPEED_CHANGE ? speed : 1;
}

export function readTimeMap(clip: XmlElement): TimePoint[] {
  return findChildren(findChild(clip, 'timeMap'), 'timept').map((point) => ({
    localSec: readTime(point, 'time') ?? 0,
    sourceSec: readTime(point, 'value') ?? 0,
  }));
}

/** Widens `item` to include sound that starts before its picture or ends after it. */
export function includeSplitEdit(item: TimelineItem, clip: XmlElement): TimelineItem {
  const localAudioStartSec = readTime(clip, 'audioStart') ?? item.localStartSec;
  const audioStartSec = item.span.startSec + (localAudioStartSec - item.localStartSec) / item.speed;
  const audioEndSec = audioStartSec + (readTime(clip, 'audioDuration') ?? 0);
  return {
    ...item,
    span: {
      startSec: Math.min(item.span.startSec, audioStartSec),
      endSec: Math.max(item.span.endSec, audioEndSec),
    },
    localStartSec: Math.min(item.localStartSec, localAudioStartSec),
  };
}
