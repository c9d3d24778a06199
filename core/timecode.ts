/** SMPTE 12M timecode labels. Drop-frame skips labels, never frames. */
import { getFramesPerSecond, isNtscFrameRate } from './frames.ts';
import type { FrameRate, Timebase } from './model.ts';

type TimecodeFormat = Pick<Timebase, 'frameRate' | 'isDropFrame'>;

const TIMECODE_PATTERN = /^(\d{1,2})[:;.](\d{2})[:;.](\d{2})[:;.](\d{2,3})$/;
export const HOURS_PER_DAY = 24;

/** Returns the number of frame labels in one timecode second, such as 30 at 29.97 fps. */
export function getNominalFrameRate(frameRate: FrameRate): number {
  return Math.max(1, Math.round(getFramesPerSecond(frameRate)));
}

/** Drop-frame timecode is defined only for multiples of 30000/1001. */
export function supportsDropFrame(frameRate: FrameRate): boolean {
  return isNtscFrameRate(frameRate) && frameRate.numerator % 30000 === 0;
}

/** Returns the number of labels skipped in each minute that is not a multiple of ten. */
function getDroppedLabelCount({ frameRate, isDropFrame }: TimecodeFormat): number {
  return isDropFrame && supportsDropFrame(frameRate) ? getNominalFrameRate(frameRate) / 15 : 0;
}

/** Returns the index of the label of `absoluteFrame`, counting skipped labels. */
function getLabelIndex(absoluteFrame: number, format: TimecodeFormat): number {
  const droppedLabelCount = getDroppedLabelCount(format);
  const framesPerShortMinute = getNominalFrameRate(format.frameRate) * 60 - droppedLabelCount;
  const framesPerTenMinutes = framesPerShortMinute * 10 + droppedLabelCount;
  const remainingFrames = absoluteFrame % framesPerTenMinutes;
  const shortMinuteCount =
    9 * Math.floor(absoluteFrame / framesPerTenMinutes) +
    Math.floor(Math.max(0, remainingFrames - droppedLabelCount) / framesPerShortMinute);
  return absoluteFrame + droppedLabelCount * shortMinuteCount;
}

/** Returns HH:MM:SS:FF (HH:MM:SS;FF for drop-frame) of `frame`, start timecode included. */
export function formatTimecode(frame: number, timebase: Timebase): string {
  const nominalFrameRate = getNominalFrameRate(timebase.frameRate);
  const labelIndex = getLabelIndex(timebase.startTimecodeFrame + frame, timebase);
  const totalSeconds = Math.floor(labelIndex / nominalFrameRate);
  const [hours, minutes, seconds, frames] = [
    Math.floor(totalSeconds / 3600) % HOURS_PER_DAY,
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
    labelIndex % nominalFrameRate,
  ].map((field) => String(field).padStart(2, '0'));
  return `${hours}:${minutes}:${seconds}${timebase.isDropFrame ? ';' : ':'}${frames}`;
}

/** Returns the frame count from 00:00:00:00 to `timecode`, or null if no frame has that label. */
export function parseTimecode(timecode: string, format: TimecodeFormat): number | null {
  const match = TIMECODE_PATTERN.exec(timecode.trim());
  if (!match) return null;

  const [hours, minutes, seconds, frames] = match.slice(1).map(Number);
  const nominalFrameRate = getNominalFrameRate(format.frameRate);
  if (hours >= HOURS_PER_DAY || minutes >= 60 || seconds >= 60 || frames >= nominalFrameRate) {
    return null;
  }

  const droppedLabelCount = getDroppedLabelCount(format);
  const isSkippedLabel = minutes % 10 !== 0 && seconds === 0 && frames < droppedLabelCount;
  if (isSkippedLabel) return null;

  const totalMinutes = hours * 60 + minutes;
  const shortMinuteCount = totalMinutes - Math.floor(totalMinutes / 10);
  const labelIndex = (totalMinutes * 60 + seconds) * nominalFrameRate + frames;
  return labelIndex - droppedLabelCount * shortMinuteCount;
}
