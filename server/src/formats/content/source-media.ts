import { convertFrameToSeconds, convertSecondsToFrame } from '../../../../core/frames.ts';
import type { FrameRange, Timebase } from '../../../../core/model.ts';
import type { SourceClipRef } from '../../../../core/source-clip.ts';
import { supportsDropFrame } from '../../../../core/timecode.ts';
import type { ExportDocument, ExportMedia } from '../export-document.ts';
import { toSingleLine } from '../text.ts';

/** The media file as an editor knows it. */
export interface SourceMedia extends Omit<SourceClipRef, 'ranges' | 'pictureSize'> {
  pictureSize: ExportMedia['pictureSize'];
  audioChannelCount: number;
  /** Excludes a partial last frame: an editor rejects a cut that ends after its media. */
  frameCount: number;
}

/** The size of a timeline for media without a picture. */
export const DEFAULT_PICTURE_SIZE = { width: 1920, height: 1080 };

/** Some containers round the duration down to a millisecond. */
const DURATION_ROUNDING_SEC = 0.001;

const UNENCODED_URL_CHARACTERS = /[^\w.~:/%!$&'()*+,;=@-]|%(?![\dA-Fa-f]{2})/gu;
const ABSOLUTE_PATH_START = /^(?:\/|(?=[A-Za-z]:\/))/;

/** Final Cut Pro needs a percent-encoded URL, but a package can hold a plain path. */
function encodeFileUrl(mediaUrl: string): string {
  return toSingleLine(mediaUrl)
    .replaceAll('\\', '/')
    .replace(UNENCODED_URL_CHARACTERS, encodeURIComponent)
    .replace(ABSOLUTE_PATH_START, 'file:///');
}

/** The uploaded file can be a transcode at another rate than the package's original. */
function convertTimebase(timebase: Timebase, { frameRate }: Timebase): Timebase {
  const startSec = convertFrameToSeconds(timebase.startTimecodeFrame, timebase.frameRate);
  return {
    frameRate,
    isDropFrame: timebase.isDropFrame && supportsDropFrame(frameRate),
    startTimecodeFrame: convertSecondsToFrame(startSec, frameRate),
  };
}

export function getSourceMedia({ sourceClipRef, media, timebase }: ExportDocument): SourceMedia {
  const frameCount = convertSecondsToFrame(
    media.durationSec + DURATION_ROUNDING_SEC,
    timebase.frameRate,
  );
  if (sourceClipRef) {
    return {
      ...sourceClipRef,
      mediaUrl: encodeFileUrl(sourceClipRef.mediaUrl),
      pictureSize: sourceClipRef.pictureSize ?? media.pictureSize,
      audioChannelCount: sourceClipRef.audioChannelCount ?? media.audioChannelCount,
      timebase: convertTimebase(sourceClipRef.timebase, timebase),
      frameCount,
    };
  }

  const fileName = toSingleLine(media.fileName);
  return {
    clipName: fileName,
    fileName,
    // The directory is unknown, so the editor asks the user to locate the file.
    mediaUrl: `file:///${encodeURIComponent(fileName)}`,
    assetUid: null,
    assetStart: null,
    reelName: null,
    pictureSize: media.pictureSize,
    audioChannelCount: media.audioChannelCount,
    timebase: { ...timebase, startTimecodeFrame: media.startTimecodeFrame },
    frameCount,
  };
}

export function trimToMedia<Range extends FrameRange>(
  ranges: Range[],
  { frameCount }: SourceMedia,
): Range[] {
  return ranges
    .map((range) => ({ ...range, endFrame: Math.min(range.endFrame, frameCount) }))
    .filter(({ startFrame, endFrame }) => startFrame < endFrame);
}
