import type { Timebase } from '../../../core/model.ts';
import { formatTimecode, HOURS_PER_DAY, parseTimecode } from '../../../core/timecode.ts';

const DIGITS_ONLY = /^\d{1,8}$/;
const TIMECODE_DIGIT_COUNT = 8;

/** Like `parseTimecode`, but bare digits replace the last digits of the start timecode. */
export function parseTypedTimecode(text: string, timebase: Timebase): number | null {
  const trimmedText = text.trim();
  const startDigits = formatTimecode(0, timebase).replace(/\D/g, '');
  const timecode = DIGITS_ONLY.test(trimmedText)
    ? trimmedText
        .padStart(TIMECODE_DIGIT_COUNT, startDigits)
        .replace(/(..)(..)(..)(..)/, '$1:$2:$3:$4')
    : trimmedText;
  return parseTimecode(timecode, timebase);
}

/** Returns the media frame with that label. A label before the start timecode is past midnight. */
export function findFrameOfTypedTimecode(text: string, timebase: Timebase): number | null {
  const absoluteFrame = parseTypedTimecode(text, timebase);
  const framesPerHour = parseTimecode('01:00:00:00', timebase);
  if (absoluteFrame === null || framesPerHour === null) return null;
  const frame = absoluteFrame - timebase.startTimecodeFrame;
  return frame < 0 ? frame + HOURS_PER_DAY * framesPerHour : frame;
}
