import {
  createBookmarkMarker,
  createNoteMarker,
  mergeMarkersByFrame,
  type Marker,
} from '../../../../core/markers.ts';
import type { ExportDocument } from '../export-document.ts';
import { toSingleLine } from '../text.ts';
import { listParagraphs, type TranscriptParagraph } from './paragraphs.ts';

function createParagraphMarker(paragraph: TranscriptParagraph): Marker {
  const { startFrame, endFrame, speaker, text } = paragraph;
  return {
    startFrame,
    endFrame,
    color: 'Green',
    name: speaker,
    comment: text,
    authorName: speaker,
  };
}

function removeLineBreaks(marker: Marker): Marker {
  return {
    ...marker,
    name: toSingleLine(marker.name),
    comment: toSingleLine(marker.comment),
    authorName: toSingleLine(marker.authorName),
  };
}

/** Returns bookmarks, notes and, optionally, paragraphs in time order, with single-line text. */
export function listMarkers(document: ExportDocument): Marker[] {
  const paragraphs = document.options.includeParagraphMarkers ? listParagraphs(document) : [];
  const markers = [
    ...document.bookmarks.map(createBookmarkMarker),
    ...document.notes.map(createNoteMarker),
    ...paragraphs.map(createParagraphMarker),
  ];
  return mergeMarkersByFrame(markers.map(removeLineBreaks));
}
