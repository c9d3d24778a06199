import type { FrameRange, Timebase } from './model.ts';

/** A clip of an edit package: the ranges that the edit uses, and what an export needs to relink. */
export interface SourceClipRef {
  clipName: string;
  /** The last path segment of `mediaUrl`, percent-decoded and in Unicode form NFC. */
  fileName: string;
  /** The media file's URL on the editor's computer, as the package wrote it. Never fetched. */
  mediaUrl: string;
  /** FCPXML `asset@uid`, by which Final Cut Pro recognises media that it already has. */
  assetUid: string | null;
  /** FCPXML `asset@start`, such as "172800123/48000s". A sound file can start between frames. */
  assetStart: string | null;
  reelName: string | null;
  /** These two describe the editor's file, if the package does. The upload can be a smaller copy. */
  pictureSize?: { width: number; height: number };
  audioChannelCount?: number;
  /** The media file's own rate and start timecode. A sound file takes the package's rate. */
  timebase: Timebase;
  /** Sorted, disjoint and never empty, in frames at `timebase.frameRate`. */
  ranges: FrameRange[];
}
