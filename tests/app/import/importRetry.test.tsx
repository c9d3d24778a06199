import { screen } from '@testing-library/react-native';
import { THREE_CLIP_FCPXML } from '../../support/editPackage.ts';
import {
  createAudioFile,
  importFiles,
  listProjects,
  openImport,
} from '../../support/importFlow.ts';
import { pressControl } from '../../support/userActions.ts';

/** Imports two recordings. The first is stored, and storing the second fails once. */
async function failMediaImport() {
  const { user, device } = await openImport();
  const storeFile = device.files.storeFile.bind(device.files);
  jest
    .spyOn(device.files, 'storeFile')
    .mockImplementationOnce(storeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await importFiles(device, [
    await createAudioFile({ name: 'First.m4a' }),
    await createAudioFile({ name: 'Second.m4a' }),
  ]);
  await screen.findByText(/Second.m4a couldn’t be saved/);
  return user;
}

async function retryImport() {
  await pressControl('Next');
  await screen.findByText('Checkout');
}

describe('retrying an import after a storage failure', () => {
  it('leaves one draft for each recording', async () => {
    const user = await failMediaImport();

    await retryImport();

    const titles = (await listProjects(user)).map(({ title }) => title);
    expect(titles.sort()).toEqual(['First', 'Second']);
  });

  it('applies a language that was chosen after the failure', async () => {
    const user = await failMediaImport();
    await pressControl('Spanish');

    await retryImport();

    expect((await listProjects(user)).map(({ language }) => language)).toEqual(['es', 'es']);
  });

  it('uploads the file that the failed attempt stored', async () => {
    await failMediaImport();
    await retryImport();

    await pressControl('Start transcription');

    expect(await screen.findByLabelText(/^First, Ready/)).toBeOnTheScreen();
  });

  it('leaves no draft for a recording that was removed after the failure', async () => {
    const user = await failMediaImport();
    await pressControl('Remove First.m4a');

    await retryImport();

    expect((await listProjects(user)).map(({ title }) => title)).toEqual(['Second']);
  });

  it('leaves no draft for a clip that was left out after the failure', async () => {
    const { user, device } = await openImport();
    jest.spyOn(device.files, 'storeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await importFiles(device, [
      { name: 'Rough cut.fcpxml', content: THREE_CLIP_FCPXML },
      await createAudioFile({ name: 'Boom.m4a' }),
    ]);
    await screen.findByText(/Boom.m4a couldn’t be saved/);
    await pressControl('Answer');

    await pressControl('Next');
    await screen.findByText(/^1 of \d matched/);

    const titles = (await listProjects(user)).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Opening', 'Voice-over']);
  });
});
