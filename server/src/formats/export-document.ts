import type { ExportOptions } from '../../../core/export-formats.ts';
import type { CueContent, FrameRange, SegmentContent, Timebase } from '../../../core/model.ts';
import type { SourceClipRef } from '../../../core/source-clip.ts';

/** Facts measured from the uploaded file. */
export interface ExportMedia {
  fileName: string;
  durationSec: number;
  /** The start timecode embedded in the file, or 0. The owner's changes do not affect it. */
  startTimecodeFrame: number;
  pictureSize: { width: number; height: number } | null;
  /** Summed over all audio streams. */
  audioChannelCount: number;
  audioSampleRate: number;
}

export interface ExportNote extends FrameRange {
  body: string;
  authorName: string;
}

/** One language of a project: everything that any writer needs. */
export interface ExportDocument {
  title: string;
  language: string;
  /** The project's timebase, with the start timecode that its users see. */
  timebase: Timebase;
  media: ExportMedia;
  sourceClipRef: SourceClipRef | null;
  /** Sorted by `startFrame`. */
  segments: SegmentContent[];
  cues: CueContent[];
  /** In the user's order. */
  selects: (FrameRange & { label: string })[];
  bookmarks: { frame: number; label: string; authorName: string }[];
  notes: ExportNote[];
  options: ExportOptions;
}

/** The part of an ExportDocument that a subtitle file needs. */
export interface SubtitleDocument extends Pick<
  ExportDocument,
  'title' | 'language' | 'timebase' | 'cues'
> {
  options: Pick<ExportOptions, 'addStartTimecode'>;
}
