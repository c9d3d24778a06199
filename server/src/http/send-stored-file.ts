import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { Storage } from '../storage/storage.ts';
import { ApiError } from './api-error.ts';

const UNSATISFIABLE_RANGE = -1;

/**
 * Sends the object at `key`, or the first range that the request asks for.
 * `contentType` is a MIME type or a file extension.
 */
export async function sendStoredFile(
  response: Response,
  storage: Storage,
  key: string,
  contentType: string,
): Promise<void> {
  const sizeBytes = await storage.getSizeBytes(key);
  const ranges = response.req.range(sizeBytes);
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'invalid_range', `Range is outside the file's ${sizeBytes} bytes`);
  }

  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  const stream = await storage.createReadStream(key, range);
  response.type(contentType).set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, no-cache',
    'Content-Length': String(range ? range.end - range.start + 1 : sizeBytes),
  });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  if (response.req.method === 'HEAD') {
    stream.destroy();
    response.end();
    return;
  }
  await pipeline(stream, response);
}
