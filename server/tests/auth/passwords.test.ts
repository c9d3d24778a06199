import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { waitForMailedCode } from '../support/mailed-codes.ts';
import type { TestUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createEmail,
  PASSWORD,
  requestResetCode,
  sendPost,
  sendSignIn,
  signIn,
  signUp,
} from './support/accounts.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const NEW_PASSWORD = 'battery staple';

let user: TestUser;
beforeEach(async () => {
  user = await signUp(server);
});

function sendReset(code: string, email = user.email) {
  return sendPost(server, '/auth/reset/confirm', { email, code, password: NEW_PASSWORD });
}

function sendChange(currentPassword: string) {
  return user.api.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

async function getSignInStatuses() {
  return {
    oldPassword: (await sendSignIn(server, user.email)).status,
    newPassword: (await sendSignIn(server, user.email, { password: NEW_PASSWORD })).status,
  };
}

describe('a password reset', () => {
  it('replaces the password', async () => {
    await sendReset(await requestResetCode(server, user.email)).expect(200);
    expect(await getSignInStatuses()).toEqual({ oldPassword: 401, newPassword: 200 });
  });

  it('ends the existing sessions', async () => {
    await sendReset(await requestResetCode(server, user.email)).expect(200);
    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await requestResetCode(server, user.email);
    const responses = await Promise.all([sendReset(code), sendReset(code), sendReset(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('refuses an expired code', async () => {
    const code = await requestResetCode(server, user.email);
    await server.dependencies.database.query('UPDATE email_codes SET expires_at = now()');
    expect((await sendReset(code)).body.error.code).toBe('invalid_code');
  });

  it('refuses a verification code', async () => {
    const code = await waitForMailedCode(server, user.email, 'Confirm');
    expect((await sendReset(code)).body.error.code).toBe('invalid_code');
  });

  it('is rate-limited after 10 incorrect codes', async () => {
    const code = await requestResetCode(server, user.email);
    for (let index = 0; index < 10; index++) await sendReset('0000-0000').expect(422);
    expect((await sendReset(code)).status).toBe(429);
  });

  it('sends at most 5 codes an hour', async () => {
    const sendRequest = () => sendPost(server, '/auth/reset', { email: user.email });
    for (let index = 0; index < 5; index++) await sendRequest().expect(204);
    expect((await sendRequest()).status).toBe(429);
  });

  it('accepts a request for an unknown email', async () => {
    expect((await sendPost(server, '/auth/reset', { email: createEmail() })).status).toBe(204);
  });

  it('returns the same response for an unknown email and an incorrect code', async () => {
    const expected = await sendReset('0000-0000').expect(422);
    const response = await sendReset('0000-0000', createEmail()).expect(422);
    expect(response.text).toBe(expected.text);
  });
});

describe('a password change', () => {
  it('replaces the password', async () => {
    await sendChange(PASSWORD).expect(204);
    expect(await getSignInStatuses()).toEqual({ oldPassword: 401, newPassword: 200 });
  });

  it('requires the current password', async () => {
    expect((await sendChange('incorrect')).body.error.code).toBe('incorrect_password');
  });

  it('keeps only the current session', async () => {
    await signIn(server, user.email);
    await sendChange(PASSWORD).expect(204);
    expect((await user.api.get('/me/sessions')).body).toMatchObject([{ isCurrent: true }]);
  });
});
