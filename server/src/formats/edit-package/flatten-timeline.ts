import { assertNestingDepth, createExpansionError } from './nesting.ts';
import type { Annotation, MediaSource, TimelineItem, TimePoint, TimeSpan } from './timeline.ts';

/** The part of a timeline or file that the edit plays, and the annotations that apply to it. */
interface Excerpt {
  span: TimeSpan;
  annotations: Annotation[];
}

export interface Cut extends Excerpt {
  source: MediaSource;
}

interface Traversal {
  cuts: Cut[];
  comparisonCount: number;
  expansionCount: number;
}

// References can multiply a small file exponentially. These bound the time and the memory.
const MAX_COMPARISON_COUNT = 30_000_000;
const MAX_EXPANSION_COUNT = 500_000;

/** Shorter than an audio sample, and longer than floating-point error. */
const TIME_EPSILON_SEC = 1e-7;

function intersectSpans(first: TimeSpan, second: TimeSpan): TimeSpan {
  return {
    startSec: Math.max(first.startSec, second.startSec),
    endSec: Math.min(first.endSec, second.endSec),
  };
}

/** Also true for a zero-length `candidate` that lies in `span`. */
function intersectsSpan(candidate: TimeSpan, span: TimeSpan): boolean {
  if (candidate.startSec > span.endSec - TIME_EPSILON_SEC) return false;
  return (
    candidate.startSec > span.startSec - TIME_EPSILON_SEC ||
    candidate.endSec > span.startSec + TIME_EPSILON_SEC
  );
}

/** Interpolates linearly between the points of `timeMap`, and holds its first and last values. */
function interpolateSourceTime(localSec: number, timeMap: TimePoint[]): number {
  const nextIndex = timeMap.findIndex((point) => point.localSec > localSec);
  if (nextIndex === 0) return timeMap[0].sourceSec;
  if (nextIndex === -1) return timeMap[timeMap.length - 1].sourceSec;

  const previous = timeMap[nextIndex - 1];
  const next = timeMap[nextIndex];
  const fraction = (localSec - previous.localSec) / (next.localSec - previous.localSec);
  return previous.sourceSec + fraction * (next.sourceSec - previous.sourceSec);
}

/** Returns the source time that `span` of local time reaches, also when it plays in reverse. */
function toSourceSpan(span: TimeSpan, timeMap: TimePoint[]): TimeSpan {
  if (timeMap.length === 0) return span;
  const sourceTimes = [
    interpolateSourceTime(span.startSec, timeMap),
    interpolateSourceTime(span.endSec, timeMap),
    ...timeMap
      .filter(({ localSec }) => span.startSec < localSec && localSec < span.endSec)
      .map(({ sourceSec }) => sourceSec),
  ].sort((first, second) => first - second);
  return { startSec: sourceTimes[0], endSec: sourceTimes[sourceTimes.length - 1] };
}

/** Trims `containerSpan` to `item` and converts it to the item's local time. */
function toLocalSpan(containerSpan: TimeSpan, item: TimelineItem): TimeSpan {
  const { startSec, endSec } = intersectSpans(containerSpan, item.span);
  return {
    startSec: item.localStartSec + (startSec - item.span.startSec) * item.speed,
    endSec: item.localStartSec + (endSec - item.span.startSec) * item.speed,
  };
}

function toSourceExcerpt(container: Excerpt, item: TimelineItem): Excerpt {
  const inheritedAnnotations = container.annotations
    .filter((annotation) => intersectsSpan(annotation, item.span))
    .map((annotation) => ({ ...annotation, ...toLocalSpan(annotation, item) }));
  return {
    span: toSourceSpan(toLocalSpan(container.span, item), item.timeMap),
    annotations: [...inheritedAnnotations, ...item.annotations].map((annotation) => ({
      ...annotation,
      ...toSourceSpan(annotation, item.timeMap),
    })),
  };
}

function assertWithinLimits({ comparisonCount, expansionCount }: Traversal): void {
  if (comparisonCount > MAX_COMPARISON_COUNT || expansionCount > MAX_EXPANSION_COUNT) {
    throw createExpansionError();
  }
}

function visitItems(
  items: TimelineItem[],
  container: Excerpt,
  depth: number,
  traversal: Traversal,
): void {
  assertNestingDepth(depth);
  traversal.comparisonCount += items.length;
  assertWithinLimits(traversal);

  for (const item of items.filter(({ span }) => intersectsSpan(container.span, span))) {
    const spanCount = 1 + container.annotations.length + item.annotations.length;
    traversal.comparisonCount += spanCount * (1 + item.timeMap.length);
    assertWithinLimits(traversal);

    const excerpt = toSourceExcerpt(container, item);
    traversal.expansionCount += 1 + excerpt.annotations.length;
    if (Array.isArray(item.source)) visitItems(item.source, excerpt, depth + 1, traversal);
    else traversal.cuts.push({ source: item.source, ...excerpt });
  }
}

/** Returns every part of a media file that `items` play, through any nesting, in source time. */
export function flattenTimeline(items: TimelineItem[]): Cut[] {
  const traversal: Traversal = { cuts: [], comparisonCount: 0, expansionCount: 0 };
  const unboundedSpan = { startSec: -Infinity, endSec: Infinity };
  visitItems(items, { span: unboundedSpan, annotations: [] }, 1, traversal);
  return traversal.cuts;
}
