import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { isProjectInProgress } from '../../../core/project-status.ts';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import type { Project } from '../../services/api/schema.ts';

/** Refreshes the list when the user returns to it, and the credit when a project finishes. */
export function useListUpdates(projects: readonly Project[]): void {
  const { uploadManager } = useAccountScope();
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.projects });
      uploadManager.resumeUploads();
    }, [queryClient, uploadManager]),
  );

  const inProgressCount = projects.filter(isProjectInProgress).length;
  // A short file can fail, and be refunded, before the list has shown it in progress.
  const failedCount = projects.filter(({ status }) => status === 'failed').length;
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user });
  }, [queryClient, inProgressCount, failedCount]);
}
