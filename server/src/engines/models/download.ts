import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { extract } from 'tar';
import createBzip2Decompressor from 'unbzip2-stream';
import type { Model, ModelFile } from './catalog.ts';
import { hasModelFiles } from './model-directory.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const IDLE_TIMEOUT_MS = 30_000;

export interface DownloadProgress {
  fileName: string;
  receivedBytes: number;
  /** Null when the response has no Content-Length. */
  totalBytes: number | null;
}

type ProgressListener = (progress: DownloadProgress) => void;

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : describeFailure(error.cause);
}

function throwDownloadError(url: string, cause: unknown): never {
  throw new Error(`Download of ${url} failed: ${describeFailure(cause)}`, { cause });
}

async function* fetchBytes(
  url: string,
  fileName: string,
  onProgress?: ProgressListener,
): AsyncGenerator<Uint8Array> {
  const controller = new AbortController();
  const startTimer = (timeoutMs: number): NodeJS.Timeout =>
    setTimeout(() => controller.abort(new Error(`no data within ${timeoutMs} ms`)), timeoutMs);
  let timer = startTimer(CONNECTION_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    clearTimeout(timer);
    timer = startTimer(IDLE_TIMEOUT_MS);

    const totalBytes = Number(response.headers.get('content-length')) || null;
    let receivedBytes = 0;
    for await (const bytes of response.body as AsyncIterable<Uint8Array>) {
      timer.refresh();
      receivedBytes += bytes.length;
      onProgress?.({ fileName, receivedBytes, totalBytes });
      yield bytes;
    }
  } finally {
    clearTimeout(timer);
  }
}

async function fetchModelFiles(
  model: Model,
  outputDirectory: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { archiveUrl } = model;
  if (archiveUrl) {
    const isListed = (path: string): boolean =>
      model.files.some(({ name }) => name === basename(path));
    await pipeline(
      // Given a generator, `pipeline` waits for a finish event that the decompressor never emits.
      Readable.from(fetchBytes(archiveUrl, basename(archiveUrl), onProgress)),
      createBzip2Decompressor(),
      extract({ cwd: outputDirectory, strip: 1, filter: isListed, strict: true }),
    ).catch((error) => throwDownloadError(archiveUrl, error));
  }
  for (const { name, url } of model.files) {
    if (!url) continue;
    await pipeline(
      fetchBytes(url, name, onProgress),
      createWriteStream(join(outputDirectory, name)),
    ).catch((error) => throwDownloadError(url, error));
  }
}

async function verifyFile(directory: string, file: ModelFile): Promise<void> {
  const path = join(directory, file.name);
  if (!existsSync(path)) throw new Error(`The download does not contain ${file.name}`);
  if (!file.sha256) return;

  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  const actualSha256 = hash.digest('hex');
  if (actualSha256 !== file.sha256) {
    throw new Error(
      `SHA-256 mismatch for ${file.name}: expected ${file.sha256}, received ${actualSha256}`,
    );
  }
}

/**
 * Installs `model` unless it is installed. Files are verified in a private staging directory and
 * then renamed, so no reader sees a partial file and concurrent downloads cannot corrupt one.
 */
export async function downloadModel(
  modelDirectory: string,
  model: Model,
  onProgress?: ProgressListener,
): Promise<void> {
  if (hasModelFiles(modelDirectory, model)) return;

  await mkdir(modelDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(modelDirectory, `.${model.name}-`));
  try {
    await fetchModelFiles(model, stagingDirectory, onProgress);
    for (const file of model.files) await verifyFile(stagingDirectory, file);

    await mkdir(join(modelDirectory, model.name), { recursive: true });
    for (const { name } of model.files) {
      await rename(join(stagingDirectory, name), join(modelDirectory, model.name, name));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
