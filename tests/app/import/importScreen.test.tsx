import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildAudioMetadata,
  chooseFiles,
  createAudioFile,
  importFiles,
  listProjects,
  openImport,
} from '../../support/importFlow.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import { pressControl } from '../../support/userActions.ts';

describe('choosing files', () => {
  it("shows a file's duration and size", async () => {
    const { device } = await openImport();

    await chooseFiles(device, [await createAudioFile({ sizeBytes: 812_000_000 })]);

    expect(await screen.findByText('0:20 · 812 MB')).toBeOnTheScreen();
  });

  it("lets a file's name wrap after its underscores", async () => {
    const { device } = await openImport();

    await chooseFiles(device, [await createAudioFile({ name: 'A001_C002.m4a' })]);

    expect(await screen.findByText('A001_\u200BC002.m4a')).toBeOnTheScreen();
  });

  it.each([
    ['without a readable duration', { metadata: undefined }, /can’t read this file’s length/],
    [
      'above 6 hours',
      { metadata: buildAudioMetadata(21_601) },
      /6:00:01 long. The limit is 6 hours/,
    ],
    ['above 5 GB', { sizeBytes: 5_000_000_001 }, /larger than 5.0 GB/],
  ])('refuses a file %s', async (_name, overrides, expectedMessage) => {
    const { device } = await openImport();

    await chooseFiles(device, [await createAudioFile(overrides)]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Next')).toBeDisabled();
  });

  it.each([
    ['Rough cut.fcpxmld', /Compress this bundle/],
    ['Rough cut.EDL', /reads edits as XML/],
    ['Interview.srt', /in its subtitle editor/],
  ])('says what to do with %s', async (name, expectedMessage) => {
    const { device } = await openImport();

    await chooseFiles(device, [{ name, content: 'text' }]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('links to Settings when access to Photos is denied', async () => {
    const { device } = await openImport();
    device.files.isPhotoAccessDenied = true;
    await pressControl('Choose from Photos');

    await pressControl('Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('deletes the picked files when the user goes back', async () => {
    const { device } = await openImport();
    await chooseFiles(device, [await createAudioFile()]);
    await screen.findByText('Interview.m4a');

    await pressControl('Back');

    await waitFor(() => expect(device.files.listFileNames()).toEqual([]));
  });
});

describe('a file shared from another app', () => {
  it('opens Import while the app is running', async () => {
    const device = await renderApp(await server.createUser());
    const file = await createAudioFile();

    act(() => device.files.receiveShare([file]));

    expect(await screen.findByText('Interview.m4a')).toBeOnTheScreen();
  });

  it('opens Import at launch', async () => {
    const device = createTestDevice();
    device.files.receiveShare([await createAudioFile()]);

    await renderApp(await server.createUser(), device);

    expect(await screen.findByText('Interview.m4a')).toBeOnTheScreen();
  });
});

describe('Next', () => {
  it('requires the spoken language', async () => {
    const { device } = await openImport();
    await chooseFiles(device, [await createAudioFile()]);

    await pressControl('Next');

    expect(await screen.findByText('Choose the spoken language.')).toBeOnTheScreen();
  });

  it('quotes each distinct file once', async () => {
    const { device } = await openImport();
    const file = await createAudioFile();

    await importFiles(device, [file, file, { ...file, name: 'Pickups.m4a' }]);

    expect(await screen.findByLabelText('Length of 2 recordings: 2 min')).toBeOnTheScreen();
  });

  it('saves the options in the draft', async () => {
    const { user, device } = await openImport();
    await chooseFiles(device, [await createAudioFile()]);
    await pressControl('German');
    await pressControl('29.97');
    await pressControl('3');
    fireEvent.changeText(screen.getByLabelText('Names and terms'), 'Cuefinch, Jonas Ørsted,');

    await pressControl('Next');
    await screen.findByText('Checkout');

    expect(await listProjects(user)).toMatchObject([
      {
        title: 'Interview',
        language: 'de',
        timebase: { frameRate: { numerator: 30000, denominator: 1001 } },
        speakerCount: 3,
        terms: ['Cuefinch', 'Jonas Ørsted'],
      },
    ]);
  });
});
