import axios from 'axios';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';

/** Five minutes. Six hours in one value would exceed what Android can read back. */
const PEAKS_PER_PAGE = 30_000;
const PEAK_COUNT_KEY = 'peakCount';
const DOWNLOAD_TIMEOUT_MS = 120_000;

function listPageKeys(peakCount: number): string[] {
  return Array.from({ length: Math.ceil(peakCount / PEAKS_PER_PAGE) }, (_, index) => String(index));
}

/** Returns null unless every page is stored. */
async function readPeaks(storage: KeyValueStorage): Promise<Uint8Array | null> {
  const peakCount = await storage.read<number>(PEAK_COUNT_KEY);
  if (peakCount === undefined) return null;
  const keys = listPageKeys(peakCount);
  const pageByKey = await storage.readMany<string>(keys);
  const bytes = keys.map((key) => atob(pageByKey.get(key) ?? '')).join('');
  if (bytes.length !== peakCount) return null;

  const peaks = new Uint8Array(peakCount);
  for (let index = 0; index < peakCount; index++) peaks[index] = bytes.charCodeAt(index);
  return peaks;
}

function writePeaks(storage: KeyValueStorage, peaks: Uint8Array): Promise<void> {
  const pages = listPageKeys(peaks.length).map((key, index) => {
    const page = peaks.subarray(index * PEAKS_PER_PAGE, (index + 1) * PEAKS_PER_PAGE);
    return [key, btoa(String.fromCharCode(...page))] as const;
  });
  return storage.writeMany([...pages, [PEAK_COUNT_KEY, peaks.length]]);
}

/** Keeps each project's waveform on the device, as Base64 pages, for offline use. */
export class WaveformCache {
  private readonly storage: KeyValueStorage;

  constructor(
    accountStorage: KeyValueStorage,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.storage = accountStorage.createScope('waveforms');
  }

  /** Returns the stored peaks, or downloads them from `url`. A project's media never changes. */
  async loadPeaks(projectId: string, url: string): Promise<Uint8Array> {
    const storage = this.storage.createScope(projectId);
    const storedPeaks = await readPeaks(storage);
    if (storedPeaks) return storedPeaks;

    const response = await axios.get<ArrayBuffer>(url, {
      adapter: 'fetch',
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    // A Wi-Fi login page answers 200 with HTML, which must not be stored as peaks.
    const contentType = response.headers['content-type'];
    if (contentType !== 'application/octet-stream') {
      throw new Error(`The waveform response has Content-Type "${contentType}"`);
    }
    const peaks = new Uint8Array(response.data);
    // On Android, fetch resolves with a partial body if the connection drops.
    const expectedLength = Number(response.headers['content-length']);
    if (peaks.length < expectedLength) {
      throw new Error(`The waveform response has ${peaks.length} of ${expectedLength} bytes`);
    }
    await writePeaks(storage, peaks).catch(this.reportError);
    return peaks;
  }

  async deleteAllExcept(projectIds: readonly string[]): Promise<void> {
    const keys = await this.storage.listKeys();
    await this.storage.remove(keys.filter((key) => !projectIds.includes(key.split('/')[0])));
  }
}
