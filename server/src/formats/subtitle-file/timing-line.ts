import { InvalidInputError } from '../../../../core/errors.ts';
import { convertMillisecondsToFrame } from '../../../../core/frames.ts';
import type { FrameRange, FrameRate } from '../../../../core/model.ts';
import { quoteExcerpt } from '../input-file.ts';

/** Word processors turn "-->" into a dash and ">", or into an arrow. Cue settings may follow. */
const TIMING_LINE = /^([\d:.,]+)\s*(?:[-–—]{1,3} ?>|→)\s*([\d:.,]+)(?:\s+[A-Za-z]\w*:.*)?$/;
const TIMESTAMP = /^(?:(\d{1,3}):)?([0-5]?\d):([0-5]?\d)(?:[.,](\d+)|:(\d{3}))?$/;

const TIMING_LINE_SHAPES = [
  // A time before or after "-->".
  /^[\w-]*:\d[\w:.,; ]*-->/,
  /^[\w:.,-]*\s*-->\s*\d+:\d/,
  /\d:\d\d[.,:]\d{1,3}\s*-->/,
  // Two times with anything else between them.
  /^(?:\d+:){1,3}\d+[.,:]\d+[^\w:.,]+\d+:\d+[.,:]\d/,
  // A start time alone.
  /^\d\d:\d\d:\d\d[.,]\d+\W*$/,
];

/** True for malformed timing lines too, so that they are reported and never taken for text. */
export function isTimingLine(line: string): boolean {
  return TIMING_LINE_SHAPES.some((shape) => shape.test(line));
}

function parseMilliseconds(timestamp: string): number | null {
  const match = TIMESTAMP.exec(timestamp);
  if (!match) return null;
  const [, hours, minutes, seconds, fraction, fractionAfterColon] = match;
  // "01:02" could be minutes and seconds, or a longer time that was cut off.
  if (!hours && !fraction) return null;

  const totalSeconds = (Number(hours ?? 0) * 60 + Number(minutes)) * 60 + Number(seconds);
  return Math.round(Number(`${totalSeconds}.${fraction ?? fractionAfterColon ?? 0}`) * 1000);
}

/** Returns the nearest frames, at least one frame apart. */
export function parseTimingLine(
  line: string,
  lineNumber: number,
  frameRate: FrameRate,
): FrameRange {
  const [startMs = null, endMs = null] =
    TIMING_LINE.exec(line)?.slice(1).map(parseMilliseconds) ?? [];
  if (startMs === null || endMs === null) {
    throw new InvalidInputError(
      `Line ${lineNumber} has times that can't be read: ${quoteExcerpt(line)}. They should look like 00:01:02,500 --> 00:01:04,000.`,
    );
  }
  if (endMs < startMs) {
    throw new InvalidInputError(`Line ${lineNumber} has a subtitle that ends before it starts.`);
  }
  const startFrame = convertMillisecondsToFrame(startMs, frameRate);
  return {
    startFrame,
    endFrame: Math.max(convertMillisecondsToFrame(endMs, frameRate), startFrame + 1),
  };
}
