import { findLastStartedIndex } from '../../../../core/frames.ts';
import type { FrameRange } from '../../../../core/model.ts';
import { sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import type { ExportDocument, ExportNote } from '../export-document.ts';
import { toSingleLine } from '../text.ts';

export interface TranscriptParagraph extends FrameRange {
  speaker: string;
  text: string;
}

export interface AnnotatedParagraph extends TranscriptParagraph {
  notes: ExportNote[];
}

export function listParagraphs({ segments, language }: ExportDocument): TranscriptParagraph[] {
  return segments.map(({ startFrame, endFrame, speaker, words }) => ({
    startFrame,
    endFrame,
    speaker: toSingleLine(speaker),
    text: toSingleLine(joinWords(words, language)),
  }));
}

/** Attaches each note to the paragraph in which it starts, if `includeNotes` is set. */
export function listAnnotatedParagraphs(document: ExportDocument): AnnotatedParagraph[] {
  const paragraphs = listParagraphs(document).map((paragraph): AnnotatedParagraph => ({
    ...paragraph,
    notes: [],
  }));
  const notes = document.options.includeNotes ? document.notes : [];
  for (const note of sortByStartFrame(notes)) {
    const paragraphIndex = Math.max(0, findLastStartedIndex(paragraphs, note.startFrame));
    paragraphs.at(paragraphIndex)?.notes.push(note);
  }
  return paragraphs;
}
