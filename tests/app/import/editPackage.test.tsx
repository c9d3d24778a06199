import { screen } from '@testing-library/react-native';
import { THREE_CLIP_FCPXML } from '../../support/editPackage.ts';
import {
  buildAudioMetadata,
  chooseFiles,
  createAudioFile,
  importFiles,
  listProjects,
  openImport,
} from '../../support/importFlow.ts';
import { pressControl } from '../../support/userActions.ts';

const PACKAGE_FILE = { name: 'Rough cut.fcpxml', content: THREE_CLIP_FCPXML };

async function openClipMedia() {
  const { device } = await openImport();
  await importFiles(device, [PACKAGE_FILE]);
  await screen.findByText('0 of 3 matched');
  return device;
}

describe('importing an edit package', () => {
  it("lists a clip's range in its source timecode", async () => {
    const { device } = await openImport();

    await chooseFiles(device, [PACKAGE_FILE]);

    expect(await screen.findByText('01:00:02:00 – 01:00:10:00')).toBeOnTheScreen();
  });

  it("shows the server's reason for refusing the file", async () => {
    const { device } = await openImport();

    await chooseFiles(device, [{ name: 'feed.xml', content: '<rss></rss>' }]);

    expect(await screen.findByText(/feed.xml: This file isn't an edit package/)).toBeOnTheScreen();
  });

  it('creates no project for a clip that the user leaves out', async () => {
    const { user, device } = await openImport();
    await chooseFiles(device, [PACKAGE_FILE]);
    await pressControl('Answer');
    await pressControl('English');

    await pressControl('Next');
    await screen.findByText('0 of 2 matched');

    const titles = (await listProjects(user)).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Opening', 'Voice-over']);
  });

  it('goes straight to Checkout when the media is picked with the package', async () => {
    const { device } = await openImport();
    const file = await createAudioFile();

    await importFiles(device, [
      { ...file, name: 'Interview.mp4' },
      PACKAGE_FILE,
      { ...file, name: 'Boom.m4a' },
    ]);

    expect(await screen.findByLabelText('Length of 3 recordings: 3 min')).toBeOnTheScreen();
  });
});

describe("adding the clips' media", () => {
  it('quotes only the clips that have media', async () => {
    const device = await openClipMedia();
    await chooseFiles(device, [await createAudioFile({ name: 'Boom.m4a' })]);

    await pressControl('Continue with 1 clip');

    expect(await screen.findByLabelText('Length: 1 min')).toBeOnTheScreen();
  });

  it('stores a manually chosen file once for all the clips that use it', async () => {
    const device = await openClipMedia();
    device.files.nextPickedFiles = [await createAudioFile({ name: 'Renamed.m4a' })];

    await pressControl('Choose the file for Opening');

    expect(await screen.findByText('2 of 3 matched')).toBeOnTheScreen();
    expect(device.files.listFileNames()).toEqual(['Renamed.m4a']);
  });

  it('uploads a file once for all the clips that use it', async () => {
    const device = await openClipMedia();
    const readChunkSpy = jest.spyOn(device.files, 'readChunk');
    await chooseFiles(device, [await createAudioFile({ name: 'Interview.mp4' })]);
    await pressControl('Continue with 2 clips');

    await pressControl('Start transcription');
    await screen.findByLabelText(/^Opening, Ready/);
    await screen.findByLabelText(/^Answer, Ready/);

    expect(readChunkSpy).toHaveBeenCalledTimes(1);
  });

  it("refuses a manually chosen file that ends before the clip's range", async () => {
    const device = await openClipMedia();
    device.files.nextPickedFiles = [await createAudioFile({ metadata: buildAudioMetadata(5) })];

    await pressControl('Choose the file for Voice-over');

    expect(await screen.findByText(/0:05 long, but the edit uses it up to 0:10/)).toBeOnTheScreen();
  });

  it('resumes all drafts of the package from one of them', async () => {
    await openClipMedia();
    await pressControl('Back');

    await pressControl(/^Answer, Draft/);

    expect(await screen.findByText('0 of 3 matched')).toBeOnTheScreen();
  });
});
