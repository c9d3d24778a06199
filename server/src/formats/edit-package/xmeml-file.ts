import { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import { convertFrameToSeconds, convertSecondsToFrame } from '../../../../core/frames.ts';
import type { FrameRate, Timebase } from '../../../../core/model.ts';
import { parseTimecode, supportsDropFrame } from '../../../../core/timecode.ts';
import { toFrameRate } from '../frame-rate.ts';
import { quoteExcerpt } from '../input-file.ts';
import { findChild, findText } from '../xml/query-xml.ts';
import { getFileName } from './media-url.ts';
import type { MediaSource } from './timeline.ts';

const NTSC_RATE_FACTOR = 1000 / 1001;

function readNumber(parent: XmlElement | undefined, name: string): number | undefined {
  const text = findText(parent, name);
  if (text === undefined) return undefined;
  if (!Number.isFinite(Number(text))) {
    throw new InvalidInputError(
      `This file has a number that can't be read: ${quoteExcerpt(text)} in <${name}>.`,
    );
  }
  return Number(text);
}

/** Reads a frame count as seconds. Returns undefined for -1, which xmeml writes for "not set". */
export function readSeconds(
  parent: XmlElement | undefined,
  name: string,
  frameRate: FrameRate,
): number | undefined {
  const frame = readNumber(parent, name);
  return frame === undefined || frame === -1 ? undefined : convertFrameToSeconds(frame, frameRate);
}

export function readFrameRate(parent: XmlElement | undefined): FrameRate | undefined {
  const rate = findChild(parent, 'rate');
  const nominalRate = readNumber(rate, 'timebase');
  if (!nominalRate) return undefined;
  const isNtsc = findText(rate, 'ntsc')?.toUpperCase() === 'TRUE';
  return toFrameRate(isNtsc ? Math.round(nominalRate) * NTSC_RATE_FACTOR : nominalRate);
}

/** Converts the file's start timecode, which has a rate of its own, to `frameRate`. */
function readTimebase(file: XmlElement, frameRate: FrameRate): Timebase {
  const timecode = findChild(file, 'timecode');
  const timecodeRate = readFrameRate(timecode) ?? readFrameRate(file) ?? frameRate;
  const label = findText(timecode, 'string') ?? '';
  const isDropFrame = findText(timecode, 'displayformat') === 'DF' || label.includes(';');
  const labelFrame = parseTimecode(label, { frameRate: timecodeRate, isDropFrame }) ?? 0;
  const startSec =
    readSeconds(timecode, 'frame', timecodeRate) ?? convertFrameToSeconds(labelFrame, timecodeRate);
  return {
    frameRate,
    isDropFrame: isDropFrame && supportsDropFrame(frameRate),
    startTimecodeFrame: convertSecondsToFrame(Math.max(0, startSec), frameRate),
  };
}

/** A file that omits its `media` description has sound if `clip` is on an audio track. */
function hasSound(file: XmlElement, clip: XmlElement): boolean {
  const trackGroup = clip.parent?.parent;
  const isOnAudioTrack = trackGroup instanceof XmlElement && trackGroup.name === 'audio';
  return isOnAudioTrack || findChild(file, 'media', 'audio') !== undefined;
}

/** Returns `file` with the name of `clip`, or null if it has no path or no sound. */
export function readMediaSource(
  file: XmlElement,
  clip: XmlElement,
  packageFrameRate: FrameRate,
): MediaSource | null {
  const mediaUrl = findText(file, 'pathurl');
  if (!mediaUrl || !hasSound(file, clip)) return null;

  const fileName = getFileName(mediaUrl);
  const fileRate = readFrameRate(file) ?? readFrameRate(clip) ?? packageFrameRate;
  const isSoundOnly = findChild(file, 'media') && !findChild(file, 'media', 'video');
  return {
    clip: {
      clipName: findText(clip, 'name') ?? fileName,
      fileName,
      mediaUrl,
      assetUid: null,
      assetStart: null,
      reelName: findText(file, 'timecode', 'reel', 'name') ?? null,
      timebase: readTimebase(file, isSoundOnly ? packageFrameRate : fileRate),
    },
    originSec: 0,
    durationSec: readSeconds(file, 'duration', fileRate) || null,
  };
}
