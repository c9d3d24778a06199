import { waitForMailCode } from '../tests/support/mailCodes.ts';
import { expect, openProject, test } from './support/fixtures.ts';
import { addBookmark, getButton, longPressWord } from './support/transcriptActions.ts';

test('an invited viewer has no edit controls, and can bookmark', async ({ server, openApp }) => {
  const owner = await server.createUser('Maya');
  const viewer = await server.createUser('Jonas');
  const projectId = await server.createReadyProject(owner);
  const ownerPage = await openApp(owner);
  const viewerPage = await openApp(viewer);

  await test.step('the owner invites the viewer', async () => {
    await openProject(ownerPage);
    await getButton(ownerPage, 'Share').click();
    await ownerPage.getByLabel('Email').fill(viewer.email);
    await ownerPage.getByRole('radio', { name: 'Viewer' }).click();
    await getButton(ownerPage, 'Send invitation').click();
    await expect(ownerPage.getByText('Pending')).toBeVisible();
  });

  await test.step('the viewer joins with the emailed code', async () => {
    const code = await waitForMailCode(server, viewer.email, 'Maya shared');
    await getButton(viewerPage, 'Join a project').first().click();
    await viewerPage.getByLabel('Invitation code').fill(code);
    await getButton(viewerPage, 'Join project').click();
    await expect(getButton(ownerPage, 'Manage Jonas')).toBeVisible();
  });

  await test.step("the viewer's bookmark reaches the owner", async () => {
    await addBookmark(viewerPage, 'sounds', 'Open with this');
    const request = { params: { projectId }, query: { since: 0 } };
    await expect
      .poll(async () => (await owner.api.get('/projects/{projectId}/changes', request)).rows)
      .toMatchObject({ bookmarks: { savedRows: [{ label: 'Open with this', frame: 49 }] } });
  });

  await test.step('the viewer has no edit controls', async () => {
    await longPressWord(viewerPage, 'machine.');
    const name = /^(Edit|Note|Select|Undo|Translate|Export)$/;
    await expect(viewerPage.getByRole('button', { name })).toHaveCount(0);
  });
});

test('revoking access closes the project on the member’s phone', async ({ server, openApp }) => {
  const owner = await server.createUser('Maya');
  const editor = await server.createMember(
    await server.createReadyProject(owner),
    'editor',
    'Jonas',
  );
  const ownerPage = await openApp(owner);
  const editorPage = await openApp(editor);
  await openProject(editorPage);
  await openProject(ownerPage);
  await getButton(ownerPage, 'Share').click();
  await getButton(ownerPage, 'Manage Jonas').click();
  await ownerPage.getByRole('menuitem', { name: 'Revoke access' }).click();

  await getButton(ownerPage, 'Revoke access').click();

  await expect(editorPage.getByText(/is no longer shared with you/)).toBeVisible();
});
