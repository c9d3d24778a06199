/** The model that both edit-package readers produce. Times are seconds, as rates can be mixed. */
import type { SourceClipRef } from '../../../../core/source-clip.ts';

export interface TimeSpan {
  startSec: number;
  endSec: number;
}

/** A marker's `endSec` equals its `startSec`. */
export interface Annotation extends TimeSpan {
  kind: 'select' | 'marker';
  label: string;
}

/** A named use of a media file that has sound. */
export interface MediaSource {
  clip: Omit<SourceClipRef, 'ranges'>;
  /** The source time of the file's first frame. */
  originSec: number;
  durationSec: number | null;
}

export interface TimePoint {
  localSec: number;
  sourceSec: number;
}

/**
 * Plays part of a source inside a container. Container time maps linearly to local time, and
 * `timeMap` maps local time to source time.
 */
export interface TimelineItem {
  /** In container time. */
  span: TimeSpan;
  /** The local time at `span.startSec`. */
  localStartSec: number;
  /** Local seconds per container second. */
  speed: number;
  /** Empty unless the item is retimed. */
  timeMap: TimePoint[];
  /** In local time. */
  annotations: Annotation[];
  /** A media file, or the items of a nested timeline. */
  source: MediaSource | TimelineItem[];
}
