import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Model } from '../../src/engines/models/catalog.ts';
import { downloadModel } from '../../src/engines/models/download.ts';
import { createProgressLogger } from '../../src/engines/models/progress-log.ts';

const WEIGHTS = 'weights';
const WEIGHTS_SHA256 = createHash('sha256').update(WEIGHTS).digest('hex');
/** A .tar.bz2 archive with `model/model.bin`, which holds WEIGHTS, and `model/unused.bin`. */
const ARCHIVE = Buffer.from(
  'QlpoOTFBWSZTWVv6AtcAAJX7gMmAAIBAAe2AYAB2556ACQggAHQSUp5EMCDeqMj0aZAlEgaaNAABoD7ccDCCgAsaIghVZAYNCIcNJRBBQFT7FYEAUBwIZniPagM5rx4+oh6OgSGP0llM8qRsVmw5RjxWUopmI9XlDvOhwZCQci7kinChILf0Ba4=',
  'base64',
);

let server: Server;
let baseUrl: string;
let modelDirectory: string;

beforeEach(async () => {
  modelDirectory = await mkdtemp(join(tmpdir(), 'cuefinch-models-'));
  server = createServer((request, response) => {
    if (request.url === '/model.bin') response.end(WEIGHTS);
    else if (request.url === '/model.tar.bz2') response.end(ARCHIVE);
    else if (request.url === '/interrupted') response.write('wei', () => response.destroy());
    else if (request.url !== '/unresponsive') response.writeHead(404).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(async () => {
  server.close().closeAllConnections();
  await rm(modelDirectory, { recursive: true });
});

function createModel(path: string, sha256 = WEIGHTS_SHA256): Model {
  return { name: 'model', files: [{ name: 'model.bin', url: baseUrl + path, sha256 }] };
}

function createArchivedModel(path: string, fileName = 'model.bin'): Model {
  return {
    name: 'model',
    archiveUrl: baseUrl + path,
    files: [{ name: fileName, sha256: WEIGHTS_SHA256 }],
  };
}

function readWeights() {
  return readFile(join(modelDirectory, 'model', 'model.bin'), 'utf8');
}

describe('downloadModel', () => {
  it("writes a file into the model's subdirectory", async () => {
    await downloadModel(modelDirectory, createModel('/model.bin'));

    expect(await readWeights()).toBe('weights');
  });

  it('extracts only the listed files of an archive', async () => {
    await downloadModel(modelDirectory, createArchivedModel('/model.tar.bz2'));

    expect(await readdir(join(modelDirectory, 'model'))).toEqual(['model.bin']);
  });

  it('names a file that the archive lacks', async () => {
    const model = createArchivedModel('/model.tar.bz2', 'tokens.txt');

    await expect(downloadModel(modelDirectory, model)).rejects.toThrow(
      'The download does not contain tokens.txt',
    );
  });

  it.each(['/model.bin', '/missing'])('rejects %s as an archive', async (path) => {
    await expect(downloadModel(modelDirectory, createArchivedModel(path))).rejects.toThrow(
      baseUrl + path,
    );
  });

  it('reports the received and total bytes', async () => {
    const onProgress = vi.fn();

    await downloadModel(modelDirectory, createModel('/model.bin'), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith({
      fileName: 'model.bin',
      receivedBytes: 7,
      totalBytes: 7,
    });
  });

  it('names the file and both checksums on a mismatch', async () => {
    await expect(downloadModel(modelDirectory, createModel('/model.bin', 'abc'))).rejects.toThrow(
      `SHA-256 mismatch for model.bin: expected abc, received ${WEIGHTS_SHA256}`,
    );
  });

  it('names the address and status of a refused request', async () => {
    await expect(downloadModel(modelDirectory, createModel('/missing'))).rejects.toThrow(
      `Download of ${baseUrl}/missing failed: HTTP status 404`,
    );
  });

  it('times out when the server does not respond', async () => {
    await expect(downloadModel(modelDirectory, createModel('/unresponsive'))).rejects.toThrow(
      'no data within 5000 ms',
    );
  });

  it('leaves no file after an interrupted response', async () => {
    await downloadModel(modelDirectory, createModel('/interrupted')).catch(() => {});

    expect(await readdir(modelDirectory)).toEqual([]);
  });

  it('installs an intact file when two downloads run at once', async () => {
    const model = createModel('/model.bin');

    await Promise.all([downloadModel(modelDirectory, model), downloadModel(modelDirectory, model)]);

    expect(await readWeights()).toBe('weights');
  });

  it('makes no request for an installed model', async () => {
    await downloadModel(modelDirectory, createModel('/model.bin'));

    await expect(downloadModel(modelDirectory, createModel('/missing'))).resolves.toBeUndefined();
  });
});

describe('createProgressLogger', () => {
  it('writes a line at the start, every 20 MB and at the end', () => {
    const lines: string[] = [];
    const logProgress = createProgressLogger((line) => lines.push(line));

    for (const receivedBytes of [1e6, 2e6, 21e6, 22e6, 25e6]) {
      logProgress({ fileName: 'a.bin', receivedBytes, totalBytes: 25e6 });
    }

    expect(lines).toEqual([
      'Downloading a.bin: 1.0 MB of 25.0 MB',
      'Downloading a.bin: 21.0 MB of 25.0 MB',
      'Downloading a.bin: 25.0 MB of 25.0 MB',
    ]);
  });
});
