import { XmlElement } from '@rgrove/parse-xml';
import {
  convertFrameToSeconds,
  convertSecondsToFrame,
  getFramesPerSecond,
} from '../../../../core/frames.ts';
import type { FrameRate, Timebase } from '../../../../core/model.ts';
import { parseTimecode, supportsDropFrame } from '../../../../core/timecode.ts';
import { isProjectFrameRate } from '../frame-rate.ts';
import { findChild, findChildren, findText } from '../xml/query-xml.ts';
import { getKnownCharacteristics } from './media-characteristics.ts';
import { getFileName } from './media-url.ts';
import type { MediaSource } from './timeline.ts';
import { readFrameRate, readSeconds } from './xmeml-values.ts';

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

/** Premiere writes one `audio` element for each mono stream. */
function countAudioChannels(file: XmlElement): number {
  return findChildren(findChild(file, 'media'), 'audio').reduce(
    (sum, audio) => sum + Number(findText(audio, 'channelcount')),
    0,
  );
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
  const keepsFileRate = !isSoundOnly && isProjectFrameRate(getFramesPerSecond(fileRate));
  const picture = findChild(file, 'media', 'video', 'samplecharacteristics');
  return {
    clip: {
      clipName: findText(clip, 'name') ?? fileName,
      fileName,
      mediaUrl,
      assetUid: null,
      assetStart: null,
      reelName: findText(file, 'timecode', 'reel', 'name') ?? null,
      ...getKnownCharacteristics({
        width: Number(findText(picture, 'width')),
        height: Number(findText(picture, 'height')),
        audioChannelCount: countAudioChannels(file),
      }),
      timebase: readTimebase(file, keepsFileRate ? fileRate : packageFrameRate),
    },
    originSec: 0,
    durationSec: readSeconds(file, 'duration', fileRate) || null,
  };
}
