import { act, screen } from '@testing-library/react-native';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import {
  chooseFiles,
  createAudioFile,
  createRemoteDraft,
  importFiles,
  openImport,
} from '../../support/importFlow.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { buildFreePayment } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import { pressControl } from '../../support/userActions.ts';

/** Starts a two-chunk upload, and takes the device offline before its second chunk. */
async function startInterruptedUpload() {
  const { user, device } = await openImport();
  const file = await createAudioFile();
  const content = Buffer.concat([Buffer.from(file.content)], 2 * UPLOAD_CHUNK_SIZE_BYTES);
  const readChunk = device.files.readChunk.bind(device.files);
  const readChunkSpy = jest
    .spyOn(device.files, 'readChunk')
    .mockImplementationOnce(readChunk)
    .mockImplementationOnce(async () => {
      device.setOnline(false);
      throw new Error('The connection was lost');
    });

  await importFiles(device, [{ ...file, content }]);
  await pressControl('Start transcription');
  await screen.findByText('Offline');
  const listReadOffsets = () => readChunkSpy.mock.calls.map(([, offsetBytes]) => offsetBytes);
  return { user, device, listReadOffsets };
}

async function openUploadWithoutFile(sizeBytes: number) {
  const user = await server.createUser();
  const { id } = await createRemoteDraft(user, { file: { name: 'Interview.m4a', sizeBytes } });
  const body = { projectIds: [id], ...buildFreePayment() };
  await user.api.post('/transcriptions', { body });
  const device = await renderApp(user);
  await pressControl(/^Interview, Uploading, File isn’t on this phone/);
  return device;
}

describe('an interrupted upload', () => {
  it('resumes at the second chunk when the connection returns', async () => {
    const { device, listReadOffsets } = await startInterruptedUpload();

    act(() => device.setOnline(true));

    await screen.findByLabelText(/^Interview, Ready/);
    expect(listReadOffsets()).toEqual([0, 5_242_880, 5_242_880]);
  });

  it('resumes at the second chunk after a restart', async () => {
    const { user, device, listReadOffsets } = await startInterruptedUpload();
    screen.unmount();
    device.setOnline(true);

    await renderApp(user, device);

    await screen.findByLabelText(/^Interview, Ready/);
    expect(listReadOffsets()).toEqual([0, 5_242_880, 5_242_880]);
  });
});

describe('an upload whose file is not on this device', () => {
  it('continues once the user picks the file again', async () => {
    const file = await createAudioFile();
    const device = await openUploadWithoutFile(file.content.length);
    await chooseFiles(device, [file]);

    await pressControl('Continue upload');

    expect(await screen.findByLabelText(/^Interview, Ready/)).toBeOnTheScreen();
  });

  it('refuses a file of another size', async () => {
    const device = await openUploadWithoutFile(1000);
    device.files.nextPickedFiles = [await createAudioFile()];

    await pressControl('Choose the file for Interview');

    expect(await screen.findByText(/This isn’t the file that was imported/)).toBeOnTheScreen();
  });
});
