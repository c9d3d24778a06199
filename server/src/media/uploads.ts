import pLimit from 'p-limit';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { assertProjectStatus, lockAuthorizedProject } from '../projects/access.ts';
import { isUploadComplete, type ProjectRecord } from '../projects/project-record.ts';
import { updateProject } from '../projects/queries.ts';
import { enqueueTranscription } from '../transcriptions/service.ts';
import { getMediaKey } from './storage-keys.ts';
import { findUploadedProjectId } from './upload-queries.ts';

interface Chunk {
  projectId: string;
  offsetBytes: number;
  data: Buffer;
}

interface CopyRequest {
  projectId: string;
  /** Projects to which the client has assigned the same file. */
  sourceProjectIds: string[];
}

/** A write holds a database connection, so slow storage could otherwise exhaust the pool. */
const limitConcurrentWrites = pLimit(4);
/** Separate from the writes, because S3 can take a minute to copy a large file. */
const limitConcurrentCopies = pLimit(2);

function assertNextChunk(project: ProjectRecord, { offsetBytes, data }: Chunk): void {
  const { uploadedBytes, sizeBytes } = project;
  if (offsetBytes !== uploadedBytes) {
    const message = `offsetBytes (${offsetBytes}) must equal uploadedBytes (${uploadedBytes})`;
    throw new ApiError(409, 'wrong_chunk_offset', message, { uploadedBytes });
  }
  assertProjectStatus(project, ['uploading']);
  const expectedSizeBytes = Math.min(UPLOAD_CHUNK_SIZE_BYTES, (sizeBytes ?? 0) - uploadedBytes);
  if (data.length !== expectedSizeBytes) {
    const message = `The chunk has ${data.length} bytes; expected ${expectedSizeBytes}`;
    throw new ApiError(400, 'wrong_chunk_size', message);
  }
}

function storeChunk(
  { database, queue, storage }: Dependencies,
  userId: string,
  chunk: Chunk,
): Promise<number> {
  const { projectId, offsetBytes, data } = chunk;
  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, 'manage');
    assertNextChunk(project, chunk);

    const key = getMediaKey(projectId, 'original');
    const uploadId = project.uploadId ?? (await storage.createUpload(key));
    const index = offsetBytes / UPLOAD_CHUNK_SIZE_BYTES;
    await storage.writePart(key, { uploadId, index, offsetBytes, data });

    const updatedProject = { ...project, uploadId, uploadedBytes: offsetBytes + data.length };
    if (isUploadComplete(updatedProject)) {
      await storage.completeUpload(key, uploadId);
      await enqueueTranscription(transaction, queue, updatedProject);
    } else {
      await updateProject(transaction, updatedProject);
    }
    return updatedProject.uploadedBytes;
  });
}

/** Stores the next chunk, queues the transcription after the last, and returns `uploadedBytes`. */
export function receiveChunk(
  dependencies: Dependencies,
  userId: string,
  chunk: Chunk,
): Promise<number> {
  return limitConcurrentWrites(() => storeChunk(dependencies, userId, chunk));
}

function storeCopy(
  { database, queue, storage }: Dependencies,
  userId: string,
  { projectId, sourceProjectIds }: CopyRequest,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, 'manage');
    if (project.uploadedBytes > 0) return project.uploadedBytes;
    assertProjectStatus(project, ['uploading']);
    const sourceId = await findUploadedProjectId(transaction, project, sourceProjectIds);
    if (!sourceId) return 0;

    await storage.copyObject(getMediaKey(sourceId, 'original'), getMediaKey(projectId, 'original'));
    const uploadedBytes = project.sizeBytes ?? 0;
    await enqueueTranscription(transaction, queue, { ...project, uploadedBytes });
    return uploadedBytes;
  });
}

/**
 * Completes an upload that has not started with a source project's file, if one is complete, and
 * queues the transcription. Returns `uploadedBytes`, from which the client sends any chunks.
 */
export function copyUpload(
  dependencies: Dependencies,
  userId: string,
  request: CopyRequest,
): Promise<number> {
  return limitConcurrentCopies(() => storeCopy(dependencies, userId, request));
}
