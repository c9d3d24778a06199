import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { createContext } from 'react';
import { createApiClient, type ApiClient } from '../services/api/apiClient.ts';
import { MediaDownloader } from '../services/media/MediaDownloader.ts';
import { MediaLibrary } from '../services/media/MediaLibrary.ts';
import { KeyValueStorage } from '../services/storage/KeyValueStorage.ts';
import { SyncManager } from '../services/sync/SyncManager.ts';
import { SyncScheduler } from '../services/sync/SyncScheduler.ts';
import { UploadManager } from '../services/uploads/UploadManager.ts';
import type { AppScope } from './appScope.ts';
import { expireSession } from './sessionStore.ts';

/** The services and stores of one signed-in user on one server. */
export interface AccountScope {
  api: ApiClient;
  storage: KeyValueStorage;
  syncManager: SyncManager;
  syncScheduler: SyncScheduler;
  mediaLibrary: MediaLibrary;
  mediaDownloader: MediaDownloader;
  uploadManager: UploadManager;
  /** Runs synchronisation and uploads until the returned function is called. */
  startBackgroundWork(): () => void;
  /** Deletes everything that the device holds for this user, unsynced edits included. */
  deleteLocalData(): Promise<void>;
}

interface AccountIdentity {
  serverUrl: string;
  token: string;
  userId: string;
}

/** A change to the format of stored values needs a new version and a migration from this one. */
const STORAGE_FORMAT_VERSION = 'v1';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export async function loadAccountScope(
  { device, sessionStore }: AppScope,
  { serverUrl, token, userId }: AccountIdentity,
): Promise<AccountScope> {
  const api = createApiClient({
    serverUrl,
    token,
    onUnauthenticated: () => expireSession(sessionStore, token),
  });
  const keyPrefix = `${STORAGE_FORMAT_VERSION}/${encodeURIComponent(serverUrl)}/${userId}/`;
  const deletion = new AbortController();
  const storage = new KeyValueStorage(device.storage, keyPrefix, deletion.signal);
  const syncManager = new SyncManager({
    api,
    storage,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
  });
  const syncScheduler = new SyncScheduler(syncManager, device.crashReporter.recordError);
  const mediaLibrary = new MediaLibrary(device.files, storage.createScope('media'), randomUUID);
  const mediaDownloader = new MediaDownloader(api, device.files, mediaLibrary);
  const uploadManager = new UploadManager(api, device.files, mediaLibrary);
  syncManager.addListener(({ kind, projectId }) => {
    if (kind === 'projectRemoved') void mediaDownloader.removeCopy(projectId);
  });
  await Promise.all([
    syncManager.load(),
    mediaLibrary.load(),
    device.files.deleteAllTemporaryFiles(),
  ]);

  return {
    api,
    storage,
    syncManager,
    syncScheduler,
    mediaLibrary,
    mediaDownloader,
    uploadManager,
    startBackgroundWork() {
      const stopPolling = syncScheduler.startPolling();
      const stopUploading = uploadManager.startUploading();
      void mediaDownloader.refreshCopies();
      return () => {
        stopPolling();
        stopUploading();
      };
    },
    async deleteLocalData() {
      // A response to a pending request must not write part of a cache again.
      deletion.abort();
      await mediaDownloader.removeAllCopies();
      await device.files.deleteAllTemporaryFiles();
      await storage.clear();
      await Image.clearDiskCache();
    },
  };
}
