import { createStore } from 'zustand/vanilla';
import type { EditableCollectionName } from '../../../core/sync/collections.ts';
import type { Edit } from '../../../core/sync/edits.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';

export interface PendingEdit<
  Name extends EditableCollectionName = EditableCollectionName,
> extends Edit<Name> {
  projectId: string;
  collection: Name;
}

/** An edit with one slice of its changes. Slices keep each stored value small. */
interface EditPage extends PendingEdit {
  queueIndex: number;
  pageCount: number;
}

const CHANGES_PER_PAGE = 40;

function listPageKeys(editId: string, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => `${editId}/${pageIndex}`);
}

function countPages(edit: PendingEdit): number {
  return Math.ceil(edit.changes.length / CHANGES_PER_PAGE);
}

/** The durable first-in, first-out queue of the edits that the local replicas do not contain yet. */
export class EditQueue {
  readonly store = createStore<{ edits: readonly PendingEdit[] }>(() => ({ edits: [] }));
  private nextQueueIndex = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const pageByKey = await this.storage.readAll<EditPage>();
    const firstPages = [...pageByKey]
      .filter(([key]) => key.endsWith('/0'))
      .map(([, page]) => page)
      .sort((first, second) => first.queueIndex - second.queueIndex);

    const edits = firstPages.flatMap(({ id, projectId, collection, savedAt, pageCount }) => {
      const pages = listPageKeys(id, pageCount).flatMap((key) => pageByKey.get(key) ?? []);
      // Pages are missing only if the app stopped before the edit was saved or after it was sent.
      if (pages.length < pageCount) return [];
      return { id, projectId, collection, savedAt, changes: pages.flatMap((page) => page.changes) };
    });
    this.nextQueueIndex = (firstPages.at(-1)?.queueIndex ?? -1) + 1;
    this.store.setState({ edits });
  }

  listEdits(projectId: string): PendingEdit[] {
    return this.store.getState().edits.filter((edit) => edit.projectId === projectId);
  }

  /** Resolves once `edit` is durable. */
  async add(edit: PendingEdit): Promise<void> {
    const queueIndex = this.nextQueueIndex++;
    const pageCount = countPages(edit);
    await this.storage.writeMany(
      listPageKeys(edit.id, pageCount).map((key, pageIndex) => {
        const start = pageIndex * CHANGES_PER_PAGE;
        const changes = edit.changes.slice(start, start + CHANGES_PER_PAGE);
        return [key, { ...edit, changes, queueIndex, pageCount } satisfies EditPage];
      }),
    );
    this.store.setState(({ edits }) => ({ edits: [...edits, edit] }));
  }

  async remove(removedEdits: readonly PendingEdit[]): Promise<void> {
    if (removedEdits.length === 0) return;
    await this.storage.remove(
      removedEdits.flatMap((edit) => listPageKeys(edit.id, countPages(edit))),
    );
    const removedIds = new Set(removedEdits.map((edit) => edit.id));
    this.store.setState(({ edits }) => ({
      edits: edits.filter((edit) => !removedIds.has(edit.id)),
    }));
  }
}
