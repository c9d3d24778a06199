import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../components/toasts.ts';
import { useLocalProject } from './useOpenProject.ts';
import { useAccountScope } from './useScopes.ts';

/** Returns a function that asks the server to encode the open project's playback proxy again. */
export function useProxyRetry(): () => void {
  const { api } = useAccountScope();
  const { sync } = useLocalProject();
  const retry = useMutation({
    async mutationFn() {
      await api.post('/projects/{projectId}/proxy', { params: { projectId: sync.projectId } });
      await sync.synchronize();
    },
    onError: showErrorToast,
  });
  return () => retry.mutate();
}
