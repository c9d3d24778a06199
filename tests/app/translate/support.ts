import { waitFor } from '@testing-library/react-native';
import { orderSpanishTranslation } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import type { TestUser } from '../../support/TestServer.ts';

export interface OwnedProject {
  owner: TestUser;
  projectId: string;
}

/** The project bills as 10 minutes, and its owner has 15 minutes of credit. */
export async function createOwnedProject(): Promise<OwnedProject> {
  const owner = await server.createUser();
  const mediaPath = await server.getMediaPath();
  return {
    owner,
    projectId: await server.createReadyProject(owner, { mediaPath, durationSec: 590 }),
  };
}

export async function translateIntoSpanish({ owner, projectId }: OwnedProject) {
  await orderSpanishTranslation(owner, projectId);
  const params = { projectId };
  await waitFor(async () => {
    const { translations } = await owner.api.get('/projects/{projectId}/translations', { params });
    expect(translations[0].status).toBe('ready');
  });
}
