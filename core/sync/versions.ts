/** The app and the server both run these rules, so an offline client predicts its rows' versions. */

/** Each revision is the id of the last edit that changed that aspect of the row. */
export interface RowVersion {
  textRevision: string;
  /** Changes with the other fields, such as the speaker or the times. */
  detailsRevision: string;
  /** Changes when the row is created, split or merged. */
  structureRevision: string;
}

/** An automatic edit is not a user's: the server makes it, or derives it from another edit. */
export type EditKind = 'update' | 'restructuring' | 'automatic';

export const VERSION_KEYS = ['textRevision', 'detailsRevision', 'structureRevision'] as const;
const TEXT_FIELD_NAMES = ['words', 'text', 'body', 'label'];

/** Returns the version alone, without the other fields of a row. */
export function getVersion({
  textRevision,
  detailsRevision,
  structureRevision,
}: RowVersion): RowVersion {
  return { textRevision, detailsRevision, structureRevision };
}

/** A change of text includes the flags and times that change with it. Null `fields` delete a row. */
export function getChangedAspect(fields: object | null): 'text' | 'details' {
  return !fields || TEXT_FIELD_NAMES.some((name) => name in fields) ? 'text' : 'details';
}

/** Returns a row's version after `edit` has set `fields`. `previous` is undefined for a new row. */
export function getNextVersion(
  previous: RowVersion | undefined,
  fields: object | null,
  { id, kind }: { id: string; kind: EditKind },
): RowVersion {
  if (!previous) return { textRevision: id, detailsRevision: id, structureRevision: id };
  const version = getVersion(previous);
  if (kind === 'restructuring') version.structureRevision = id;
  if (getChangedAspect(fields) === 'text') version.textRevision = id;
  // Flags and times that the server maintains must not make users' pending edits conflict.
  else if (kind !== 'automatic') version.detailsRevision = id;
  return version;
}
