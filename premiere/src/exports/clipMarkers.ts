import {
  createBookmarkMarker,
  createNoteMarker,
  DEFAULT_SELECT_NAME,
  mergeMarkersByFrame,
  type Marker,
} from '../../../core/markers.ts';
import type { Bookmark, Note, TranscriptRange } from '../../../core/model.ts';
import { convertToClipFrame, type ClipTiming } from '../clips/clipTiming.ts';

interface Annotations {
  bookmarks: readonly Bookmark[];
  notes: readonly Note[];
  ranges: readonly TranscriptRange[];
}

function createSelectMarker({ startFrame, endFrame, label, authorName }: TranscriptRange): Marker {
  const name = label || DEFAULT_SELECT_NAME;
  return { startFrame, endFrame, color: 'Green', name, comment: '', authorName };
}

/** Returns the annotations as markers in the clip's frames, in time order. */
export function listClipMarkers(
  { bookmarks, notes, ranges }: Annotations,
  timing: ClipTiming,
): Marker[] {
  const markers = [
    ...bookmarks.map(createBookmarkMarker),
    ...notes.map(createNoteMarker),
    ...ranges.map(createSelectMarker),
  ];
  return mergeMarkersByFrame(
    markers.map((marker) => ({
      ...marker,
      startFrame: convertToClipFrame(marker.startFrame, timing),
      endFrame: convertToClipFrame(marker.endFrame, timing),
    })),
  );
}
