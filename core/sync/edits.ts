import type { RowChanges, Word } from '../model.ts';
import { getSpan } from '../transcript/word-timing.ts';
import type { EditableCollectionName, RowByCollection } from './collections.ts';
import { getVersion, VERSION_KEYS, type EditKind, type RowVersion } from './versions.ts';

export interface RowChange<Row> {
  id: string;
  /** The version that the user changed, or null to create the row. */
  base: RowVersion | null;
  /** The fields that differ from that version, or null to delete the row. */
  fields: Partial<Row> | null;
}

/** One atomic operation on the rows of one collection. */
export interface Edit<Name extends EditableCollectionName = EditableCollectionName> {
  id: string;
  /** ISO 8601, on the server's clock. */
  savedAt: string;
  changes: RowChange<RowByCollection[Name]>[];
}

/** The rows that an edit touched, before and after it. */
export interface EditedRows<Row> {
  previousRows: readonly Row[];
  nextRows: readonly Row[];
}

const METADATA_KEYS = new Set(['id', ...VERSION_KEYS]);

/** A user's edit restructures if it may move words between rows, as a split or merge does. */
export function getEditKind(changes: readonly RowChange<unknown>[]): EditKind {
  const isRestructuring = changes.some(({ base, fields }) => {
    if (base === null || fields === null) return true;
    const movesParagraphEdge =
      'words' in fields && ('startFrame' in fields || 'endFrame' in fields);
    return movesParagraphEdge && changes.length > 1;
  });
  return isRestructuring ? 'restructuring' : 'update';
}

function isEqualJson(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  const firstEntries = Object.entries(first);
  return (
    firstEntries.length === Object.keys(second).length &&
    firstEntries.every(([key, value]) => isEqualJson(value, Reflect.get(second, key)))
  );
}

/** Returns the content fields of `nextRow` that differ from `previousRow`. */
export function getChangedFields<Row extends object>(
  previousRow: Row | undefined,
  nextRow: Row,
): Partial<Row> {
  const changedEntries = Object.entries(nextRow).filter(
    ([key, value]) =>
      !METADATA_KEYS.has(key) && !isEqualJson(previousRow?.[key as keyof Row], value),
  );
  return Object.fromEntries(changedEntries) as Partial<Row>;
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Expresses `rowChanges` relative to `baseRows`, leaving out rows that do not change. */
export function diffRows<Row extends { id: string }>(
  baseRows: ReadonlyMap<string, Row & RowVersion>,
  { savedRows, deletedIds }: RowChanges<Row>,
): RowChange<Row>[] {
  const getBase = (id: string): RowVersion | null => {
    const row = baseRows.get(id);
    return row ? getVersion(row) : null;
  };
  const saves = savedRows
    .map((row) => ({
      id: row.id,
      base: getBase(row.id),
      fields: getChangedFields<Row>(baseRows.get(row.id), row),
    }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  const deletions = deletedIds
    .filter((id) => baseRows.has(id))
    .map((id) => ({ id, base: getBase(id), fields: null }));
  return [...saves, ...deletions];
}

/** New words also set the paragraph's range, which a concurrent correction may have moved. */
function patchRow<Row>(row: Row | undefined, { id, fields }: RowChange<Row>): Row {
  const span = fields && 'words' in fields && getSpan(fields.words as Word[]);
  return { ...row, ...span, ...fields, id } as Row;
}

/** The inverse of `diffRows`. Leaves out an update of a row that `currentRows` lacks. */
export function patchRows<Row extends { id: string }>(
  currentRows: ReadonlyMap<string, Row>,
  changes: readonly RowChange<Row>[],
): RowChanges<Row> {
  return {
    savedRows: changes
      .filter(({ id, base, fields }) => fields !== null && (base === null || currentRows.has(id)))
      .map((change) => patchRow(currentRows.get(change.id), change)),
    deletedIds: changes.filter(({ fields }) => fields === null).map(({ id }) => id),
  };
}
