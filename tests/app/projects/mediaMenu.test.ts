import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeVideoPlayer } from '../../support/FakeVideoPlayer.ts';
import { chooseMenuItem, pressButton } from '../../support/userActions.ts';
import { renderProject } from '../project/projectScreen.ts';

async function renderDownloadedProject() {
  const { device } = await renderProject({ role: 'viewer' });
  await chooseMenuItem('Project options', 'Download media');
  await screen.findByText('“Harbour interview” now plays offline.');
  return device;
}

it('plays downloaded media while offline', async () => {
  const device = await renderDownloadedProject();

  act(() => device.setOnline(false));

  expect(FakeVideoPlayer.latest.sourceUri).toMatch(/^file:/);
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

it('deletes the file after a confirmation', async () => {
  const device = await renderDownloadedProject();
  await chooseMenuItem('Project options', 'Remove from this phone');

  await pressButton('Remove');

  await waitFor(() => expect(device.files.listFileNames()).toEqual([]));
});

it('reports a download that fails', async () => {
  const { device } = await renderProject();
  jest.spyOn(device.files, 'downloadFile').mockRejectedValue(new Error('ENOSPC'));

  await chooseMenuItem('Project options', 'Download media');

  expect(await screen.findByText(/^The download didn’t finish/)).toBeOnTheScreen();
});

it('aborts a download that the user stops', async () => {
  const { device } = await renderProject();
  const downloadFile = jest
    .spyOn(device.files, 'downloadFile')
    .mockReturnValue(new Promise(() => {}));
  await chooseMenuItem('Project options', 'Download media');

  await chooseMenuItem('Project options', 'Stop downloading');

  expect(downloadFile.mock.lastCall?.[2].signal?.aborted).toBe(true);
});
