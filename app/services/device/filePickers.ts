import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { SerialExecutor } from '../SerialExecutor.ts';
import { FileAccessDeniedError, type DeviceFile } from './FileService.ts';
import { moveToTemporaryDirectory } from './fileSystem.ts';

const shareExecutor = new SerialExecutor();

/** Offers every file type, because phones know no MIME type for FCPXML or SRT. */
export async function pickDocuments(options: { allowsMultiple: boolean }): Promise<DeviceFile[]> {
  const { assets } = await getDocumentAsync({
    multiple: options.allowsMultiple,
    copyToCacheDirectory: false,
  });
  if (!assets) return [];
  // Android gives access to the user's own file, which is copied only if it is stored.
  if (Platform.OS === 'android') {
    return assets.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? 0 }));
  }
  return Promise.all(assets.map(({ uri, name }) => moveToTemporaryDirectory(uri, name)));
}

export async function pickVideos(): Promise<DeviceFile[]> {
  const { granted, status } = await requestMediaLibraryPermissionsAsync();
  if (!granted) throw new FileAccessDeniedError(`The media library permission is "${status}"`);
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsMultipleSelection: true,
    shouldDownloadFromNetwork: true,
  });
  if (!assets) return [];
  return Promise.all(assets.map(({ uri, fileName }) => moveToTemporaryDirectory(uri, fileName)));
}

/** Both platforms announce a share to a running app by opening one of its URLs. */
export function subscribeToShares(listener: () => void): () => void {
  const checkPayloads = (): void => {
    if (getSharedPayloads().length > 0) listener();
  };
  const subscription = Linking.addEventListener('url', checkPayloads);
  checkPayloads();
  return () => subscription.remove();
}

export function takeSharedFiles(): Promise<DeviceFile[]> {
  return shareExecutor.run(async () => {
    const files: DeviceFile[] = [];
    try {
      for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
        // Android hides a failure to copy the file; the move then rejects.
        if (contentUri) files.push(await moveToTemporaryDirectory(contentUri, originalName));
      }
    } finally {
      clearSharedPayloads();
    }
    return files;
  });
}
