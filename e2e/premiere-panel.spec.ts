import type { PremiereTranscript } from '../premiere/src/exports/premiereTranscript.ts';
import { buildSegment } from '../tests/core/support/fixtures.ts';
import { createPasswordUser } from '../tests/support/passwordUsers.ts';
import {
  orderSpanishTranslation,
  saveBookmark,
  saveOverlongCue,
} from '../tests/support/serverEdits.ts';
import { expect, openProject } from './support/fixtures.ts';
import {
  getHostState,
  listSchemaErrors,
  openTranscript,
  sendToPremiere,
  signIn,
  test,
  transcribeSelection,
} from './support/premierePanel.ts';
import {
  addBookmark,
  addNote,
  addSelect,
  correctWord,
  getButton,
} from './support/transcriptActions.ts';

const REFERENCE_DATA_DIRECTORY = process.env.REFERENCE_DATA_DIRECTORY;

test('a clip is transcribed in the panel, edited on the phone and returned to Premiere', async ({
  server,
  openPanel,
  openApp,
}) => {
  const user = await createPasswordUser(server, { displayName: 'Zoë' });
  const panel = await openPanel();
  await signIn(panel, user.email);
  await transcribeSelection(panel);
  await openTranscript(panel, 'Interview');

  const phone = await openApp(user);
  await openProject(phone, 'Interview');
  await addBookmark(phone, 'running', 'Good take');
  await addNote(phone, 'stop?', 'Check the sound');
  await addSelect(phone, { firstWord: 'Only', lastWord: 'winter,', label: 'Ending' });
  await correctWord(phone, 'machine.', 'engine');
  await expect(panel.getByRole('paragraph').first()).toContainText('of the engine.');

  await sendToPremiere(panel, 'Markers');
  await sendToPremiere(panel, 'Transcript');

  const [clip] = (await getHostState(panel)).clips;
  expect(clip.markers).toMatchObject([
    { name: 'Good take', startSec: 105 / 25, durationSec: 1 / 25, colorIndex: 5 },
    {
      name: 'Note by Zoë',
      startSec: 199 / 25,
      durationSec: 8 / 25,
      colorIndex: 4,
      comments: expect.stringContaining('Check the sound'),
    },
    { name: 'Ending', startSec: 285 / 25, durationSec: 24 / 25, colorIndex: 0 },
  ]);
  const transcript: PremiereTranscript = JSON.parse(clip.transcriptJson!);
  expect(transcript.segments[0].words[6]).toMatchObject({
    text: 'engine.',
    start: 2.92,
    duration: 0.32,
  });
  await test.step("the transcript validates against Adobe's schema", (step) => {
    step.skip(!REFERENCE_DATA_DIRECTORY, 'REFERENCE_DATA_DIRECTORY is not set');
    expect(listSchemaErrors(REFERENCE_DATA_DIRECTORY!, transcript)).toEqual([]);
  });
});

test('sending markers again replaces only those that the project sent', async ({
  server,
  openPanel,
}) => {
  const user = await server.createUser();
  const projectId = await server.createReadyProject(user);
  const markers = [
    { name: 'Editor’s own', comments: '', startSec: 1, durationSec: 0, colorIndex: 1 },
  ];
  const panel = await openPanel({ user, clips: [{ name: 'Interview.mp4', markers }] });
  await saveBookmark(user, projectId, { frame: 50, label: 'First' });
  await openTranscript(panel);
  await sendToPremiere(panel, 'Markers');
  await saveBookmark(user, projectId, { frame: 100, label: 'Second' });

  await getButton(panel, 'Markers').click();

  await panel.getByText('The clip has 2 markers from this project.').waitFor();
  const [clip] = (await getHostState(panel)).clips;
  expect(clip.markers.map(({ name }) => name)).toEqual(['Editor’s own', 'First', 'Second']);
});

test('the captions of a translation arrive in the bin as an SRT file', async ({
  server,
  openPanel,
}) => {
  const user = await server.createUser();
  const projectId = await server.createReadyProject(user, {
    segments: [buildSegment('Hello.', 25)],
  });
  await orderSpanishTranslation(user, projectId);
  const panel = await openPanel({ user });
  await openTranscript(panel);
  await panel.getByLabel('Language').selectOption('Spanish');

  await sendToPremiere(panel, 'Captions');

  const { importedPaths, savedTextByPath } = await getHostState(panel);
  expect(importedPaths).toEqual([expect.stringMatching(/\/Harbour interview\.es\.srt$/)]);
  expect(savedTextByPath[importedPaths[0]]).toContain('00:00:01,000 --> ');
});

test('captions with errors can be sent anyway', async ({ server, openPanel }) => {
  const user = await server.createUser();
  await saveOverlongCue(user, await server.createReadyProject(user));
  const panel = await openPanel({ user });
  await openTranscript(panel);
  await getButton(panel, 'Captions').click();

  await getButton(panel, 'Send anyway').click();

  await expect(panel.getByRole('status')).toContainText(
    '“Harbour interview.en.srt” is in your bin.',
  );
});

test("a language that Premiere lacks validates against Adobe's schema", async ({
  server,
  openPanel,
}) => {
  test.skip(!REFERENCE_DATA_DIRECTORY, 'REFERENCE_DATA_DIRECTORY is not set');
  const user = await server.createUser();
  await server.createReadyProject(user, { language: 'el' });
  const panel = await openPanel({ user });
  await openTranscript(panel);

  await sendToPremiere(panel, 'Transcript');

  const [clip] = (await getHostState(panel)).clips;
  expect(listSchemaErrors(REFERENCE_DATA_DIRECTORY!, JSON.parse(clip.transcriptJson!))).toEqual([]);
});
