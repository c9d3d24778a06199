import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Project } from '../services/api/schema.ts';
import { WaveformCache } from '../services/subtitles/WaveformCache.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

const RETRY_INTERVAL_MS = 15_000;

function useWaveformCache(): WaveformCache {
  const { storage } = useAccountScope();
  const { recordError } = useAppScope().device.crashReporter;
  return useMemo(() => new WaveformCache(storage, recordError), [storage, recordError]);
}

/** Loads the project's peaks once the server has computed them, and retries until it succeeds. */
export function useWaveform({ id, waveformUrl }: Project): UseQueryResult<Uint8Array> {
  const { api } = useAccountScope();
  const cache = useWaveformCache();
  return useQuery({
    queryKey: ['waveform', id],
    queryFn: waveformUrl ? () => cache.loadPeaks(id, api.resolveUrl(waveformUrl)) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

/** Deletes the waveforms of projects that the device no longer holds. */
export function useWaveformCleanup(): void {
  const { syncManager } = useAccountScope();
  const { recordError } = useAppScope().device.crashReporter;
  const cache = useWaveformCache();
  useEffect(() => {
    const deleteUnusedWaveforms = (): void => {
      syncManager
        .listCachedProjects()
        .then((projects) => cache.deleteAllExcept(projects.map(({ id }) => id)))
        .catch(recordError);
    };
    deleteUnusedWaveforms();
    return syncManager.addListener(({ kind }) => {
      if (kind === 'projectRemoved') deleteUnusedWaveforms();
    });
  }, [syncManager, cache, recordError]);
}
