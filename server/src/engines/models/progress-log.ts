import type { DownloadProgress } from './download.ts';

const BYTES_PER_MEGABYTE = 1_000_000;
const LOG_INTERVAL_BYTES = 20 * BYTES_PER_MEGABYTE;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Returns a listener for `downloadModel` that writes a line every `LOG_INTERVAL_BYTES`. */
export function createProgressLogger(
  writeLine: (line: string) => void,
): (progress: DownloadProgress) => void {
  let previousKey = '';
  return ({ fileName, receivedBytes, totalBytes }) => {
    const key = `${fileName}:${Math.floor(receivedBytes / LOG_INTERVAL_BYTES)}`;
    if (key === previousKey && receivedBytes !== totalBytes) return;
    previousKey = key;
    const total = totalBytes === null ? '' : ` of ${formatMegabytes(totalBytes)}`;
    writeLine(`Downloading ${fileName}: ${formatMegabytes(receivedBytes)}${total}`);
  };
}
