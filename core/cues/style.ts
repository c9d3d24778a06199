import { convertSecondsToFrame, countFrames } from '../frames.ts';
import type { FrameRate, SubtitleStyle } from '../model.ts';

/** Everything that the cue rules need to know about one language of one project. */
export interface CueContext {
  language: string;
  frameRate: FrameRate;
  style: SubtitleStyle;
  /** The first frame of each new shot, in ascending order. */
  shotChangeFrames: readonly number[];
  /** The length of the media. */
  frameCount: number;
}

export const MIN_GAP_FRAMES = 2;

const MIN_DURATION_SEC = 5 / 6;
const MAX_DURATION_SEC = 7;
const MIN_OPEN_GAP_SEC = 0.5;
const SYNC_TOLERANCE_SEC = 0.5;
const DEFAULT_MAX_LINES = 2;

interface TextLimits {
  charsPerLine: number;
  charsPerSecond: number;
}

const DEFAULT_TEXT_LIMITS: TextLimits = { charsPerLine: 42, charsPerSecond: 17 };
const CHINESE_TEXT_LIMITS: TextLimits = { charsPerLine: 32, charsPerSecond: 9 };
const TEXT_LIMITS_BY_LANGUAGE: Partial<Record<string, TextLimits>> = {
  ar: { charsPerLine: 42, charsPerSecond: 20 },
  en: { charsPerLine: 42, charsPerSecond: 20 },
  hi: { charsPerLine: 42, charsPerSecond: 22 },
  ja: { charsPerLine: 26, charsPerSecond: 4 },
  ko: { charsPerLine: 32, charsPerSecond: 12 },
  yue: CHINESE_TEXT_LIMITS,
  'zh-Hans': CHINESE_TEXT_LIMITS,
  'zh-Hant': CHINESE_TEXT_LIMITS,
};

function getTextLimits(language: string): TextLimits {
  return TEXT_LIMITS_BY_LANGUAGE[language] ?? DEFAULT_TEXT_LIMITS;
}

export function getDefaultStyle(language: string, frameRate: FrameRate): SubtitleStyle {
  return {
    maxCharsPerLine: getTextLimits(language).charsPerLine,
    maxLines: DEFAULT_MAX_LINES,
    minDurationFrames: countFrames(MIN_DURATION_SEC, frameRate),
  };
}

export function getMaxCharsPerSecond(language: string): number {
  return getTextLimits(language).charsPerSecond;
}

/** Returns the shortest duration at which `characterCount` characters meet the reading speed. */
export function getReadingFrames(characterCount: number, context: CueContext): number {
  return countFrames(characterCount / getMaxCharsPerSecond(context.language), context.frameRate);
}

/** Returns the duration that meets both the minimum duration and the reading speed. */
export function getMinReadableFrames(characterCount: number, context: CueContext): number {
  return Math.max(context.style.minDurationFrames, getReadingFrames(characterCount, context));
}

export function getMaxDurationFrames(frameRate: FrameRate): number {
  return convertSecondsToFrame(MAX_DURATION_SEC, frameRate);
}

/** Returns the shortest gap that is not closed to `MIN_GAP_FRAMES`: half a second, rounded up. */
export function getMinOpenGapFrames(frameRate: FrameRate): number {
  return countFrames(MIN_OPEN_GAP_SEC, frameRate);
}

/** Returns how far a cue's edge may be from the speech: half a second, rounded down. */
export function getSyncToleranceFrames(frameRate: FrameRate): number {
  return convertSecondsToFrame(SYNC_TOLERANCE_SEC, frameRate);
}
