import type { FrameRange, FrameRate, SegmentContent } from '../../../../core/model.ts';
import type { MediaInfo } from '../../ffmpeg/probe.ts';

/** The result of one chunk of speech. `data` is JSON that only the recogniser interprets. */
export interface Checkpoint {
  index: number;
  data: unknown;
}

export interface RecognitionRequest {
  mediaPath: string;
  media: MediaInfo;
  /** One of the recogniser's `languages`. */
  language: string;
  frameRate: FrameRate;
  /** Only their union is transcribed. Result frames still count from the media's first frame. */
  ranges?: readonly FrameRange[];
  /** Detected when absent. */
  speakerCount?: number;
  /** Names and terms in their correct spelling. */
  terms?: readonly string[];
  signal?: AbortSignal;
  /** The checkpoints of an earlier attempt at the same request, which is then continued. */
  checkpoints?: readonly Checkpoint[];
  /** Called in ascending `index` order. A checkpoint replaces a saved one with the same `index`. */
  onCheckpoint?: (checkpoint: Checkpoint) => Promise<void>;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface SpeechRecognizer {
  /** Codes from the language table. */
  readonly languages: readonly string[];
  /** Returns the paragraphs in time order, or an empty array if the media has no speech. */
  recognize(request: RecognitionRequest): Promise<SegmentContent[]>;
  close(): Promise<void>;
}
