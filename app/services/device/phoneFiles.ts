import { shareAsync } from 'expo-sharing';
import * as filePickers from './filePickers.ts';
import type { FileService } from './FileService.ts';
import * as fileSystem from './fileSystem.ts';
import { readMediaMetadata } from './mediaMetadata.ts';

export const phoneFiles: FileService = {
  ...filePickers,
  ...fileSystem,
  readMediaMetadata,
  shareFile: ({ uri, name }, mimeType) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
