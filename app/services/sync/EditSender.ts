import { getEditKind, indexById } from '../../../core/sync/edits.ts';
import { VERSION_KEYS } from '../../../core/sync/versions.ts';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient.ts';
import { isPermanentRejection } from '../api/ApiError.ts';
import type { PendingEdit } from './EditQueue.ts';
import type { Replica } from './projectContent.ts';
import { findRowsById, type SortableRow } from './sortedRows.ts';
import type { SyncDependencies } from './syncDependencies.ts';

/** An edit of thousands of rows has megabytes, and must not time out on a slow connection. */
const TIMEOUT_MS_PER_CHANGE = 100;

/** After a conflict, the server's history has every text but those of rows that it never had. */
function listUnrecordedChanges(
  { rows }: Replica,
  { collection, changes }: PendingEdit,
): PendingEdit['changes'] {
  const ids = changes.map((change) => change.id);
  const knownRows = indexById(findRowsById<SortableRow>(rows[collection], ids));
  return changes.filter(({ id, base }) => base !== null && !knownRows.has(id));
}

/**
 * Bases `edit` on the versions that preceded `rejectedEdit`. Otherwise a rejected speaker rename or
 * replace-all would make every later split or join of its paragraphs conflict too.
 */
function rebaseEdit(edit: PendingEdit, rejectedEdit: PendingEdit): PendingEdit {
  const { id: rejectedId, collection, changes: rejectedChanges } = rejectedEdit;
  if (collection !== 'segments' || getEditKind(rejectedChanges) !== 'update') return edit;

  const rejectedChangeById = indexById(rejectedChanges);
  const changes = edit.changes.map((change) => {
    const earlierBase = rejectedChangeById.get(change.id)?.base;
    if (!change.base || !earlierBase) return change;
    const base = { ...change.base };
    for (const key of VERSION_KEYS) if (base[key] === rejectedId) base[key] = earlierBase[key];
    return { ...change, base };
  });
  return { ...edit, changes };
}

/** Sends one project's queued edits in order, and records the server's answers. */
export class EditSender {
  /** These stay queued until the cache has their result. A restart repeats them harmlessly. */
  private answeredEdits: PendingEdit[] = [];
  private rejectedEdits: PendingEdit[] = [];

  constructor(
    private readonly projectId: string,
    private readonly dependencies: SyncDependencies,
  ) {}

  hasAnsweredEdits(): boolean {
    return this.answeredEdits.length > 0;
  }

  listUnansweredEdits(): PendingEdit[] {
    const answeredById = indexById(this.answeredEdits);
    return this.dependencies.queue
      .listEdits(this.projectId)
      .filter(({ id }) => !answeredById.has(id));
  }

  /** Throws at the first edit that gets no final answer. A rejected edit blocks no later one. */
  async sendEdits(replica: Replica | null): Promise<void> {
    for (const queuedEdit of this.listUnansweredEdits()) {
      const edit = this.rejectedEdits.reduce(rebaseEdit, queuedEdit);
      const hasRejectedParent = this.rejectedEdits.some(({ id }) => id === edit.parentId);
      const isAccepted = !hasRejectedParent && (await this.sendEdit(edit, replica));
      if (!isAccepted) this.rejectedEdits.push(edit);
      this.answeredEdits.push(edit);
    }
  }

  async removeAnsweredEdits(): Promise<void> {
    await this.dependencies.queue.remove(this.answeredEdits);
    this.answeredEdits = [];
    this.rejectedEdits = [];
  }

  /** Returns false if the server refuses `edit`. Its text is then kept and the user is told. */
  private async sendEdit(edit: PendingEdit, replica: Replica | null): Promise<boolean> {
    const { api, undeliveredTexts, emitEvent } = this.dependencies;
    const { id, savedAt, changes, projectId, collection } = edit;
    try {
      await api.patch(`/projects/{projectId}/${collection}`, {
        params: { projectId },
        body: { id, savedAt, changes } as never,
        timeoutMs: REQUEST_TIMEOUT_MS + changes.length * TIMEOUT_MS_PER_CHANGE,
      });
      return true;
    } catch (error) {
      if (!isPermanentRejection(error) || error.code === 'project_not_found') throw error;
      if (replica) {
        const lostChanges = error.status === 409 ? listUnrecordedChanges(replica, edit) : changes;
        await undeliveredTexts.addChanges(replica, lostChanges);
      }
      emitEvent({ kind: 'editRejected', projectId, edit, error });
      return false;
    }
  }
}
