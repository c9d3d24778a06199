/** The Premiere panel also uses this module, so it must not import React Native. */
import { InvalidInputError } from '../../../core/errors.ts';
import type { ApiClient } from '../api/apiClient.ts';
import { isPermanentRejection } from '../api/ApiError.ts';
import type { ExportJob, paths } from '../api/schema.ts';

export type ExportRequest =
  paths['/projects/{projectId}/exports']['post']['requestBody']['content']['application/json'];

interface ExportedFile {
  /** Absolute and signed, so it needs no bearer token. */
  url: string;
  fileName: string;
  mimeType: string;
}

interface PollingOptions {
  /** Stops the polling. The export continues on the server. */
  signal?: AbortSignal;
  onPending?: (job: ExportJob) => void;
}

const MIN_POLL_INTERVAL_MS = 200;
const MAX_POLL_INTERVAL_MS = 1500;
/** A request fails when the phone suspends the app or changes network, so polling outlasts a few. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function getExportedFile(api: ApiClient, job: ExportJob): ExportedFile {
  const { id, failureReason, fileUrl, fileName, mimeType } = job;
  if (failureReason) throw new InvalidInputError(failureReason);
  if (!fileUrl || !fileName || !mimeType) throw new Error(`Export ${id} has no file`);
  return { url: api.resolveUrl(fileUrl), fileName, mimeType };
}

/** Polls until the export is ready. A failed export rejects with its reason. */
export async function waitForExport(
  api: ApiClient,
  initialJob: ExportJob,
  { signal, onPending }: PollingOptions = {},
): Promise<ExportedFile> {
  const params = { projectId: initialJob.projectId, exportId: initialJob.id };
  let job = initialJob;
  let intervalMs = MIN_POLL_INTERVAL_MS;
  let failureCount = 0;
  while (job.status === 'pending') {
    onPending?.(job);
    await sleep(intervalMs);
    intervalMs = Math.min(intervalMs * 2, MAX_POLL_INTERVAL_MS);
    try {
      job = await api.get('/projects/{projectId}/exports/{exportId}', { params, signal });
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const isRetryable = !signal?.aborted && !isPermanentRejection(error);
      if (!isRetryable || failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
    }
  }
  return getExportedFile(api, job);
}

export function startExport(
  api: ApiClient,
  projectId: string,
  request: ExportRequest,
): Promise<ExportJob> {
  return api.post('/projects/{projectId}/exports', { params: { projectId }, body: request });
}

/** Stops a pending export, or discards the file of a ready one. */
export function deleteExport(api: ApiClient, { id, projectId }: ExportJob): Promise<void> {
  const params = { projectId, exportId: id };
  return api.delete('/projects/{projectId}/exports/{exportId}', { params });
}
