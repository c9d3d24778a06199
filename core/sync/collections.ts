import type {
  Bookmark,
  Cue,
  LanguageStyle,
  Note,
  Segment,
  ShotChanges,
  TranscriptRange,
  Translation,
} from '../model.ts';
import type { RowVersion } from './versions.ts';

/** The row type of each collection that clients replicate. */
export interface RowByCollection {
  segments: Segment;
  cues: Cue;
  styles: LanguageStyle;
  bookmarks: Bookmark;
  notes: Note;
  ranges: TranscriptRange;
  translations: Translation;
  shotChanges: ShotChanges;
}
export type CollectionName = keyof RowByCollection;

export const EDITABLE_COLLECTION_NAMES = [
  'segments',
  'cues',
  'styles',
  'bookmarks',
  'notes',
  'ranges',
] as const;
export type EditableCollectionName = (typeof EDITABLE_COLLECTION_NAMES)[number];

export const COLLECTION_NAMES: readonly CollectionName[] = [
  ...EDITABLE_COLLECTION_NAMES,
  'translations',
  'shotChanges',
];

export type SyncedRow<Name extends CollectionName> = RowByCollection[Name] & RowVersion;

export type ProjectRows = { [Name in CollectionName]: readonly SyncedRow<Name>[] };
