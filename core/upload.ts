import { UPLOAD_CHUNK_SIZE_BYTES } from './limits.ts';

export interface ChunkedUpload {
  sizeBytes: number;
  /** The number of bytes that the server is known to have. */
  uploadedBytes: number;
  readChunk(offsetBytes: number, lengthBytes: number): Promise<ArrayBuffer>;
  /** Resolves to the number of bytes that the server has, which is where the next chunk starts. */
  sendChunk(offsetBytes: number, chunk: ArrayBuffer): Promise<number>;
  onProgress(uploadedBytes: number): void;
}

/** Sends the rest of a file with one chunk in memory. After a rejection, call it again to resume. */
export async function uploadChunks(upload: ChunkedUpload): Promise<void> {
  let offsetBytes = upload.uploadedBytes;
  while (offsetBytes < upload.sizeBytes) {
    const lengthBytes = Math.min(UPLOAD_CHUNK_SIZE_BYTES, upload.sizeBytes - offsetBytes);
    const chunk = await upload.readChunk(offsetBytes, lengthBytes);
    offsetBytes = await upload.sendChunk(offsetBytes, chunk);
    upload.onProgress(offsetBytes);
  }
}
