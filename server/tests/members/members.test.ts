import { afterAll, beforeEach, expect, it } from 'vitest';
import { createDraft, createMember, createUser, type TestUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { getMembershipPath, inviteMember, listMembers } from './support.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let owner: TestUser;
let editor: TestUser;
let projectId: string;
let editorPath: string;

beforeEach(async () => {
  owner = await createUser(server, 'Maya');
  projectId = await createDraft(owner);
  editor = await createMember(server, projectId, 'editor', 'Jonas');
  editorPath = await getMembershipPath(owner, projectId, editor.email);
});

it('lists emails and pending invitations for the owner', async () => {
  await inviteMember(owner, projectId, 'client@example.test');

  const members = await listMembers(owner, projectId);

  expect(members).toMatchObject([
    { displayName: 'Maya', inviteEmail: owner.email, role: 'owner', status: 'active' },
    { displayName: 'Jonas', inviteEmail: editor.email, role: 'editor', status: 'active' },
    { displayName: null, inviteEmail: 'client@example.test', role: 'viewer', status: 'pending' },
  ]);
});

it('hides emails and pending invitations from other members', async () => {
  await inviteMember(owner, projectId, 'client@example.test');

  const members = await listMembers(editor, projectId);

  expect(members).toMatchObject([
    { displayName: 'Maya', inviteEmail: null },
    { displayName: 'Jonas', inviteEmail: null },
  ]);
});

it("returns a changed role in the member's next poll", async () => {
  const changesPath = `/projects/${projectId}/changes`;
  const { sequence } = (await editor.api.get(changesPath).query({ since: 0 })).body;

  await owner.api.patch(editorPath).send({ role: 'viewer' }).expect(204);

  const { body } = await editor.api.get(changesPath).query({ since: sequence });
  expect(body.project.role).toBe('viewer');
});

it('removes the project from the list of a member who leaves', async () => {
  await editor.api.delete(editorPath).expect(204);

  expect((await editor.api.get('/projects')).body.projects).toEqual([]);
});

it('returns 409 when the owner tries to leave', async () => {
  const response = await owner.api.delete(await getMembershipPath(owner, projectId, owner.email));

  expect(response.status).toBe(409);
});

it("returns 409 for a change to the owner's role", async () => {
  const ownerPath = await getMembershipPath(owner, projectId, owner.email);

  const response = await owner.api.patch(ownerPath).send({ role: 'editor' });

  expect(response.status).toBe(409);
});

it("returns 404 when a user changes a membership through another project's path", async () => {
  const pathInOwnProject = editorPath.replace(projectId, await createDraft(editor));

  const response = await editor.api.patch(pathInOwnProject).send({ role: 'viewer' });

  expect(response.status).toBe(404);
});
