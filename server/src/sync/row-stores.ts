import type { CollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import { bookmarkStore, noteStore, rangeStore } from '../annotations/queries.ts';
import { shotChangeStore } from '../media/shot-change-queries.ts';
import { cueStore, styleStore } from '../subtitles/queries.ts';
import { segmentStore } from '../transcripts/queries.ts';
import { translationStore } from '../translations/queries.ts';
import type { RowStore } from './row-store.ts';

export const ROW_STORES: { [Name in CollectionName]: RowStore<RowByCollection[Name]> } = {
  segments: segmentStore,
  cues: cueStore,
  styles: styleStore,
  bookmarks: bookmarkStore,
  notes: noteStore,
  ranges: rangeStore,
  translations: translationStore,
  shotChanges: shotChangeStore,
};
