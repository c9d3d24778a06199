import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { SignInResult } from '../../../src/auth/schemas.ts';
import { waitForMailedCode } from '../../support/mailed-codes.ts';
import { createAuthorizedAgent, type TestUser } from '../../support/test-client.ts';
import type { TestServer } from '../../support/test-server.ts';

type AccountServer = Pick<TestServer, 'url' | 'mailMessages'>;

export const PASSWORD = 'correct horse';

export function createEmail(domain = 'example.test') {
  return `${randomUUID()}@${domain}`;
}

export function sendPost(server: AccountServer, path: string, body: object) {
  return supertest(server.url).post(path).send(body);
}

export function sendSignUp(server: AccountServer, email: string, password = PASSWORD) {
  return sendPost(server, '/auth/signup', { email, password, displayName: 'Maya' });
}

export function sendSignIn(server: AccountServer, email: string, overrides = {}) {
  return sendPost(server, '/auth/login', { email, password: PASSWORD, ...overrides });
}

function convertToTestUser(server: AccountServer, { token, user }: SignInResult): TestUser {
  return { id: user.id, email: user.email, token, api: createAuthorizedAgent(server.url, token) };
}

export async function signUp(server: AccountServer, email = createEmail()) {
  return convertToTestUser(server, (await sendSignUp(server, email).expect(200)).body);
}

export async function signIn(server: AccountServer, email: string, overrides = {}) {
  const response = await sendSignIn(server, email, overrides).expect(200);
  return convertToTestUser(server, response.body);
}

export async function requestResetCode(server: AccountServer, email: string) {
  await sendPost(server, '/auth/reset', { email }).expect(204);
  return waitForMailedCode(server, email, 'Reset');
}
