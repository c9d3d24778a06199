import { afterAll, expect, it } from 'vitest';
import { inviteMember } from '../members/support.ts';
import { waitForMailedCode } from '../support/mailed-codes.ts';
import { createDraft, createUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createEmail, sendSignIn, sendSignUp } from './support/accounts.ts';

const server = await startTestServer({
  environment: { EDITION: 'on-premise', SIGN_UP_DOMAINS: 'Studio.test, post.test' },
});
afterAll(() => server.stop());

async function createUnverifiedAccount() {
  const email = createEmail('studio.test');
  await sendSignUp(server, email);
  return { email, verificationCode: await waitForMailedCode(server, email, 'Confirm') };
}

it.each(['example.test', 'other-studio.test', 'studio.test.example.test'])(
  'refuses a sign-up from %s',
  async (domain) => {
    const response = await sendSignUp(server, createEmail(domain));
    expect(response.body.error.code).toBe('email_domain_not_allowed');
  },
);

it('refuses an invitation to another domain', async () => {
  const owner = await createUser(server);
  const response = await inviteMember(owner, await createDraft(owner), 'client@example.test');
  expect(response.body.error.code).toBe('email_domain_not_allowed');
});

it('starts no session at sign-up', async () => {
  const response = await sendSignUp(server, createEmail('post.test'));
  expect(response.body.error.code).toBe('email_not_verified');
});

it('refuses a sign-in until the email is verified', async () => {
  const { email } = await createUnverifiedAccount();
  expect((await sendSignIn(server, email)).body.error.code).toBe('email_not_verified');
});

it('refuses an incorrect verification code', async () => {
  const { email } = await createUnverifiedAccount();
  const response = await sendSignIn(server, email, { verificationCode: '0000-0000' });
  expect(response.body.error.code).toBe('invalid_code');
});

it('signs in with the verification code, without free minutes', async () => {
  const { email, verificationCode } = await createUnverifiedAccount();
  const response = await sendSignIn(server, email, { verificationCode });
  expect(response.body.user).toMatchObject({ isEmailVerified: true, creditMinutes: 0 });
});
