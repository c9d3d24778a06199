import type { ProjectUpdate } from '../services/api/schema.ts';
import { useLocalProject } from './useOpenProject.ts';
import { useAccountScope } from './useScopes.ts';

/** Returns a function that changes the project on the server and resolves once the screen shows it. */
export function useUpdateOpenProject(): (update: ProjectUpdate) => Promise<void> {
  const { api } = useAccountScope();
  const { sync } = useLocalProject();
  return async (body) => {
    await api.patch('/projects/{projectId}', { params: { projectId: sync.projectId }, body });
    await sync.synchronize();
  };
}
