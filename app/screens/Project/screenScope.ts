/** The Project screen's state. It lives outside the list, whose cells are recycled. */
import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { FrameRange } from '../../../core/model.ts';
import type { SyncedRow } from '../../../core/sync/collections.ts';
import type { SearchMatch } from '../../../core/transcript/search.ts';
import { useRequiredContext } from '../../hooks/useRequiredContext.ts';
import type { Playback } from '../../stores/Playback.ts';
import type { Annotation, AnnotationCollection } from './annotations/annotationRows.ts';

export interface WordReference {
  segment: SyncedRow<'segments'>;
  wordIndex: number;
}

/** The long-pressed word, and the position of the press in the window. */
export interface WordMenuTarget extends WordReference {
  x: number;
  y: number;
}

export interface ParagraphDraft {
  /** The paragraph as it was when the user began typing. */
  baseRow: SyncedRow<'segments'>;
  text: string;
  /** The characters to select when the input appears. Absent once the user types or moves the cursor. */
  initialSelection?: { start: number; end: number };
  errorMessage?: string;
  isSaving: boolean;
}

export type DialogRequest =
  | { kind: 'addAnnotation'; collection: AnnotationCollection; range: FrameRange }
  | { kind: 'editAnnotation' | 'deleteAnnotation'; annotation: Annotation }
  | { kind: 'renameSpeaker' | 'mergeSpeaker'; speaker: string }
  | { kind: 'reassignParagraph'; segmentId: string }
  | { kind: 'reassignRange'; range: FrameRange }
  | { kind: 'addParagraph' | 'goToTimecode'; frame: number };

export interface ScreenState {
  /** The word under the latest touch, for the tap or long press that may follow. */
  touchedWord: WordReference | null;
  wordMenu: WordMenuTarget | null;
  /** `range` spans from `anchor`, the long-pressed word, to the word that was tapped last. */
  selection: { anchor: FrameRange; range: FrameRange } | null;
  draft: ParagraphDraft | null;
  /** Null while the find bar is closed. */
  search: {
    matchesBySegmentId: ReadonlyMap<string, SearchMatch[]>;
    currentMatch?: SearchMatch;
  } | null;
  dialog: DialogRequest | null;
}

export type ScreenStore = StoreApi<ScreenState>;

interface ScreenScope {
  store: ScreenStore;
  playback: Playback;
}

export const ScreenScopeContext = createContext<ScreenScope | null>(null);

export function createScreenStore(): ScreenStore {
  return createStore<ScreenState>(() => ({
    touchedWord: null,
    wordMenu: null,
    selection: null,
    draft: null,
    search: null,
    dialog: null,
  }));
}

export function useScreenScope(): ScreenScope {
  return useRequiredContext(ScreenScopeContext, 'ProjectScreen');
}

export function useScreenState<Value>(selector: (state: ScreenState) => Value): Value {
  return useStore(useScreenScope().store, selector);
}

export function hasDraft({ draft }: ScreenState): boolean {
  return draft !== null;
}

export function isTyping({ draft, search }: ScreenState): boolean {
  return draft !== null || search !== null;
}
