import { useEffect } from 'react';
import type { Project } from '../services/api/schema.ts';
import { useIsOnline } from './useConnectivity.ts';
import { usePlayableFile } from './useLocalMedia.ts';
import { useAccountScope } from './useScopes.ts';

/** Returns the URI from which to play the project's media, or null if none is available now. */
export function useMediaSource(project: Project): string | null {
  const { api, mediaDownloader } = useAccountScope();
  const isOnline = useIsOnline();
  const localFile = usePlayableFile(project);
  useEffect(() => {
    if (isOnline) void mediaDownloader.replaceOriginalWithProxy(project);
  }, [isOnline, mediaDownloader, project]);

  if (localFile) return localFile.uri;
  return isOnline && project.mediaUrl ? api.resolveUrl(project.mediaUrl) : null;
}
