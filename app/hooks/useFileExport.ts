import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { InvalidInputError } from '../../core/errors.ts';
import { showErrorToast } from '../components/toasts.ts';
import type { ExportJob } from '../services/api/schema.ts';
import {
  deleteExport,
  startExport,
  waitForExport,
  type ExportRequest,
} from '../services/exports/exportJobs.ts';
import { useLocalProject } from './useOpenProject.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

export type ExportProgress =
  | { stage: 'starting' }
  | { stage: 'rendering'; job: ExportJob }
  | { stage: 'downloading'; fraction: number };

interface FileExport {
  /** Null while no export is running. */
  progress: ExportProgress | null;
  error: unknown;
  /** Sends pending edits, has the server build the file, downloads it and opens the share sheet. */
  exportFile(request: ExportRequest): void;
  /** Downloads an earlier export and opens the share sheet. */
  shareExport(job: ExportJob): void;
  cancelExport(): void;
}

const EXPORTS_QUERY_KEY = ['exports'];
const VIDEO_POLL_INTERVAL_MS = 2000;

/** Returns the user's burned-in videos of the open project, which render while the app is closed. */
export function useVideoExports(): ExportJob[] {
  const { api } = useAccountScope();
  const { projectId } = useLocalProject().sync;
  const { data } = useQuery({
    queryKey: [...EXPORTS_QUERY_KEY, projectId],
    queryFn: () =>
      api.get('/projects/{projectId}/exports', {
        params: { projectId },
        query: { format: 'burned-in-mp4' },
      }),
    refetchInterval: ({ state }) =>
      state.data?.exports.some(({ status }) => status === 'pending') && VIDEO_POLL_INTERVAL_MS,
  });
  return data?.exports ?? [];
}

export function useDeleteExport(): (job: ExportJob) => void {
  const { api } = useAccountScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (job: ExportJob) => deleteExport(api, job),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: EXPORTS_QUERY_KEY }),
  }).mutate;
}

/** Runs one export at a time. Unmounting stops the polling and the download, but not the server. */
export function useFileExport(): FileExport {
  const { files } = useAppScope().device;
  const { api } = useAccountScope();
  const { sync } = useLocalProject();
  const queryClient = useQueryClient();
  const deleteJob = useDeleteExport();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function deliverFile(job: ExportJob, signal: AbortSignal): Promise<void> {
    const reportProgress = (value: ExportProgress): void => {
      if (!signal.aborted) setProgress(value);
    };
    const { url, fileName, mimeType } = await waitForExport(api, job, {
      signal,
      onPending: (pendingJob) => reportProgress({ stage: 'rendering', job: pendingJob }),
    });
    const onProgress = (fraction: number): void =>
      reportProgress({ stage: 'downloading', fraction });
    onProgress(0);
    const file = await files.downloadFile(url, fileName, { signal, onProgress }).catch(() => {
      throw new InvalidInputError(t('fileExport.downloadFailed'));
    });
    if (signal.aborted) return;
    setProgress(null);
    await files.shareFile(file, mimeType);
  }

  async function runExport(getJob: () => Promise<ExportJob>): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(null);
    setProgress({ stage: 'starting' });
    try {
      await deliverFile(await getJob(), signal);
    } catch (exportError) {
      if (!signal.aborted) {
        setError(exportError);
        setProgress(null);
      }
    }
    await queryClient.invalidateQueries({ queryKey: EXPORTS_QUERY_KEY });
  }

  return {
    progress,
    error,
    exportFile: (request) =>
      void runExport(async () => {
        await sync.synchronize();
        return startExport(api, sync.projectId, request);
      }),
    shareExport: (job) => void runExport(async () => job),
    cancelExport() {
      controllerRef.current?.abort();
      if (progress?.stage === 'rendering') deleteJob(progress.job);
      setProgress(null);
    },
  };
}
