import type { ApiClient } from '../api/apiClient.ts';
import type { ApiError } from '../api/ApiError.ts';
import type { ConflictNotice } from '../api/schema.ts';
import type { EditQueue, PendingEdit } from './EditQueue.ts';
import type { ServerClock } from './ServerClock.ts';
import type { UndeliveredTexts } from './UndeliveredTexts.ts';

/** Something that happened during synchronisation and that the user must be told. */
export type SyncEvent = { projectId: string } & (
  | { kind: 'conflict'; notice: ConflictNotice }
  | { kind: 'editRejected'; edit: PendingEdit; error: ApiError }
  | { kind: 'storageFailed'; error: unknown }
  | { kind: 'projectRemoved'; projectTitle: string }
);

export interface SyncDependencies {
  api: ApiClient;
  queue: EditQueue;
  clock: ServerClock;
  undeliveredTexts: UndeliveredTexts;
  createId: () => string;
  emitEvent: (event: SyncEvent) => void;
}
