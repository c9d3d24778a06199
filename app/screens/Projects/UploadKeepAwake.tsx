import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountScope } from '../../hooks/useScopes.ts';

function KeepAwake(): null {
  // Without this option, releasing the lock rejects once Android has destroyed the activity.
  useKeepAwake('upload', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while a file is uploading, because a locked phone suspends the upload. */
export function UploadKeepAwake(): ReactNode {
  const { uploadManager } = useAccountScope();
  const isUploading = useStore(uploadManager.store, (state) => state.activeProjectId !== null);
  return isUploading ? <KeepAwake /> : null;
}
