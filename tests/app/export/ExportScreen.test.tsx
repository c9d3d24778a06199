import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../app/navigation/RootNavigator.tsx';
import { startExport, waitForExport } from '../../../app/services/exports/exportJobs.ts';
import { renderScreen } from '../../support/renderApp.tsx';
import { FIFTY_CHARACTER_LINE } from '../../support/sampleTexts.ts';
import { buildRowCreation } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import type { TestDevice } from '../../support/testDevice.ts';
import type { TestUser } from '../../support/TestServer.ts';

let owner: TestUser;
let projectId: string;

beforeEach(async () => {
  owner = await server.createUser();
  projectId = await server.createReadyProject(owner, { mediaPath: await server.getMediaPath() });
});

async function renderExportScreen() {
  const device = await renderScreen(owner, 'Export', { projectId, language: 'en' });
  await screen.findByText('Video editors');
  return device;
}

function pressByRole(role: 'button' | 'radio', name: string) {
  return userEvent.press(screen.getByRole(role, { name }));
}

async function waitForSharedFile({ files }: TestDevice) {
  await waitFor(() => expect(files.outgoingShares).toHaveLength(1));
  return files.outgoingShares[0];
}

it('passes the file to the share sheet under its name and type', async () => {
  const device = await renderExportScreen();

  await pressByRole('button', 'Export SRT');

  expect(await waitForSharedFile(device)).toMatchObject({
    name: 'Harbour interview.en.srt',
    mimeType: 'application/x-subrip',
  });
});

it('states the frame rate for an EDL', async () => {
  await renderExportScreen();
  await pressByRole('radio', 'Premiere Pro');

  await pressByRole('radio', 'EDL');

  expect(screen.getByText(/File › Import and pick 25 fps/)).toBeOnTheScreen();
});

it('offers no burn-in for a project without video', async () => {
  await renderExportScreen();

  expect(screen.queryByText('Video with subtitles')).toBeNull();
});

it('includes notes in a document when the switch is on', async () => {
  const note = { startFrame: 30, endFrame: 40, body: 'Check this with legal' };
  await owner.api.patch('/projects/{projectId}/notes', {
    params: { projectId },
    body: buildRowCreation(note),
  });
  const device = await renderExportScreen();
  await pressByRole('radio', 'Plain text');
  fireEvent(screen.getByLabelText('Include notes'), 'valueChange', true);

  await pressByRole('button', 'Export plain text');

  expect(String((await waitForSharedFile(device)).content)).toContain('Check this with legal');
});

it('disables the export of an empty marker list', async () => {
  await renderExportScreen();
  await pressByRole('radio', 'Avid Media Composer');

  fireEvent(screen.getByLabelText('Add a marker for each paragraph'), 'valueChange', false);

  expect(screen.getByRole('button', { name: 'Export Markers' })).toBeDisabled();
});

it('disables the export offline', async () => {
  const device = await renderExportScreen();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Export SRT' })).toBeDisabled();
});

it('explains a failed download', async () => {
  const device = await renderExportScreen();
  jest.spyOn(device.files, 'downloadFile').mockRejectedValue(new Error('ENOSPC'));

  await pressByRole('button', 'Export SRT');

  expect(await screen.findByText(/^The file didn’t download/)).toBeOnTheScreen();
});

it('shares a video that finished while the screen was closed', async () => {
  const mediaPath = await server.getMediaPath({ hasVideo: true, durationSec: 2 });
  projectId = await server.createReadyProject(owner, { mediaPath, durationSec: 20 });
  const job = await startExport(owner.api, projectId, { format: 'burned-in-mp4', language: 'en' });
  await waitForExport(owner.api, job);
  const device = await renderExportScreen();

  await userEvent.press(await screen.findByRole('button', { name: 'Share video' }));

  expect((await waitForSharedFile(device)).name).toBe('Harbour interview subtitled.en.mp4');
});

describe('with a cue error', () => {
  beforeEach(async () => {
    const cue = { language: 'en', startFrame: 440, endFrame: 490, text: FIFTY_CHARACTER_LINE };
    const flags = { isTextEdited: true, isTimingEdited: true, isOutdated: false };
    await owner.api.patch('/projects/{projectId}/cues', {
      params: { projectId },
      body: buildRowCreation({ ...cue, ...flags }),
    });
  });

  it('blocks a subtitle export', async () => {
    await renderExportScreen();

    expect(screen.getByText('1 subtitle has an error that blocks this export.')).toBeOnTheScreen();
    expect(screen.queryByText('Export SRT')).toBeNull();
  });

  it('allows a document export', async () => {
    await renderExportScreen();

    await pressByRole('radio', 'Word');

    expect(screen.getByRole('button', { name: 'Export Word document' })).toBeEnabled();
  });

  it('opens the subtitle editor at the invalid cue', async () => {
    await renderExportScreen();

    await pressByRole('button', 'Fix subtitles');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SubtitleEditor',
      params: { projectId, language: 'en', frame: 440 },
    });
  });

  it('exports the invalid cue after "Export anyway"', async () => {
    const device = await renderExportScreen();

    await pressByRole('button', 'Export anyway');

    expect(String((await waitForSharedFile(device)).content)).toContain(FIFTY_CHARACTER_LINE);
  });
});
