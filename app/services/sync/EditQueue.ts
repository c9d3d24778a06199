import { createStore } from 'zustand/vanilla';
import type { Cue } from '../../../core/model.ts';
import type { EditableCollectionName } from '../../../core/sync/collections.ts';
import type { Edit, RowChange } from '../../../core/sync/edits.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';

export interface PendingEdit<
  Name extends EditableCollectionName = EditableCollectionName,
> extends Edit<Name> {
  projectId: string;
  collection: Name;
  /** What the server will derive from a transcript edit. These changes are shown, but not sent. */
  cueChanges: RowChange<Cue>[];
  /** The edit that this one completes. If that is rejected, this one is discarded. */
  parentId?: string;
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
  return Math.ceil(Math.max(edit.changes.length, edit.cueChanges.length) / CHANGES_PER_PAGE);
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

    const edits = firstPages.flatMap(
      ({ id, projectId, collection, savedAt, parentId, pageCount }) => {
        const pages = listPageKeys(id, pageCount).flatMap((key) => pageByKey.get(key) ?? []);
        // Pages are missing only if the app stopped before the edit was saved or after it was sent.
        if (pages.length < pageCount) return [];
        const changes = pages.flatMap((page) => page.changes);
        const cueChanges = pages.flatMap((page) => page.cueChanges);
        return { id, projectId, collection, savedAt, parentId, changes, cueChanges };
      },
    );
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
        const cueChanges = edit.cueChanges.slice(start, start + CHANGES_PER_PAGE);
        return [key, { ...edit, changes, cueChanges, queueIndex, pageCount } satisfies EditPage];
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
