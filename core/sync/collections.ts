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

/** Revisions are edit ids, so an offline client knows the revisions that its edits produce. */
export interface RowVersion {
  /** The last edit of the row. */
  revision: string;
  /** The last edit that created, split or merged the row. */
  structureRevision: string;
}

export type SyncedRow<Name extends CollectionName> = RowByCollection[Name] & RowVersion;

export type ProjectRows = { [Name in CollectionName]: readonly SyncedRow<Name>[] };
