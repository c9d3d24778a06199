import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { DeviceFile, DownloadOptions } from './FileService.ts';

const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
/** expo-file-system leaves these unencoded, and Android rejects them in a URI's path. */
const INVALID_URI_CHARACTERS = /[[\]|]/g;

function describeFile({ uri, name, size }: File): DeviceFile {
  return { uri, name, sizeBytes: size };
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Each temporary file has a directory of its own, so that equal names cannot collide. */
function createTemporaryDestination(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(INVALID_URI_CHARACTERS, '_'));
}

/** Returns false for a document picked on Android, whose URI is that of the user's own file. */
function isOwnedByApp({ uri }: DeviceFile): boolean {
  return uri.startsWith(Paths.cache.uri);
}

/** Takes over a copy that the system made for the app and may delete at any time. */
export async function moveToTemporaryDirectory(
  uri: string,
  originalName: string | null | undefined,
): Promise<DeviceFile> {
  const file = new File(uri);
  const destination = createTemporaryDestination(file.name);
  await file.move(destination);
  return { ...describeFile(destination), name: originalName ?? destination.name };
}

export function readFile({ uri }: DeviceFile): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

/** Uses a file handle, because `File.slice` loads the whole file. */
export async function readChunk(
  { uri }: DeviceFile,
  offsetBytes: number,
  lengthBytes: number,
): Promise<ArrayBuffer> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offsetBytes;
    return handle.readBytes(lengthBytes).buffer;
  } finally {
    handle.close();
  }
}

export async function downloadFile(
  url: string,
  fileName: string,
  { onProgress, signal }: DownloadOptions,
): Promise<DeviceFile> {
  const destination = createTemporaryDestination(fileName);
  try {
    await File.downloadFileAsync(url, destination, {
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
      },
    });
    return describeFile(destination);
  } catch (error) {
    deleteIfExists(destination.parentDirectory);
    throw error;
  }
}

export async function deleteTemporaryFile(file: DeviceFile): Promise<void> {
  if (isOwnedByApp(file)) deleteIfExists(new File(file.uri));
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
}

export async function storeFile(file: DeviceFile, path: string): Promise<DeviceFile> {
  const source = new File(file.uri);
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await (isOwnedByApp(file) ? source.move(destination) : source.copy(destination));
  return describeFile(destination);
}

export async function findStoredFile(path: string): Promise<DeviceFile | null> {
  const file = new File(Paths.document, path);
  return file.exists ? describeFile(file) : null;
}

export async function deleteStoredFile(path: string): Promise<void> {
  deleteIfExists(new File(Paths.document, path));
}
