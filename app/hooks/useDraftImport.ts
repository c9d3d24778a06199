import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { DraftImporter, type ImportRequest } from '../services/media/DraftImporter.ts';
import { useAccountScope } from './useScopes.ts';

interface ImportResult {
  projectIds: string[];
  /** False if a clip's file has not been picked yet. */
  hasAllMedia: boolean;
}

export function useDraftImport(): UseMutationResult<ImportResult, Error, ImportRequest> {
  const { api, mediaLibrary } = useAccountScope();
  const [importer] = useState(() => new DraftImporter(api, mediaLibrary));
  return useMutation({
    async mutationFn(request: ImportRequest) {
      const projectIds = await importer.createDrafts(request);
      return {
        projectIds,
        hasAllMedia: projectIds.every((id) => mediaLibrary.getCopies().has(id)),
      };
    },
  });
}
