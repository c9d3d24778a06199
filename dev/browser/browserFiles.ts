import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { createStore, del, get, set } from 'idb-keyval';
import type {
  DeviceFile,
  FileService,
  MediaMetadata,
} from '../../app/services/device/FileService.ts';

const storedBlobs = createStore('cuefinch-files', 'files');

function describeBlob(blob: Blob, name: string): DeviceFile {
  return { uri: URL.createObjectURL(blob), name, sizeBytes: blob.size };
}

async function fetchBlob(url: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

async function pickFiles(options: DocumentPickerOptions): Promise<DeviceFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ uri, name, size = 0 }) => ({ uri, name, sizeBytes: size }));
}

/** A browser does not expose a video's frame rate. */
function readMediaMetadata({ uri }: DeviceFile): Promise<MediaMetadata | null> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onerror = () => resolve(null);
    video.onloadedmetadata = () => {
      const { duration: durationSec, videoWidth } = video;
      const metadata = { durationSec, hasVideo: videoWidth > 0, framesPerSecond: null };
      resolve(Number.isFinite(durationSec) && durationSec > 0 ? metadata : null);
    };
  });
}

/** Stores files in IndexedDB. Sharing a file downloads it, and no share ever arrives. */
export const browserFiles: FileService = {
  pickDocuments: ({ allowsMultiple }) => pickFiles({ multiple: allowsMultiple }),
  pickVideos: () => pickFiles({ multiple: true, type: 'video/*' }),
  subscribeToShares: () => () => {},
  takeSharedFiles: async () => [],

  readMediaMetadata,
  readFile: async ({ uri }) => (await fetchBlob(uri)).arrayBuffer(),
  readChunk: async ({ uri }, offsetBytes, lengthBytes) =>
    (await fetchBlob(uri)).slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer(),

  async downloadFile(url, fileName, { onProgress, signal }) {
    const blob = await fetchBlob(url, signal);
    onProgress(1);
    return describeBlob(blob, fileName);
  },
  shareFile: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  deleteTemporaryFile: async ({ uri }) => URL.revokeObjectURL(uri),
  async deleteAllTemporaryFiles() {},

  async storeFile({ uri }, path) {
    const blob = await fetchBlob(uri);
    await set(path, blob, storedBlobs);
    return describeBlob(blob, path);
  },
  async findStoredFile(path) {
    const blob = await get<Blob>(path, storedBlobs);
    return blob ? describeBlob(blob, path) : null;
  },
  deleteStoredFile: (path) => del(path, storedBlobs),
};
