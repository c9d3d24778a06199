import type { DeviceFile } from '../../../app/services/device/FileService.ts';
import type { Clip } from '../host/PremiereHost.ts';
import type { UxpFiles } from '../host/UxpFiles.ts';

/** Accepts Windows and macOS paths. */
export function getFileName(mediaPath: string): string {
  return mediaPath.replace(/^.*[\\/]/, '');
}

/** Returns null if the clip's media is offline, whether or not Premiere has noticed. */
export async function findClipFile(files: UxpFiles, clip: Clip): Promise<DeviceFile | null> {
  const sizeBytes = clip.isOffline ? null : await files.getSizeBytes(clip.mediaPath);
  return sizeBytes ? { uri: clip.mediaPath, name: getFileName(clip.mediaPath), sizeBytes } : null;
}
