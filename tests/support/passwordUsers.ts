import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../app/services/api/apiClient.ts';
import { convertToTestUser, type TestServer, type TestUser } from './TestServer.ts';

export const PASSWORD = 'correct horse';

export function createEmail(domain = 'example.test'): string {
  return `maya-${randomUUID().slice(0, 8)}@${domain}`;
}

/** Signs up through the API, so that the user has `PASSWORD`. */
export async function createPasswordUser(
  { url: serverUrl }: TestServer,
  overrides: { email?: string; displayName?: string } = {},
): Promise<TestUser> {
  const body = { email: createEmail(), password: PASSWORD, displayName: 'Maya', ...overrides };
  const result = await createApiClient({ serverUrl }).post('/auth/signup', { body });
  return convertToTestUser(result, serverUrl);
}
