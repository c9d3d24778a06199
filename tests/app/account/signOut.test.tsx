import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { loadScope } from '../../support/accountScope.ts';
import { createPasswordUser, PASSWORD } from '../../support/passwordUsers.ts';
import { renderScreen } from '../../support/renderApp.tsx';
import { buildRowCreation } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import { fillFields, pressButton } from '../../support/userActions.ts';

/** Opens Account on an offline device that holds one unsynced bookmark. */
async function renderWithPendingEdit() {
  const user = await createPasswordUser(server);
  const projectId = await server.createReadyProject(user);
  const device = createTestDevice();
  const { syncManager } = await loadScope(user, device);
  await syncManager.queue.add({
    ...buildRowCreation({ frame: 30, label: 'Good take' }),
    projectId,
    collection: 'bookmarks',
    cueChanges: [],
  });
  device.setOnline(false);
  await renderScreen(user, 'Tabs', { screen: 'Account' }, device);
  return { user, projectId, device };
}

describe('signing out', () => {
  it("ends the server's session", async () => {
    const user = await server.createUser();
    await renderScreen(user, 'Tabs', { screen: 'Account' });
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await waitFor(() => expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 }));
  });

  it('warns of unsynced edits', async () => {
    await renderWithPendingEdit();
    await pressButton('Sign out');
    expect(await screen.findByText(/^1 edit hasn’t synced yet/)).toBeOnTheScreen();
  });

  it("deletes the user's data from the device", async () => {
    const { device } = await renderWithPendingEdit();
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await waitFor(async () => expect(await device.storage.getAllKeys()).toEqual([]));
  });

  it('deletes the cached thumbnails', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    await renderScreen(await server.createUser(), 'Tabs', { screen: 'Account' });
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  });
});

describe('after a 401', () => {
  async function renderRevokedSession() {
    const { user, projectId, device } = await renderWithPendingEdit();
    await user.api.post('/auth/logout');
    await act(async () => device.setOnline(true));
    return projectId;
  }

  it('sign-in says why it is shown', async () => {
    await renderRevokedSession();
    expect(await screen.findByText(/^You were signed out because/)).toBeOnTheScreen();
  });

  it('the next sign-in sends the unsynced edits', async () => {
    const projectId = await renderRevokedSession();
    const { api } = await server.createMember(projectId, 'viewer');
    await fillFields({ Password: PASSWORD });
    await pressButton('Sign in');
    await waitFor(async () => {
      const request = { params: { projectId }, query: { since: 0 } };
      const { rows } = await api.get('/projects/{projectId}/changes', request);
      expect(rows.bookmarks?.savedRows).toMatchObject([{ label: 'Good take' }]);
    });
  });
});
