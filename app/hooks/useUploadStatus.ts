import { useStore } from 'zustand';
import type { Project } from '../services/api/schema.ts';
import { isMediaMissing } from '../services/media/MediaLibrary.ts';
import { getUploadStatus, type UploadStatus } from '../services/uploads/UploadManager.ts';
import { useIsOnline } from './useConnectivity.ts';
import { useAccountScope } from './useScopes.ts';

export function useIsMediaMissing(project: Project): boolean {
  const { mediaLibrary } = useAccountScope();
  return useStore(mediaLibrary.store, ({ copies }) => isMediaMissing(copies, project));
}

/** Describes the upload of a project whose file is on this device. */
export function useUploadStatus(projectId: string): UploadStatus {
  const { uploadManager } = useAccountScope();
  const isOnline = useIsOnline();
  return useStore(uploadManager.store, (state) =>
    isOnline ? getUploadStatus(state, projectId) : 'offline',
  );
}
