import type { Cue, Segment } from '../../../core/model.ts';
import type {
  EditableCollectionName,
  RowByCollection,
  SyncedRow,
} from '../../../core/sync/collections.ts';
import { deriveCueChanges } from '../../../core/sync/derived-cues.ts';
import { indexById, isRestructuring, patchRows } from '../../../core/sync/edits.ts';
import type { PendingEdit } from './EditQueue.ts';
import { getCueContext, type ProjectContent } from './projectContent.ts';
import { applyRowChanges, findRowsById } from './sortedRows.ts';

function findEditedRows<Name extends EditableCollectionName>(
  { rows }: ProjectContent,
  collection: Name,
  edit: PendingEdit,
): SyncedRow<Name>[] {
  return findRowsById<SyncedRow<Name>>(
    rows[collection],
    edit.changes.map((change) => change.id),
  );
}

function applyChanges<Name extends EditableCollectionName>(
  content: ProjectContent,
  edit: PendingEdit<Name>,
): ProjectContent {
  const { id: revision, collection, changes } = edit;
  const currentRows = indexById(findEditedRows(content, collection, edit));
  const { savedRows, deletedIds } = patchRows<RowByCollection[Name]>(currentRows, changes);
  const version = isRestructuring(changes)
    ? { revision, structureRevision: revision }
    : { revision };
  const rows = applyRowChanges<SyncedRow<Name>>(content.rows[collection], {
    savedRows: savedRows.map((row) => ({ ...row, ...version }) as SyncedRow<Name>),
    deletedIds,
  });
  return { ...content, rows: { ...content.rows, [collection]: rows } };
}

function applyDerivedCues(
  content: ProjectContent,
  editId: string,
  transition: { previousRows: Segment[]; nextRows: Segment[] },
): ProjectContent {
  const language = (transition.previousRows.at(0) ?? transition.nextRows.at(0))?.language;
  if (language === undefined) return content;

  const { project, rows } = content;
  const cues = rows.cues.filter((cue) => cue.language === language);
  const changes = deriveCueChanges(
    editId,
    transition,
    cues,
    getCueContext(project, rows, language),
  );
  const previousCues = indexById(
    findRowsById(
      cues,
      changes.savedRows.map((cue) => cue.id),
    ),
  );
  // As on the server, a cue gets a new revision only if its text changes.
  const addVersion = (cue: Cue): SyncedRow<'cues'> => {
    const previous = previousCues.get(cue.id);
    const revision = previous?.text === cue.text ? previous.revision : editId;
    return { ...cue, revision, structureRevision: previous?.structureRevision ?? editId };
  };
  const savedRows = changes.savedRows.map(addVersion);
  return {
    project,
    rows: { ...rows, cues: applyRowChanges(rows.cues, { ...changes, savedRows }) },
  };
}

/** Returns `content` as it will be once the server has accepted `edit`. */
export function applyPendingEdit(content: ProjectContent, edit: PendingEdit): ProjectContent {
  const editedContent = applyChanges(content, edit);
  if (edit.collection !== 'segments') return editedContent;
  return applyDerivedCues(editedContent, edit.id, {
    previousRows: findEditedRows(content, 'segments', edit),
    nextRows: findEditedRows(editedContent, 'segments', edit),
  });
}
