import type { XmlElement } from '@rgrove/parse-xml';
import { DEFAULT_FRAME_RATE } from '../../../../core/frames.ts';
import type { FrameRate } from '../../../../core/model.ts';
import { findChild, findChildren, findText, getChildElements } from '../xml/query-xml.ts';
import { ReferenceTracker } from './nesting.ts';
import type { Annotation, TimelineItem } from './timeline.ts';
import { XmemlDefinitions } from './xmeml-definitions.ts';
import { readMediaSource } from './xmeml-file.ts';
import { readTimeMap } from './xmeml-time-remap.ts';
import { readBoolean, readFrameRate, readSeconds } from './xmeml-values.ts';

interface Context {
  definitions: XmemlDefinitions;
  references: ReferenceTracker;
  packageFrameRate: FrameRate;
  timelineRate: FrameRate;
  /** The `subclipinfo` of the current clip item, or else of the bin clip that contains it. */
  subclipInfo?: XmlElement;
}

interface ClipContent {
  source: TimelineItem['source'];
  /** Null for a nested timeline, and for a file that states no duration. */
  durationSec: number | null;
}

/** Returns an item that plays all of `source` from `startSec`. */
function createUntrimmedItem(
  source: TimelineItem['source'],
  startSec: number,
  annotations: Annotation[],
): TimelineItem {
  const span = { startSec, endSec: Infinity };
  return { span, localStartSec: 0, speed: 1, timeMap: [], annotations, source };
}

function readMarkers(parent: XmlElement, frameRate: FrameRate): Annotation[] {
  return findChildren(parent, 'marker').map((marker) => {
    const startSec = readSeconds(marker, 'in', frameRate) ?? 0;
    const label = findText(marker, 'name') ?? findText(marker, 'comment') ?? '';
    return { kind: 'marker', label, startSec, endSec: startSec };
  });
}

/** A subclip's offsets are the frames that it omits at each end, and its time starts after them. */
function readFile(reference: XmlElement, clip: XmlElement, context: Context): ClipContent {
  const file = context.definitions.resolveReference(reference);
  context.references.countReference(file);
  const media = readMediaSource(file, clip, context.packageFrameRate);
  if (!media) return { source: [], durationSec: null };

  const startOffsetSec = readSeconds(context.subclipInfo, 'startoffset', context.timelineRate) ?? 0;
  const endOffsetSec = readSeconds(context.subclipInfo, 'endoffset', context.timelineRate) ?? 0;
  return {
    source: [createUntrimmedItem(media, -startOffsetSec, [])],
    durationSec: media.durationSec && media.durationSec - startOffsetSec - endOffsetSec,
  };
}

function readActiveAngles(reference: XmlElement, context: Context): TimelineItem[] {
  const multiclip = context.definitions.resolveReference(reference);
  return context.references.readOnce(multiclip, () =>
    findChildren(multiclip, 'angle')
      .filter(
        (angle) => readBoolean(angle, 'activevideoangle') || readBoolean(angle, 'activeaudioangle'),
      )
      .flatMap((angle) => findChildren(angle, 'clip'))
      .map((clip) => readClip(context.definitions.resolveReference(clip), 0, context)),
  );
}

function readContent(clip: XmlElement, context: Context): ClipContent {
  const sequence = findChild(clip, 'sequence');
  if (sequence) return { source: readSequence(sequence, context), durationSec: null };

  const file = findChild(clip, 'file');
  if (file) return readFile(file, clip, context);

  const multiclip = findChild(clip, 'multiclip');
  const source = multiclip ? readActiveAngles(multiclip, context) : readTracks(clip, context);
  return { source, durationSec: null };
}

/** Reads a `clipitem` or a bin's `clip`. The items of a bin's clip have no `startSec`. */
function readClip(clip: XmlElement, startSec: number | undefined, context: Context): TimelineItem {
  const frameRate = readFrameRate(clip) ?? context.timelineRate;
  const inSec = readSeconds(clip, 'in', frameRate) ?? 0;
  const outSec =
    readSeconds(clip, 'out', frameRate) ?? readSeconds(clip, 'duration', frameRate) ?? Infinity;
  const shiftSec = startSec === undefined ? 0 : startSec - inSec;
  const { source, durationSec } = readContent(clip, {
    ...context,
    timelineRate: frameRate,
    subclipInfo: findChild(clip, 'subclipinfo') ?? context.subclipInfo,
  });
  return {
    span: { startSec: inSec + shiftSec, endSec: outSec + shiftSec },
    localStartSec: inSec,
    speed: 1,
    timeMap: readTimeMap(clip, frameRate, durationSec),
    annotations: readMarkers(clip, frameRate),
    source,
  };
}

function readTrack(track: XmlElement, context: Context): TimelineItem[] {
  return getChildElements(track).flatMap((element, index, siblings) => {
    if (element.name !== 'clipitem') return [];
    // A clip that follows a transition has no start of its own.
    const startSec =
      readSeconds(element, 'start', context.timelineRate) ??
      readSeconds(siblings[index - 1], 'start', context.timelineRate);
    return readClip(element, startSec, context);
  });
}

function readTracks(parent: XmlElement, context: Context): TimelineItem[] {
  return getChildElements(findChild(parent, 'media'))
    .flatMap((trackGroup) => findChildren(trackGroup, 'track'))
    .flatMap((track) => context.references.readOnce(track, () => readTrack(track, context)));
}

/** Returns one item that plays the whole sequence and carries its markers. */
function readSequence(reference: XmlElement, context: Context): TimelineItem[] {
  const sequence = context.definitions.resolveReference(reference);
  return context.references.readOnce(sequence, () => {
    const timelineRate = readFrameRate(sequence) ?? context.timelineRate;
    const items = readTracks(sequence, { ...context, timelineRate, subclipInfo: undefined });
    return [createUntrimmedItem(items, 0, readMarkers(sequence, timelineRate))];
  });
}

/** Finds the sequences and clips in any arrangement of projects and bins. */
function readBrowserElement(element: XmlElement, context: Context): TimelineItem[] {
  if (element.name === 'sequence') return readSequence(element, context);
  if (element.name === 'clip') return [readClip(element, 0, context)];
  return getChildElements(element).flatMap((child) => readBrowserElement(child, context));
}

/** Returns an item for every sequence and bin clip under an `xmeml` element. */
export function readXmemlTimeline(root: XmlElement): TimelineItem[] {
  const definitions = new XmemlDefinitions(root);
  const firstTimeline =
    definitions.findFirstDefinition('sequence') ?? definitions.findFirstDefinition('clip');
  const packageFrameRate = readFrameRate(firstTimeline) ?? DEFAULT_FRAME_RATE;
  return readBrowserElement(root, {
    definitions,
    references: new ReferenceTracker(),
    packageFrameRate,
    timelineRate: packageFrameRate,
  });
}
