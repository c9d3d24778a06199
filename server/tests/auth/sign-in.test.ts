import { afterAll, describe, expect, it } from 'vitest';
import { deleteExpiredCredentialsJob } from '../../src/auth/jobs.ts';
import { waitForMailedCode } from '../support/mailed-codes.ts';
import {
  createDraft,
  createUser,
  getAccount,
  getProject,
  orderTranscription,
} from '../support/test-client.ts';
import { runJob, startTestServer } from '../support/test-server.ts';
import { createEmail, sendSignIn, sendSignUp, signIn, signUp } from './support/accounts.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { database } = server.dependencies;

async function failSignIns(email: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await sendSignIn(server, email, { password: 'incorrect' }).expect(401);
  }
}

async function createUserWithExpiredSession() {
  const user = await createUser(server);
  await database.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [user.id]);
  return user;
}

describe('sign-up', () => {
  it('grants 15 free minutes on pay-as-you-go', async () => {
    expect(await getAccount(await signUp(server))).toMatchObject({
      creditMinutes: 15,
      freeTrialGranted: true,
      planId: 'payg',
    });
  });

  it('allows a transcription order before the email is verified', async () => {
    const user = await signUp(server);
    const projectId = await orderTranscription(user);
    expect((await getProject(user, projectId)).status).toBe('uploading');
  });

  it('refuses a taken email in another letter case', async () => {
    const { email } = await signUp(server);
    const response = await sendSignUp(server, email.toUpperCase());
    expect(response.body.error.code).toBe('email_taken');
  });

  it('refuses a password of 7 characters', async () => {
    expect((await sendSignUp(server, createEmail(), '1234567')).status).toBe(400);
  });
});

describe('sign-in', () => {
  it('grants no further free minutes', async () => {
    const { email } = await signUp(server);
    expect((await sendSignIn(server, email)).body.user.creditMinutes).toBe(15);
  });

  it('returns the same response for an unknown email and an incorrect password', async () => {
    const { email } = await signUp(server);
    const expected = await sendSignIn(server, email, { password: 'incorrect' }).expect(401);
    const response = await sendSignIn(server, createEmail()).expect(401);
    expect(response.text).toBe(expected.text);
  });

  it('is rate-limited after 10 failures for one email', async () => {
    const { email } = await signUp(server);
    await failSignIns(email, 10);
    expect((await sendSignIn(server, email)).body.error.code).toBe('rate_limited');
  });

  it('resets the failure count on success', async () => {
    const { email } = await signUp(server);
    await failSignIns(email, 9);
    await signIn(server, email);
    expect((await sendSignIn(server, email)).status).toBe(200);
  });
});

describe('email verification', () => {
  it('accepts the code that sign-up sends', async () => {
    const user = await signUp(server);
    const code = await waitForMailedCode(server, user.email, 'Confirm');
    await user.api.post('/me/verification/confirm').send({ code }).expect(204);
    expect((await getAccount(user)).isEmailVerified).toBe(true);
  });

  it("refuses another user's code", async () => {
    const code = await waitForMailedCode(server, (await signUp(server)).email, 'Confirm');
    const user = await createUser(server);
    const response = await user.api.post('/me/verification/confirm').send({ code });
    expect(response.body.error.code).toBe('invalid_code');
  });

  it('activates a pending invitation', async () => {
    const [owner, user] = [await createUser(server), await createUser(server)];
    const projectId = await createDraft(owner);
    await owner.api
      .post(`/projects/${projectId}/members`)
      .send({ inviteEmail: user.email, role: 'viewer' });
    await user.api.post('/me/verification').expect(204);
    const code = await waitForMailedCode(server, user.email, 'Confirm');
    await user.api.post('/me/verification/confirm').send({ code }).expect(204);
    expect((await getProject(user, projectId)).role).toBe('viewer');
  });
});

describe('sessions', () => {
  it('are listed with the current one first', async () => {
    const user = await signUp(server);
    await signIn(server, user.email, { deviceName: 'Premiere Pro' });
    expect((await user.api.get('/me/sessions')).body).toMatchObject([
      { deviceName: null, isCurrent: true },
      { deviceName: 'Premiere Pro', isCurrent: false },
    ]);
  });

  it('end when revoked from another device', async () => {
    const user = await signUp(server);
    const otherDevice = await signIn(server, user.email);
    const [session] = (await otherDevice.api.get('/me/sessions')).body;
    await user.api.delete(`/me/sessions/${session.id}`).expect(204);
    expect((await otherDevice.api.get('/me')).status).toBe(401);
  });

  it('cannot be revoked by another user', async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const [session] = (await user.api.get('/me/sessions')).body;
    await otherUser.api.delete(`/me/sessions/${session.id}`);
    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('end at sign-out', async () => {
    const user = await createUser(server);
    await user.api.post('/auth/logout').expect(204);
    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('end at their expiry', async () => {
    const user = await createUserWithExpiredSession();
    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('are deleted by the scheduled job only once expired', async () => {
    const [activeUser, expiredUser] = [
      await createUser(server),
      await createUserWithExpiredSession(),
    ];
    await runJob(server, deleteExpiredCredentialsJob);
    const sql = 'SELECT user_id FROM sessions WHERE user_id IN ($1, $2)';
    expect(await database.query(sql, [activeUser.id, expiredUser.id])).toEqual([
      { userId: activeUser.id },
    ]);
  });
});
