import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  buildWaveformPath,
  findTouchedEdge,
} from '../../../app/screens/SubtitleEditor/timeline/geometry.ts';
import { KeyValueStorage } from '../../../app/services/storage/KeyValueStorage.ts';
import { WaveformCache } from '../../../app/services/subtitles/WaveformCache.ts';
import { MemoryStorage } from '../../support/MemoryStorage.ts';

describe('WaveformCache', () => {
  const sixHourPeaks = Buffer.alloc(2_160_000, Buffer.from([0, 10, 34, 92, 128, 200, 255]));
  const fileServer = createServer(({ url }, response) => {
    if (url === '/peaks')
      response.setHeader('Content-Type', 'application/octet-stream').end(sixHourPeaks);
    else response.setHeader('Content-Type', 'text/html').end('<h1>Wi-Fi login</h1>');
  });
  let storage: MemoryStorage;
  let cache: WaveformCache;

  const getUrl = (path: string) =>
    `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}${path}`;

  beforeAll(() => once(fileServer.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void fileServer.close());
  beforeEach(() => {
    storage = new MemoryStorage();
    cache = new WaveformCache(new KeyValueStorage(storage, ''), console.error);
  });

  it('returns the stored peaks without downloading them again', async () => {
    await cache.loadPeaks('project', getUrl('/peaks'));

    const peaks = await cache.loadPeaks('project', getUrl('/login'));

    expect(sixHourPeaks.equals(peaks)).toBe(true);
  });

  it('stores six hours in values of 40 KB', async () => {
    await cache.loadPeaks('project', getUrl('/peaks'));

    expect(Math.max(...[...storage.values.values()].map((value) => value.length))).toBe(40_002);
  });

  it('rejects a Wi-Fi login page', async () => {
    await expect(cache.loadPeaks('project', getUrl('/login'))).rejects.toThrow('text/html');
  });

  it('deletes the waveforms of all but the given projects', async () => {
    await cache.loadPeaks('kept', getUrl('/peaks'));
    await cache.loadPeaks('removed', getUrl('/peaks'));

    await cache.deleteAllExcept(['kept']);

    const projectIds = new Set([...storage.values.keys()].map((key) => key.split('/')[1]));
    expect([...projectIds]).toEqual(['kept']);
  });
});

it('draws the highest peak that each bar covers', () => {
  const peaks = Uint8Array.of(0, 255, 0, 0, 0, 0);

  expect(buildWaveformPath(peaks, 0, 100)).toBe('M1 10v48M4 33.5v1');
});

it.each([
  [90, 'startFrame'],
  [88, null],
  [150, null],
  [195, 'endFrame'],
])('maps a touch on frame %d of the cue 100–200 to the edge %s', (frame, expectedEdge) => {
  expect(findTouchedEdge({ startFrame: 100, endFrame: 200 }, frame, 2)).toBe(expectedEdge);
});
