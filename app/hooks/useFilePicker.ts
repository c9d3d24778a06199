import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../locales/errorMessages.ts';
import { FileAccessDeniedError, type DeviceFile } from '../services/device/FileService.ts';
import { useAppScope } from './useScopes.ts';

export type FileSource = 'documents' | 'singleDocument' | 'photos' | 'share';

interface PickRequest {
  source: FileSource;
  /** Called for each file in turn. If it rejects, the file is listed in `rejectedFiles`. */
  acceptFile(file: DeviceFile): Promise<void>;
}

interface RejectedFile {
  file: DeviceFile;
  reason: string;
}

export interface FilePicker {
  status: 'idle' | 'busy' | 'accessDenied' | 'failed';
  /** Belongs to the last pick. */
  rejectedFiles: readonly RejectedFile[];
  pickFiles(request: PickRequest): void;
}

function getPickerStatus(isPending: boolean, error: unknown): FilePicker['status'] {
  if (isPending) return 'busy';
  if (error instanceof FileAccessDeniedError) return 'accessDenied';
  return error ? 'failed' : 'idle';
}

/** When the screen closes, the files that were picked but not stored are deleted. */
export function useFilePicker(onPicked?: () => Promise<unknown>): FilePicker {
  const { files } = useAppScope().device;
  const [pickedFiles] = useState(() => new Set<DeviceFile>());
  useEffect(
    () => () => pickedFiles.forEach((file) => void files.deleteTemporaryFile(file)),
    [files, pickedFiles],
  );

  const pickerBySource: Record<FileSource, () => Promise<DeviceFile[]>> = {
    documents: () => files.pickDocuments({ allowsMultiple: true }),
    singleDocument: () => files.pickDocuments({ allowsMultiple: false }),
    photos: () => files.pickVideos(),
    share: () => files.takeSharedFiles(),
  };
  const { mutate, isPending, error, data } = useMutation({
    async mutationFn({ source, acceptFile }: PickRequest) {
      const newFiles = await pickerBySource[source]();
      newFiles.forEach((file) => pickedFiles.add(file));
      const rejectedFiles: RejectedFile[] = [];
      for (const file of newFiles) {
        await acceptFile(file).catch((cause: unknown) =>
          rejectedFiles.push({ file, reason: getErrorMessage(cause) }),
        );
      }
      return rejectedFiles;
    },
    onSuccess: () => onPicked?.(),
  });
  return {
    status: getPickerStatus(isPending, error),
    rejectedFiles: data ?? [],
    pickFiles: mutate,
  };
}
