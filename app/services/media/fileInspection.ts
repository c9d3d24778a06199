import { t } from 'i18next';
import { formatDuration } from '../../../core/duration.ts';
import { InvalidInputError } from '../../../core/errors.ts';
import {
  MAX_EDIT_PACKAGE_SIZE_BYTES,
  MAX_MEDIA_DURATION_SEC,
  MAX_MEDIA_SIZE_BYTES,
} from '../../../core/limits.ts';
import { formatFileSize } from '../../locales/formatting.ts';
import type { ApiClient } from '../api/apiClient.ts';
import type { EditPackageClip } from '../api/schema.ts';
import type { DeviceFile, FileService, MediaMetadata } from '../device/FileService.ts';
import { getExtension } from './fileNames.ts';

const EDIT_PACKAGE_EXTENSIONS = ['.fcpxml', '.xml', '.zip'];
/** Files of video editors that are neither media nor an edit package that can be uploaded. */
const UNSUPPORTED_FILE_TYPES = [
  { messageKey: 'unzippedBundle', extensions: ['.fcpxmld'] },
  {
    messageKey: 'otherEditFormat',
    extensions: ['.aaf', '.avb', '.drp', '.drt', '.edl', '.otio', '.prproj'],
  },
  { messageKey: 'subtitleFile', extensions: ['.srt', '.vtt'] },
] as const;
/** Covers the upload of the largest package on a mobile connection. */
const EDIT_PACKAGE_TIMEOUT_MS = 5 * 60 * 1000;

export interface PickedMedia extends MediaMetadata {
  file: DeviceFile;
}

function assertFileSize(file: DeviceFile, maxSizeBytes: number): void {
  if (file.sizeBytes > maxSizeBytes) {
    throw new InvalidInputError(t('mediaImport.tooLarge', { limit: formatFileSize(maxSizeBytes) }));
  }
}

function assertSupportedType(file: DeviceFile): void {
  const fileType = UNSUPPORTED_FILE_TYPES.find(({ extensions }) =>
    extensions.some((extension) => extension === getExtension(file.name)),
  );
  if (fileType) throw new InvalidInputError(t(`mediaImport.${fileType.messageKey}`));
}

export function isEditPackage(file: DeviceFile): boolean {
  return EDIT_PACKAGE_EXTENSIONS.includes(getExtension(file.name));
}

/** Throws an InvalidInputError for media that is unreadable or beyond the limits. */
export async function inspectMedia(files: FileService, file: DeviceFile): Promise<PickedMedia> {
  assertSupportedType(file);
  assertFileSize(file, MAX_MEDIA_SIZE_BYTES);
  const metadata = file.sizeBytes > 0 ? await files.readMediaMetadata(file) : null;
  if (!metadata) throw new InvalidInputError(t('mediaImport.unreadable'));
  if (metadata.durationSec > MAX_MEDIA_DURATION_SEC) {
    const length = formatDuration(Math.ceil(metadata.durationSec));
    throw new InvalidInputError(t('mediaImport.tooLong', { length }));
  }
  return { ...metadata, file };
}

export async function inspectEditPackage(
  api: ApiClient,
  files: FileService,
  file: DeviceFile,
): Promise<EditPackageClip[]> {
  assertFileSize(file, MAX_EDIT_PACKAGE_SIZE_BYTES);
  const { clips } = await api.post('/edit-packages/inspect', {
    body: await files.readFile(file),
    timeoutMs: EDIT_PACKAGE_TIMEOUT_MS,
  });
  return clips;
}
