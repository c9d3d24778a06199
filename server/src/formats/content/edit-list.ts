import { hasOverlap } from '../../../../core/frames.ts';
import type { FrameRange, Timebase } from '../../../../core/model.ts';
import { parseTimecode } from '../../../../core/timecode.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import type { ExportDocument } from '../export-document.ts';
import { toSingleLine } from '../text.ts';
import { listParagraphs } from './paragraphs.ts';
import { trimToMedia, type SourceMedia } from './source-media.ts';

interface LabeledRange extends FrameRange {
  label: string;
  /** The words spoken in the range. */
  text: string;
}

export interface EditEvent extends LabeledRange {
  clipName: string;
  /** The event's frames in the timeline. */
  record: FrameRange;
}

export interface EditList {
  events: EditEvent[];
  frameCount: number;
  timebase: Timebase;
}

const RECORD_START_TIMECODE = '01:00:00:00';

function getSpokenText(range: FrameRange, { segments, language }: ExportDocument): string {
  const words = segments
    .filter((segment) => hasOverlap(segment, range))
    .flatMap((segment) => segment.words.filter((word) => hasOverlap(word, range)));
  return toSingleLine(joinWords(words, language));
}

function listLabeledRanges(document: ExportDocument): LabeledRange[] {
  if (document.selects.length === 0) {
    return listParagraphs(document).map((paragraph) => ({
      ...paragraph,
      label: paragraph.speaker,
    }));
  }
  return document.selects.map((select) => ({
    ...select,
    label: toSingleLine(select.label),
    text: getSpokenText(select, document),
  }));
}

/** Lays the selects, or the paragraphs when there are none, end to end on a timeline. */
export function buildEditList(document: ExportDocument, source: SourceMedia): EditList {
  const events: EditEvent[] = [];
  let frameCount = 0;
  for (const range of trimToMedia(listLabeledRanges(document), source)) {
    const record = {
      startFrame: frameCount,
      endFrame: frameCount + getDurationFrames(range),
    };
    const clipName = range.label ? `${source.clipName} - ${range.label}` : source.clipName;
    events.push({ ...range, clipName, record });
    frameCount = record.endFrame;
  }
  const startTimecodeFrame = parseTimecode(RECORD_START_TIMECODE, document.timebase) ?? 0;
  return { events, frameCount, timebase: { ...document.timebase, startTimecodeFrame } };
}

/** Returns a timeline of the uncut media, whose timecodes equal the transcript's. */
export function buildFullLengthList(document: ExportDocument, source: SourceMedia): EditList {
  const range = { startFrame: 0, endFrame: source.frameCount };
  return {
    events: [{ ...range, label: '', text: '', clipName: source.clipName, record: range }],
    frameCount: source.frameCount,
    timebase: document.timebase,
  };
}
