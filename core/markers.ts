import type { Bookmark, FrameRange, Note } from './model.ts';
import { sortByStartFrame } from './transcript/word-timing.ts';

export interface Marker extends FrameRange {
  /** A colour that Premiere, Resolve and Media Composer all have. */
  color: 'Blue' | 'Yellow' | 'Green';
  name: string;
  comment: string;
  authorName: string;
}

export const DEFAULT_SELECT_NAME = 'Select';
const DEFAULT_BOOKMARK_NAME = 'Bookmark';
const TEXT_SEPARATOR = ' / ';

export function formatNoteName(authorName: string): string {
  return `Note by ${authorName}`;
}

export function createBookmarkMarker(
  bookmark: Pick<Bookmark, 'frame' | 'label' | 'authorName'>,
): Marker {
  const { frame, label, authorName } = bookmark;
  const name = label || DEFAULT_BOOKMARK_NAME;
  return { startFrame: frame, endFrame: frame + 1, color: 'Blue', name, comment: '', authorName };
}

export function createNoteMarker(note: FrameRange & Pick<Note, 'body' | 'authorName'>): Marker {
  const { startFrame, endFrame, body, authorName } = note;
  const name = formatNoteName(authorName);
  return { startFrame, endFrame, color: 'Yellow', name, comment: body, authorName };
}

function joinTexts(texts: string[]): string {
  return [...new Set(texts)].filter((text) => text !== '').join(TEXT_SEPARATOR);
}

function mergeMarkers(markers: Marker[]): Marker {
  const { startFrame, color } = markers[0];
  return {
    startFrame,
    endFrame: Math.max(startFrame + 1, ...markers.map(({ endFrame }) => endFrame)),
    color,
    name: joinTexts(markers.map(({ name }) => name)),
    comment: joinTexts(markers.map(({ comment }) => comment)),
    authorName: joinTexts(markers.map(({ authorName }) => authorName)),
  };
}

/** Returns one marker for each `startFrame`, in time order. Editors keep only one per frame. */
export function mergeMarkersByFrame(markers: readonly Marker[]): Marker[] {
  const markersByFrame = new Map<number, Marker[]>();
  for (const marker of markers) {
    markersByFrame.set(marker.startFrame, [
      ...(markersByFrame.get(marker.startFrame) ?? []),
      marker,
    ]);
  }
  return sortByStartFrame([...markersByFrame.values()].map(mergeMarkers));
}
