import type { XmlElement } from '@rgrove/parse-xml';
import type { FrameRate } from '../../../../core/model.ts';
import { findChild, findChildren, getChildElements } from '../xml/query-xml.ts';
import { FcpxmlResources } from './fcpxml-resources.ts';
import { includeSplitEdit, readConformSpeed, readTime, readTimeMap } from './fcpxml-timing.ts';
import { ReferenceTracker } from './nesting.ts';
import type { Annotation, TimelineItem } from './timeline.ts';

interface Context {
  resources: FcpxmlResources;
  references: ReferenceTracker;
  timelineRate: FrameRate;
  /** The enclosing `clip` element, which names the `audio` and `video` elements inside it. */
  enclosingClip: XmlElement | null;
}

/** Elements that hold clips without trimming them. */
const GROUP_NAMES = new Set([
  'library',
  'event',
  'project',
  'sequence',
  'spine',
  'mc-angle',
  'audition',
]);
const CLIP_NAMES = new Set([
  'asset-clip',
  'audio',
  'video',
  'clip',
  'sync-clip',
  'ref-clip',
  'mc-clip',
  'gap',
  'title',
  'live-drawing',
]);
const DEFAULT_FAVORITE_LABEL = 'Favourite';

function isConnected(element: XmlElement): boolean {
  return Number(element.attributes.lane ?? 0) !== 0;
}

function shiftItems(items: TimelineItem[], shiftSec: number): TimelineItem[] {
  return items.map((item) => ({
    ...item,
    span: { startSec: item.span.startSec + shiftSec, endSec: item.span.endSec + shiftSec },
  }));
}

function readAnnotation(element: XmlElement): Annotation | null {
  const { name, value = '' } = element.attributes;
  const startSec = readTime(element, 'start') ?? 0;
  if (element.name === 'marker' || element.name === 'chapter-marker') {
    return { kind: 'marker', label: value, startSec, endSec: startSec };
  }

  // A keyword or rating without a duration applies to the whole clip.
  const endSec = startSec + (readTime(element, 'duration') ?? Infinity);
  if (element.name === 'keyword') return { kind: 'select', label: value, startSec, endSec };
  if (element.name === 'rating' && value === 'favorite') {
    return { kind: 'select', label: name || DEFAULT_FAVORITE_LABEL, startSec, endSec };
  }
  return null;
}

function findActiveAngles(clip: XmlElement, multicam: XmlElement): XmlElement[] {
  const activeAngleIds = new Set(
    findChildren(clip, 'mc-source')
      .filter(({ attributes }) => attributes.srcEnable !== 'none')
      .map(({ attributes }) => attributes.angleID),
  );
  return findChildren(multicam, 'mc-angle').filter(({ attributes }) =>
    activeAngleIds.has(attributes.angleID),
  );
}

function enterContainer(container: XmlElement, context: Context): Context {
  return {
    ...context,
    timelineRate: context.resources.findFrameRate(container) ?? context.timelineRate,
    enclosingClip: container.name === 'clip' ? container : context.enclosingClip,
  };
}

/** Returns what `clip` plays: one source, or one per active angle of a multicam clip. */
function readSources(
  clip: XmlElement,
  resource: XmlElement | undefined,
  context: Context,
): TimelineItem['source'][] {
  if (!resource) {
    const contents = getChildElements(clip).filter((child) => !isConnected(child));
    return [contents.flatMap((child) => readElement(child, enterContainer(clip, context)))];
  }

  context.references.countReference(resource);
  const nestedContext = { ...context, enclosingClip: null };
  const sequence = findChild(resource, 'sequence');
  if (sequence) return [readElement(sequence, nestedContext)];

  const multicam = findChild(resource, 'multicam');
  if (multicam) {
    const angleContext = enterContainer(multicam, nestedContext);
    return findActiveAngles(clip, multicam).map((angle) => readElement(angle, angleContext));
  }

  const namedClip = clip.name === 'asset-clip' ? clip : (context.enclosingClip ?? clip);
  const mediaSource = context.resources.readMediaSource(resource, namedClip);
  return mediaSource ? [mediaSource] : [];
}

/** Returns the items of `clip` and of the clips connected to it, which it does not trim. */
function readClip(clip: XmlElement, context: Context): TimelineItem[] {
  const resource = context.resources.findReferencedResource(clip);
  const offsetSec = readTime(clip, 'offset') ?? 0;
  const durationSec = readTime(clip, 'duration') ?? readTime(resource, 'duration') ?? Infinity;
  const localStartSec = readTime(clip, 'start') ?? readTime(resource, 'start') ?? 0;
  const speed = readConformSpeed(clip, context.timelineRate);
  const children = getChildElements(clip);
  const placement = {
    span: { startSec: offsetSec, endSec: offsetSec + durationSec },
    localStartSec,
    speed,
    timeMap: readTimeMap(clip),
    annotations: children.flatMap((child) => readAnnotation(child) ?? []),
  };

  const ownItems = readSources(clip, resource, context).map((source) =>
    includeSplitEdit({ ...placement, source }, clip),
  );
  const connectedItems = children.filter(isConnected).flatMap((child) => {
    const localOffsetSec = readTime(child, 'offset') ?? 0;
    const containerOffsetSec = offsetSec + (localOffsetSec - localStartSec) / speed;
    return shiftItems(readElement(child, context), containerOffsetSec - localOffsetSec);
  });
  return [...ownItems, ...connectedItems];
}

function readGroup(group: XmlElement, context: Context): TimelineItem[] {
  const children = getChildElements(group);
  // An audition's first child is the pick; the others are alternatives.
  const activeChildren = group.name === 'audition' ? children.slice(0, 1) : children;
  const groupContext = enterContainer(group, context);
  const items = activeChildren.flatMap((child) => readElement(child, groupContext));
  return shiftItems(items, readTime(group, 'offset') ?? 0);
}

function readElement(element: XmlElement, context: Context): TimelineItem[] {
  return context.references.readOnce(element, () => {
    if (CLIP_NAMES.has(element.name)) return readClip(element, context);
    return GROUP_NAMES.has(element.name) ? readGroup(element, context) : [];
  });
}

/** Returns the items of every project and browser clip under an `fcpxml` element. */
export function readFcpxmlTimeline(root: XmlElement): TimelineItem[] {
  const resources = new FcpxmlResources(root);
  return readGroup(root, {
    resources,
    references: new ReferenceTracker(),
    timelineRate: resources.packageFrameRate,
    enclosingClip: null,
  });
}
