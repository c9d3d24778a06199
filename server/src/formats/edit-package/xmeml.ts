import type { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import { DEFAULT_FRAME_RATE } from '../../../../core/frames.ts';
import type { FrameRate } from '../../../../core/model.ts';
import { quoteExcerpt } from '../input-file.ts';
import {
  findChild,
  findChildren,
  findDescendants,
  findText,
  getChildElements,
} from '../xml/query-xml.ts';
import { ReferenceTracker } from './nesting.ts';
import type { Annotation, TimelineItem, TimePoint } from './timeline.ts';
import { readFrameRate, readMediaSource, readSeconds } from './xmeml-file.ts';

interface Context {
  fileById: Map<string, XmlElement>;
  sequenceById: Map<string, XmlElement>;
  references: ReferenceTracker;
  packageFrameRate: FrameRate;
  timelineRate: FrameRate;
}

/** A file or sequence is defined once. Its other uses are empty elements with the same id. */
function isDefinition(element: XmlElement): boolean {
  return getChildElements(element).length > 0;
}

function indexDefinitions(root: XmlElement, name: string): Map<string, XmlElement> {
  const definitions = findDescendants(root, name).filter(isDefinition);
  return new Map(definitions.map((definition) => [definition.attributes.id, definition]));
}

function resolveDefinition(
  element: XmlElement,
  definitionById: Map<string, XmlElement>,
): XmlElement {
  const { id } = element.attributes;
  if (id === undefined || isDefinition(element)) return element;
  const definition = definitionById.get(id);
  if (!definition) {
    throw new InvalidInputError(
      `A clip refers to ${quoteExcerpt(id)}, which this file doesn't describe. Export it again.`,
    );
  }
  return definition;
}

function readMarkers(parent: XmlElement, frameRate: FrameRate): Annotation[] {
  return findChildren(parent, 'marker').map((marker) => {
    const startSec = readSeconds(marker, 'in', frameRate) ?? 0;
    const label = findText(marker, 'name') ?? findText(marker, 'comment') ?? '';
    return { kind: 'marker', label, startSec, endSec: startSec };
  });
}

/** Reads the keyframes of the Time Remap filter, which holds a clip's speed changes. */
function readTimeMap(clip: XmlElement, frameRate: FrameRate): TimePoint[] {
  const graph = findChildren(clip, 'filter')
    .flatMap((filter) => findChildren(findChild(filter, 'effect'), 'parameter'))
    .find((parameter) => findText(parameter, 'parameterid') === 'graphdict');
  return findChildren(graph, 'keyframe').map((keyframe) => ({
    localSec: readSeconds(keyframe, 'when', frameRate) ?? 0,
    sourceSec: readSeconds(keyframe, 'value', frameRate) ?? 0,
  }));
}

function readSource(clip: XmlElement, context: Context): TimelineItem['source'] {
  const sequence = findChild(clip, 'sequence');
  if (sequence) return readSequence(sequence, context);

  const fileReference = findChild(clip, 'file');
  if (!fileReference) return readTracks(clip, context);

  const file = resolveDefinition(fileReference, context.fileById);
  context.references.countReference(file);
  return readMediaSource(file, clip, context.packageFrameRate) ?? [];
}

/** Reads a timeline's `clipitem` or a bin's `clip`. */
function readClip(clip: XmlElement, startSec: number, context: Context): TimelineItem {
  const frameRate = readFrameRate(clip) ?? context.timelineRate;
  const inSec = readSeconds(clip, 'in', frameRate) ?? 0;
  const outSec =
    readSeconds(clip, 'out', frameRate) ?? readSeconds(clip, 'duration', frameRate) ?? Infinity;
  return {
    span: { startSec, endSec: startSec + outSec - inSec },
    localStartSec: inSec,
    speed: 1,
    timeMap: readTimeMap(clip, frameRate),
    annotations: readMarkers(clip, frameRate),
    source: readSource(clip, { ...context, timelineRate: frameRate }),
  };
}

function readTrack(track: XmlElement, context: Context): TimelineItem[] {
  return getChildElements(track).flatMap((element, index, siblings) => {
    if (element.name !== 'clipitem') return [];
    // A clip that follows a transition has no start of its own.
    const startSec =
      readSeconds(element, 'start', context.timelineRate) ??
      readSeconds(siblings[index - 1], 'start', context.timelineRate);
    return readClip(element, startSec ?? 0, context);
  });
}

function readTracks(parent: XmlElement, context: Context): TimelineItem[] {
  return getChildElements(findChild(parent, 'media'))
    .flatMap((trackGroup) => findChildren(trackGroup, 'track'))
    .flatMap((track) => context.references.readOnce(track, () => readTrack(track, context)));
}

/** Returns one item that plays the whole sequence and carries its markers. */
function readSequence(reference: XmlElement, context: Context): TimelineItem[] {
  const sequence = resolveDefinition(reference, context.sequenceById);
  return context.references.readOnce(sequence, () => {
    const timelineRate = readFrameRate(sequence) ?? context.timelineRate;
    const item = {
      span: { startSec: 0, endSec: Infinity },
      localStartSec: 0,
      speed: 1,
      timeMap: [],
      annotations: readMarkers(sequence, timelineRate),
      source: readTracks(sequence, { ...context, timelineRate }),
    };
    return [item];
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
  const firstTimeline =
    findDescendants(root, 'sequence').find(isDefinition) ?? findDescendants(root, 'clip').at(0);
  const packageFrameRate = readFrameRate(firstTimeline) ?? DEFAULT_FRAME_RATE;
  return readBrowserElement(root, {
    fileById: indexDefinitions(root, 'file'),
    sequenceById: indexDefinitions(root, 'sequence'),
    references: new ReferenceTracker(),
    packageFrameRate,
    timelineRate: packageFrameRate,
  });
}
