/** Prepares cues for writing. A user can export cues that break the cue rules. */
import { convertFrameToMilliseconds } from '../../../../core/frames.ts';
import type { CueContent, FrameRange } from '../../../../core/model.ts';
import { sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import type { SubtitleDocument } from '../export-document.ts';
import { toPrintableLines } from '../text.ts';

export interface PrintableCue extends FrameRange {
  lines: string[];
}

/** Returns the cues in time order, each at least one frame long. */
export function listPrintableCues(cues: readonly CueContent[]): PrintableCue[] {
  return sortByStartFrame(cues).map(({ startFrame, endFrame, text }) => ({
    startFrame,
    endFrame: Math.max(endFrame, startFrame + 1),
    lines: toPrintableLines(text),
  }));
}

/**
 * For editors that reject empty or overlapping cues: ends a cue where the next one starts, and
 * joins cues that start on the same frame, so that no text is lost.
 */
export function listSequentialCues(cues: readonly CueContent[]): PrintableCue[] {
  const sequentialCues: PrintableCue[] = [];
  for (const cue of listPrintableCues(cues).filter(({ lines }) => lines.length > 0)) {
    const previous = sequentialCues.at(-1);
    if (previous?.startFrame === cue.startFrame) {
      previous.lines.push(...cue.lines);
      previous.endFrame = Math.max(previous.endFrame, cue.endFrame);
    } else {
      if (previous) previous.endFrame = Math.min(previous.endFrame, cue.startFrame);
      sequentialCues.push(cue);
    }
  }
  return sequentialCues;
}

/** Returns HH:MM:SS.mmm. Hours do not wrap at 24. */
export function formatClockTime(milliseconds: number): string {
  const totalSeconds = Math.floor(milliseconds / 1000);
  const fields = [
    Math.floor(totalSeconds / 3600),
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ];
  const fraction = String(milliseconds % 1000).padStart(3, '0');
  return `${fields.map((field) => String(field).padStart(2, '0')).join(':')}.${fraction}`;
}

export function formatCueTime(frame: number, { timebase, options }: SubtitleDocument): string {
  const offsetFrames = options.addStartTimecode ? timebase.startTimecodeFrame : 0;
  return formatClockTime(convertFrameToMilliseconds(frame + offsetFrames, timebase.frameRate));
}
