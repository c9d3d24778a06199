import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { InvalidInputError } from '../../../../core/errors.ts';
import { MAX_SUBTITLE_FILE_SIZE_BYTES } from '../../../../core/limits.ts';
import { useProject } from '../../../hooks/useOpenProject.ts';
import { useAccountScope, useAppScope } from '../../../hooks/useScopes.ts';
import { formatFileSize } from '../../../locales/formatting.ts';
import type { ParsedSubtitleFile } from '../../../services/api/schema.ts';
import type { DeviceFile } from '../../../services/device/FileService.ts';

export type PickedSubtitleFile = ParsedSubtitleFile & { fileName: string };

/** Lets the user pick a file, which the server reads. The result is null if the user cancels. */
export function useSubtitleFilePicker(
  onCancel: () => void,
): UseMutationResult<PickedSubtitleFile | null, Error, void> {
  const { files } = useAppScope().device;
  const { api } = useAccountScope();
  const { id: projectId } = useProject();

  const parseFile = async (file: DeviceFile): Promise<PickedSubtitleFile> => {
    if (file.sizeBytes > MAX_SUBTITLE_FILE_SIZE_BYTES) {
      const size = formatFileSize(MAX_SUBTITLE_FILE_SIZE_BYTES);
      throw new InvalidInputError(t('subtitles.fileImport.tooLarge', { size }));
    }
    const parsedFile = await api.post('/projects/{projectId}/cues/parse', {
      params: { projectId },
      body: await files.readFile(file),
    });
    return { ...parsedFile, fileName: file.name };
  };

  return useMutation({
    async mutationFn() {
      const file = (await files.pickDocuments({ allowsMultiple: false })).at(0);
      return file ? parseFile(file).finally(() => files.deleteTemporaryFile(file)) : null;
    },
    onSuccess(file) {
      if (file === null) onCancel();
    },
  });
}
