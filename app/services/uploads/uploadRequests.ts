import type { ApiClient } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/ApiError.ts';

/** Long enough for a 5 MiB chunk at 140 kbit/s, and for the server to copy the largest file. */
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

interface MediaChunk {
  projectId: string;
  offsetBytes: number;
  chunk: ArrayBuffer;
}

/** Returns the server's `uploadedBytes`, also if it expected another offset after a lost response. */
export async function sendMediaChunk(
  api: ApiClient,
  { projectId, offsetBytes, chunk }: MediaChunk,
  signal?: AbortSignal,
): Promise<number> {
  try {
    const { uploadedBytes } = await api.put('/media', {
      query: { projectId, offsetBytes },
      body: chunk,
      signal,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    return uploadedBytes;
  } catch (error) {
    if (hasErrorCode(error, 'wrong_chunk_offset')) return Number(error.details.uploadedBytes);
    throw error;
  }
}

/** Asks the server to reuse a source project's upload. Returns the project's `uploadedBytes`. */
export async function copyUploadedMedia(
  api: ApiClient,
  body: { projectId: string; sourceProjectIds: string[] },
  signal: AbortSignal,
): Promise<number> {
  const response = await api.post('/media/copy', { body, signal, timeoutMs: UPLOAD_TIMEOUT_MS });
  return response.uploadedBytes;
}
