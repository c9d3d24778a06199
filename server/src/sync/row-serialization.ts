import { LRUCache } from 'lru-cache';
import { COLLECTION_NAMES, type CollectionName } from '../../../core/sync/collections.ts';
import { indexById } from '../../../core/sync/edits.ts';
import { getVersion } from '../../../core/sync/versions.ts';
import type { Transaction } from '../database/database.ts';
import {
  serializeArray,
  serializeObject,
  serializeValue,
  type SerializedJson,
} from '../http/serialized-json.ts';
import type { ChangedRow } from './queries.ts';
import { ROW_STORES } from './row-stores.ts';

const MAX_CACHE_SIZE_BYTES = 16_000_000;

/**
 * Every member of a project polls for the same changed rows, so each version of a row is read and
 * serialised once. Entries never become stale, because every write changes the row's key.
 */
const rowJsonCache = new LRUCache<string, SerializedJson>({
  maxSize: MAX_CACHE_SIZE_BYTES,
  sizeCalculation: ({ chunks }, key) =>
    chunks.reduce((size, chunk) => size + chunk.length, key.length),
});

/** A database that is restored from a backup assigns its sequence numbers again. */
function getCacheKey(
  projectId: string,
  { sequence, textRevision, detailsRevision }: ChangedRow,
): string {
  return `${projectId}/${sequence}/${textRevision}/${detailsRevision}`;
}

/** Returns the JSON of each existing row of `changes`, with its version, by row id. */
async function loadRowJson(
  snapshot: Transaction,
  projectId: string,
  collection: CollectionName,
  changes: readonly ChangedRow[],
): Promise<Map<string, SerializedJson>> {
  const jsonById = new Map<string, SerializedJson>();
  for (const change of changes) {
    const json = rowJsonCache.get(getCacheKey(projectId, change));
    if (json) jsonById.set(change.id, json);
  }

  const uncachedIds = changes.map(({ id }) => id).filter((id) => !jsonById.has(id));
  if (uncachedIds.length === 0) return jsonById;
  const rowById = indexById<{ id: string }>(
    await ROW_STORES[collection].findRows(snapshot, projectId, uncachedIds),
  );
  for (const change of changes) {
    const row = rowById.get(change.id);
    if (!row) continue;
    const json = serializeValue(Object.assign(row, getVersion(change)));
    rowJsonCache.set(getCacheKey(projectId, change), json);
    jsonById.set(change.id, json);
  }
  return jsonById;
}

/** Returns the `rows` field of a change page. */
export async function serializeChangedRows(
  snapshot: Transaction,
  projectId: string,
  changedRows: readonly ChangedRow[],
): Promise<SerializedJson> {
  const fields: Partial<Record<CollectionName, SerializedJson>> = {};
  for (const collection of COLLECTION_NAMES) {
    const changes = changedRows.filter((change) => change.collection === collection);
    if (changes.length === 0) continue;
    const jsonById = await loadRowJson(snapshot, projectId, collection, changes);
    fields[collection] = serializeObject({
      savedRows: serializeArray(changes.flatMap(({ id }) => jsonById.get(id) ?? [])),
      deletedIds: changes.map(({ id }) => id).filter((id) => !jsonById.has(id)),
    });
  }
  return serializeObject(fields);
}
