import { t } from 'i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/toasts.ts';
import type { Project } from '../services/api/schema.ts';
import type { DeviceFile } from '../services/device/FileService.ts';
import { findPlayableFile } from '../services/media/MediaLibrary.ts';
import { useIsOnline } from './useConnectivity.ts';
import { useAccountScope } from './useScopes.ts';

interface LocalMedia {
  hasLocalCopy: boolean;
  /** A fraction from 0 to 1, or null while no download is running. */
  downloadProgress: number | null;
  /** False while offline, and until the server has playable media. */
  canDownload: boolean;
  /** Continues after the screen closes, and reports its outcome in a toast. */
  downloadLocalCopy(): Promise<void>;
  /** Also cancels a running download. */
  removeLocalCopy(): Promise<void>;
}

export function usePlayableFile(project: Project): DeviceFile | null {
  const { mediaLibrary } = useAccountScope();
  return useStore(mediaLibrary.store, ({ copies }) => findPlayableFile(copies, project));
}

/** The copy of a project's media that plays offline. */
export function useLocalMedia(project: Project): LocalMedia {
  const { mediaLibrary, mediaDownloader } = useAccountScope();
  const isOnline = useIsOnline();
  return {
    hasLocalCopy: usePlayableFile(project) !== null,
    downloadProgress: useStore(mediaDownloader.store, (progress) => progress[project.id] ?? null),
    canDownload: isOnline && project.mediaUrl !== null,
    async downloadLocalCopy() {
      try {
        await mediaDownloader.downloadCopy(project);
      } catch {
        showToast('error', t('projects.downloadFailed'));
      }
      if (findPlayableFile(mediaLibrary.getCopies(), project)) {
        showToast('success', t('projects.downloadFinished', { title: project.title }));
      }
    },
    removeLocalCopy: () => mediaDownloader.removeCopy(project.id),
  };
}
