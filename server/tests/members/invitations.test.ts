import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { activatePendingInvitations } from '../../src/members/invitation-queries.ts';
import {
  createDraft,
  createMember,
  createUser,
  getProject,
  waitUntil,
  type TestUser,
} from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { findMember, getMembershipPath, inviteMember, listMembers } from './support.ts';

const server = await startTestServer();
const { database, mailer } = server.dependencies;
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

let owner: TestUser;
let invitee: TestUser;
let projectId: string;

beforeEach(async () => {
  owner = await createUser(server, 'Maya');
  invitee = await createUser(server, 'Jonas');
  projectId = await createDraft(owner);
});

async function waitForMail(index = 0) {
  const messages = await waitUntil(
    () => server.mailMessages.filter(({ to }) => to === invitee.email),
    ({ length }) => length > index,
  );
  return messages[index];
}

async function waitForCode(index = 0) {
  return String((await waitForMail(index)).text.match(/^\w{4}-\w{4}-\w{4}$/m));
}

/** Invites `invitee` and returns the emailed code. */
async function sendInvitation(role = 'viewer') {
  await inviteMember(owner, projectId, invitee.email, role).expect(204);
  return waitForCode();
}

async function resendInvitation() {
  return owner.api.post(`${await getMembershipPath(owner, projectId, invitee.email)}/invitation`);
}

async function waitForInvitationStatus() {
  return waitUntil(
    async () => (await findMember(owner, projectId, invitee.email))?.invitationStatus,
    (status) => status !== 'sending',
  );
}

function acceptCode({ api }: TestUser, code: string) {
  return api.post('/invitations/accept').send({ code });
}

function markEmailVerified({ id }: TestUser) {
  return database.query('UPDATE users SET is_email_verified = true WHERE id = $1', [id]);
}

function expireCodes() {
  return database.query('UPDATE invitation_codes SET expires_at = now()');
}

describe('inviting', () => {
  it('gives an account with a verified email access at once', async () => {
    await markEmailVerified(invitee);

    await inviteMember(owner, projectId, ` ${invitee.email.toUpperCase()} `, 'editor');

    expect((await getProject(invitee, projectId)).role).toBe('editor');
  });

  it('gives an account with an unverified email no access', async () => {
    await sendInvitation();

    const response = await invitee.api.get(`/projects/${projectId}`);

    expect(response.status).toBe(404);
  });

  it('gives access once the email is verified', async () => {
    await sendInvitation();

    await database.runTransaction((transaction) =>
      activatePendingInvitations(transaction, invitee.id, invitee.email),
    );

    expect((await getProject(invitee, projectId)).role).toBe('viewer');
  });

  it('responds in the same way whether or not the email has an account', async () => {
    await markEmailVerified(invitee);
    const emails = [invitee.email, 'nobody@example.test'];

    const responses = await Promise.all(
      emails.map((email) => inviteMember(owner, projectId, email)),
    );

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it('returns 409 for an email that already has a membership', async () => {
    const { body } = await inviteMember(owner, projectId, owner.email).expect(409);

    expect(body.error.code).toBe('already_invited');
  });

  it.each([
    ['the owner role', 'client@example.test', 'owner'],
    ['two addresses', 'first@example.test, second@example.test', 'viewer'],
  ])('returns 400 for %s', async (_description, email, role) => {
    const response = await inviteMember(owner, projectId, email, role);

    expect(response.status).toBe(400);
  });

  it('returns 429 after 60 invitations in an hour', async () => {
    for (let index = 0; index < 60; index++) await inviteMember(owner, projectId, invitee.email);

    const response = await inviteMember(owner, projectId, 'client@example.test');

    expect(response.status).toBe(429);
  });
});

describe('an invited account with a verified email', () => {
  beforeEach(async () => {
    await markEmailVerified(invitee);
    await sendInvitation();
    await waitForInvitationStatus();
  });

  it('is listed for the owner like an email without an account', async () => {
    expect(await findMember(owner, projectId, invitee.email)).toMatchObject({
      status: 'pending',
      invitationStatus: 'sent',
      userId: null,
      displayName: null,
    });
  });

  it('is not listed for other members', async () => {
    const editor = await createMember(server, projectId, 'editor', 'Priya');

    const members = await listMembers(editor, projectId);

    expect(members.map(({ displayName }) => displayName)).toEqual(['Maya', 'Priya']);
  });

  it('can be sent the invitation again', async () => {
    expect((await resendInvitation()).status).toBe(204);
  });

  it('is listed by name once it has opened the project', async () => {
    await invitee.api.get(`/projects/${projectId}/changes`).query({ since: 0 }).expect(200);

    expect(await findMember(owner, projectId, invitee.email)).toMatchObject({
      status: 'active',
      invitationStatus: null,
      displayName: 'Jonas',
    });
  });
});

describe('the mail', () => {
  it('names the owner and the project on one line', async () => {
    projectId = await createDraft(owner, { title: 'R&D\r\nBcc: other@example.test' });

    await sendInvitation();

    const { subject } = await waitForMail();
    expect(subject).toBe('Maya shared “R&D Bcc: other@example.test” with you');
  });

  it('links to a page that opens the app with the code', async () => {
    const code = await sendInvitation();
    const link = String((await waitForMail()).text.match(/^http.*$/m));

    const response = await fetch(link);

    expect(await response.text()).toContain(`href="cuefinch://join?code=${code}"`);
  });

  it('has no page for a code that contains markup', async () => {
    const response = await owner.api.get('/join').query({ code: '"><b>' });

    expect(response.status).toBe(400);
  });

  it('is retried after an SMTP failure', async () => {
    vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('421 Service not available'));

    await inviteMember(owner, projectId, invitee.email);

    expect(await waitForInvitationStatus()).toBe('sent');
  });

  it('is reported to the owner as failed after the last retry', async () => {
    vi.spyOn(mailer, 'send').mockRejectedValue(new Error('550 Mailbox unavailable'));

    await inviteMember(owner, projectId, invitee.email);

    expect(await waitForInvitationStatus()).toBe('failed');
  });

  it('is reported to the owner as expired when its code expires', async () => {
    await sendInvitation();

    await expireCodes();

    expect(await waitForInvitationStatus()).toBe('expired');
  });

  it('has a new, valid code when it is sent again', async () => {
    await sendInvitation();
    await expireCodes();

    await resendInvitation();

    expect((await acceptCode(invitee, await waitForCode(1))).body).toEqual({ projectId });
  });

  it('is sent again at most 5 times an hour', async () => {
    await sendInvitation();
    for (let index = 0; index < 5; index++) await resendInvitation();

    const response = await resendInvitation();

    expect(response.status).toBe(429);
  });
});

describe('a code', () => {
  it('gives the invited role to the account that enters it', async () => {
    const code = await sendInvitation('editor');
    const otherAccount = await createUser(server);

    await acceptCode(otherAccount, code).expect(200);

    expect((await getProject(otherAccount, projectId)).role).toBe('editor');
  });

  it('is accepted in lowercase and without hyphens', async () => {
    const code = await sendInvitation();

    const { body } = await acceptCode(invitee, code.toLowerCase().replaceAll('-', ''));

    expect(body).toEqual({ projectId });
  });

  it('admits only one of two accounts that enter it at the same time', async () => {
    const code = await sendInvitation();
    const users = [invitee, await createUser(server)];

    const responses = await Promise.all(users.map((user) => acceptCode(user, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('keeps opening the project for the member who used it', async () => {
    const code = await sendInvitation();
    await acceptCode(invitee, code);

    const { body } = await acceptCode(invitee, code);

    expect(body).toEqual({ projectId });
  });

  it('stays pending when the owner enters it', async () => {
    const code = await sendInvitation();

    await acceptCode(owner, code).expect(200);

    expect(await findMember(owner, projectId, invitee.email)).toMatchObject({ status: 'pending' });
  });

  it('does not readmit a revoked member', async () => {
    const code = await sendInvitation();
    await acceptCode(invitee, code);
    await owner.api.delete(await getMembershipPath(owner, projectId, invitee.email));

    const { body } = await acceptCode(invitee, code);

    expect(body.error.code).toBe('invitation_not_found');
  });

  it('is rejected after it expires', async () => {
    const code = await sendInvitation();
    await expireCodes();

    const { body } = await acceptCode(invitee, code);

    expect(body.error.code).toBe('invitation_expired');
  });

  it('is not checked after 30 wrong attempts', async () => {
    const code = await sendInvitation();
    for (let index = 0; index < 30; index++) await acceptCode(invitee, 'AAAA-AAAA-AAAA');

    const response = await acceptCode(invitee, code);

    expect(response.status).toBe(429);
  });
});
