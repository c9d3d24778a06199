import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFile } from 'node:fs/promises';
import { navigationRef } from '../../../app/navigation/RootNavigator.tsx';
import { loadScope } from '../../support/accountScope.ts';
import {
  createAudioFile,
  createRemoteDraft,
  importFiles,
  listProjects,
  openImport,
} from '../../support/importFlow.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import { chooseMenuItem, pressControl } from '../../support/userActions.ts';

async function openListWithTwoProjects() {
  const user = await server.createUser();
  const projectId = await server.createReadyProject(user);
  await createRemoteDraft(user, { title: 'Drone pass' });
  const device = await renderApp(user);
  await screen.findByText('Drone pass');
  return { projectId, device };
}

async function openListWithImportedDraft() {
  const { user, device } = await openImport();
  await importFiles(device, [await createAudioFile()]);
  await screen.findByText('Checkout');
  await pressControl('Back');
  return { user, device };
}

function listVisibleTitles() {
  return screen
    .queryAllByLabelText(/^More actions for /)
    .map(({ props }) => props.accessibilityLabel.replace('More actions for ', ''));
}

describe('the project list', () => {
  it('offers Import to a new user', async () => {
    await renderApp(await server.createUser());
    await screen.findByText('No projects yet');

    await pressControl('Import');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Import');
  });

  it('describes a shared project', async () => {
    const projectId = await server.createReadyProject(await server.createUser());

    await renderApp(await server.createMember(projectId, 'viewer'));

    const expectedLabel = 'Harbour interview, Ready, From Maya · Viewer, 0:20 · English · just now';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await openListWithTwoProjects();

    await pressControl('Draft');

    await waitFor(() => expect(listVisibleTitles()).toEqual(['Drone pass']));
  });

  it('loads the next page at the end of the list', async () => {
    const user = await server.createUser();
    await Promise.all(Array.from({ length: 31 }, () => createRemoteDraft(user)));
    await renderApp(user);
    await screen.findAllByText('Interview');
    const list = screen.UNSAFE_getByProps({ testID: 'project-list' });

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(31));
  });

  it('lists only opened projects while offline', async () => {
    const { device } = await openListWithTwoProjects();
    await pressControl(/^Harbour interview,/);
    await screen.findByLabelText('Play');
    await pressControl('Back');

    act(() => device.setOnline(false));

    await waitFor(() => expect(listVisibleTitles()).toEqual(['Harbour interview']));
  });

  it('lists the cached projects while the server has not answered', async () => {
    const user = await server.createUser();
    const projectId = await server.createReadyProject(user);
    const device = createTestDevice();
    await (await loadScope(user, device)).syncManager.getProject(projectId).sync.synchronize();
    const stalledFetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

    try {
      await renderApp(user, device);

      expect(await screen.findByText('Harbour interview')).toBeOnTheScreen();
    } finally {
      stalledFetch.mockRestore();
    }
  });
});

describe('search', () => {
  it('filters by title', async () => {
    await openListWithTwoProjects();

    fireEvent.changeText(screen.getByLabelText('Search titles and transcripts'), 'drone');

    await waitFor(() => expect(listVisibleTitles()).toEqual(['Drone pass']));
  });

  it("opens a project at a spoken word's frame", async () => {
    const { projectId } = await openListWithTwoProjects();
    fireEvent.changeText(screen.getByLabelText('Search titles and transcripts'), 'ferry');

    await pressControl(/^Only in winter, when the ferry stays/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Project',
      params: { projectId, language: 'en', frame: 325 },
    });
  });
});

describe("a project's actions", () => {
  it('opens the menu for a screen reader, whose press has no position', async () => {
    await openListWithTwoProjects();

    fireEvent.press(screen.getByLabelText('More actions for Drone pass'), { nativeEvent: {} });

    expect(await screen.findByRole('menuitem', { name: 'Rename' })).toBeOnTheScreen();
  });

  it('renames it', async () => {
    await openListWithTwoProjects();
    await chooseMenuItem('More actions for Drone pass', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Aerials');

    await pressControl('Save');

    await waitFor(() => expect(listVisibleTitles()).toContain('Aerials'));
  });

  it("never writes typed text back to the dialog's input, which would move its cursor", async () => {
    await openListWithTwoProjects();
    await chooseMenuItem('More actions for Drone pass', 'Rename');

    fireEvent.changeText(await screen.findByLabelText('Title'), 'Aerials');

    expect(screen.getByLabelText('Title')).not.toHaveProp('value');
  });

  it('deletes it with its local file after a confirmation', async () => {
    const { user, device } = await openListWithImportedDraft();
    await chooseMenuItem('More actions for Interview', 'Delete');

    await pressControl('Delete');

    await screen.findByText('No projects yet');
    expect(await listProjects(user)).toEqual([]);
    expect(device.files.listFileNames()).toEqual([]);
  });

  it('resumes a draft in another language', async () => {
    await openListWithImportedDraft();
    await pressControl(/^Interview, Draft/);
    await pressControl('Change language');
    await pressControl('French');

    await pressControl('Start transcription');

    expect(await screen.findByLabelText(/^Interview, Ready, 0:20 · French/)).toBeOnTheScreen();
  });

  it('quotes a failed project again', async () => {
    const { device } = await openImport();
    const content = await readFile(await server.getMediaPath({ audio: 'silent' }));
    await importFiles(device, [await createAudioFile({ content })]);
    await pressControl('Start transcription');

    await pressControl(/^Interview, Failed/);

    expect(await screen.findByLabelText('Length: 1 min')).toBeOnTheScreen();
  });
});
