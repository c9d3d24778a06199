/** Frames per second as an exact fraction, such as 24000/1001. */
export interface FrameRate {
  numerator: number;
  denominator: number;
}

/** Frames count from the first frame of the media. `endFrame` is exclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** Everything needed to label a frame with a timecode. */
export interface Timebase {
  frameRate: FrameRate;
  isDropFrame: boolean;
  /** The start timecode, as a frame count from 00:00:00:00. */
  startTimecodeFrame: number;
}

export interface Word extends FrameRange {
  /** Includes adjacent punctuation and no whitespace. */
  text: string;
  /** In a script without word spaces, true after a space, such as that between Thai sentences. */
  hasSpaceBefore?: boolean;
  /** From 0 to 1. */
  confidence: number;
}

/** One paragraph of one speaker. */
export interface SegmentContent extends FrameRange {
  speaker: string;
  words: Word[];
}

export interface CueContent extends FrameRange {
  /** Lines are separated by U+000A. */
  text: string;
}

export interface SubtitleStyle {
  maxCharsPerLine: number;
  maxLines: number;
  minDurationFrames: number;
}

export const PROJECT_STATUSES = [
  'draft',
  'uploading',
  'queued',
  'transcribing',
  'ready',
  'failed',
] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface Segment extends SegmentContent {
  id: string;
  language: string;
  /** In a translation, the source sentence that was translated. Null in the transcript. */
  sourceText: string | null;
  /** True when the transcript no longer matches `sourceText`. */
  isOutdated: boolean;
}

export interface Cue extends CueContent {
  id: string;
  language: string;
  isTextEdited: boolean;
  isTimingEdited: boolean;
  /** True when the text or cue that this cue was made from has changed since. */
  isOutdated: boolean;
}

/** The result of an editing operation: the rows to create or update, and the rows to delete. */
export interface RowChanges<Row> {
  savedRows: Row[];
  deletedIds: string[];
}

export const NO_CHANGES: RowChanges<never> = { savedRows: [], deletedIds: [] };

/** The subtitle style of the language whose code is `id`. */
export interface LanguageStyle extends SubtitleStyle {
  id: string;
}

/** The server sets these fields when the annotation is created. */
export interface Authorship {
  userId: string;
  authorName: string;
  createdAt: string;
}

export interface Bookmark extends Authorship {
  id: string;
  frame: number;
  label: string;
}

export interface Note extends FrameRange, Authorship {
  id: string;
  body: string;
}

/** A labelled range of words, which the interface calls a select. */
export interface TranscriptRange extends FrameRange, Authorship {
  id: string;
  label: string;
  /** Sort key in the edit list. Fractional, so that reordering changes one row. */
  position: number;
}

export const TRANSLATION_STATUSES = ['queued', 'translating', 'ready', 'failed'] as const;

export interface Translation {
  id: string;
  language: string;
  status: (typeof TRANSLATION_STATUSES)[number];
  /** Of the first translation or the refresh, from 0 to 1. */
  progress: number;
  /** With status "ready", the reason why the last refresh failed. */
  failureReason: string | null;
  /** The status stays "ready" during a refresh. */
  isRefreshing: boolean;
  /** Identifies the sentences and cues added to the source that have no translated row yet. */
  untranslatedFingerprints: string[];
}

export interface ShotChanges {
  id: string;
  /** The first frame of each shot but the first, in ascending order. */
  frames: number[];
}
