import type { RowChanges } from '../../../core/model.ts';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type SyncedRow,
} from '../../../core/sync/collections.ts';
import type { ChangePage, Project } from '../api/schema.ts';
import { EMPTY_ROWS, type Replica } from './projectContent.ts';
import { applyRowChanges, type SortableRow } from './sortedRows.ts';

/** Assigning a page's rows to this type checks the generated API types against core's. */
type ChangedRows = { [Name in CollectionName]?: RowChanges<SyncedRow<Name>> };

export function applyChangePage(
  replica: Replica | null,
  page: ChangePage,
  project: Project,
): Replica {
  const rows = replica?.rows ?? EMPTY_ROWS;
  const changedRows: ChangedRows = page.rows;
  const changedEntries = COLLECTION_NAMES.flatMap((collection) => {
    const changes = changedRows[collection];
    return changes ? [[collection, applyRowChanges<SortableRow>(rows[collection], changes)]] : [];
  });
  return {
    project,
    rows: { ...rows, ...Object.fromEntries(changedEntries) },
    sequence: page.sequence,
    isComplete: replica?.isComplete || !page.hasMore,
  };
}
