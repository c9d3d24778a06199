import { InvalidInputError } from '../../../../core/errors.ts';
import { convertSecondsToFrame, countFrames, mergeRanges } from '../../../../core/frames.ts';
import { MAX_LABEL_LENGTH } from '../../../../core/limits.ts';
import type { FrameRange } from '../../../../core/model.ts';
import type { SourceClipRef } from '../../../../core/source-clip.ts';
import { sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import { quoteExcerpt } from '../input-file.ts';
import { toSingleLine, truncateText } from '../text.ts';
import type { Cut } from './flatten-timeline.ts';
import type { Annotation, MediaSource, TimeSpan } from './timeline.ts';

export interface EditPackageClip {
  sourceClipRef: SourceClipRef;
  /** The length of the whole media file, if the package states it. */
  mediaDurationSec: number | null;
  /** Keyword and favourite ranges, by `startFrame`. They can lie outside the clip's ranges. */
  selects: (FrameRange & { label: string })[];
  markers: { frame: number; label: string }[];
}

/** Frames are stored as 32-bit integers. */
const MAX_FRAME = 2 ** 31 - 1;

/** Returns the frames that cover the part of `span` inside the media file. */
function toFrameRange(span: TimeSpan, source: MediaSource): FrameRange {
  const startSec = Math.max(span.startSec - source.originSec, 0);
  const endSec = Math.min(span.endSec - source.originSec, source.durationSec ?? Infinity);
  return {
    startFrame: convertSecondsToFrame(startSec, source.clip.timebase.frameRate),
    endFrame: countFrames(endSec, source.clip.timebase.frameRate),
  };
}

/** A range is unbounded when neither it nor its media file states a duration. */
function isValidRange({ startFrame, endFrame }: FrameRange): boolean {
  return startFrame < endFrame && endFrame <= MAX_FRAME;
}

function getLabel(annotation: Annotation): string {
  return toSingleLine(truncateText(annotation.label, MAX_LABEL_LENGTH));
}

function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Map(values.map((value) => [JSON.stringify(value), value])).values()];
}

function collectSelects(
  annotations: Annotation[],
  source: MediaSource,
): EditPackageClip['selects'] {
  const selects = annotations
    .filter(({ kind }) => kind === 'select')
    .map((select) => ({ ...toFrameRange(select, source), label: getLabel(select) }))
    .filter(isValidRange);
  return sortByStartFrame(removeDuplicates(selects));
}

function collectMarkers(
  annotations: Annotation[],
  source: MediaSource,
): EditPackageClip['markers'] {
  const { frameRate } = source.clip.timebase;
  const frameCount = countFrames(source.durationSec ?? Infinity, frameRate);
  const markers = annotations
    .filter(({ kind }) => kind === 'marker')
    .map((marker) => ({
      frame: convertSecondsToFrame(marker.startSec - source.originSec, frameRate),
      label: getLabel(marker),
    }))
    .filter(({ frame }) => frame >= 0 && frame < Math.min(frameCount, MAX_FRAME));
  return removeDuplicates(markers).sort((first, second) => first.frame - second.frame);
}

function buildClip(cuts: Cut[]): EditPackageClip {
  const { source } = cuts[0];
  if (source.clip.timebase.startTimecodeFrame > MAX_FRAME) {
    throw new InvalidInputError(
      `The clip ${quoteExcerpt(source.clip.clipName)} has a start timecode that isn't valid.`,
    );
  }

  const ranges = cuts.map((cut) => toFrameRange(cut.span, source)).filter(isValidRange);
  const annotations = cuts.flatMap((cut) => cut.annotations);
  return {
    sourceClipRef: { ...source.clip, ranges: mergeRanges(ranges) },
    mediaDurationSec: source.durationSec,
    selects: collectSelects(annotations, source),
    markers: collectMarkers(annotations, source),
  };
}

/** Groups `cuts` by clip name and media URL, in order of first use, and omits unused clips. */
export function collectClips(cuts: Cut[]): EditPackageClip[] {
  // Nesting can repeat one source many times, so its key is built once.
  const keyBySource = new Map<MediaSource, string>();
  const cutsByKey = new Map<string, Cut[]>();
  for (const cut of cuts) {
    const { clipName, mediaUrl } = cut.source.clip;
    const key = keyBySource.get(cut.source) ?? JSON.stringify([clipName, mediaUrl]);
    keyBySource.set(cut.source, key);
    const clipCuts = cutsByKey.get(key) ?? [];
    clipCuts.push(cut);
    cutsByKey.set(key, clipCuts);
  }
  return [...cutsByKey.values()]
    .map(buildClip)
    .filter(({ sourceClipRef }) => sourceClipRef.ranges.length > 0);
}
