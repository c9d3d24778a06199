import { getReferencePath, hasReferenceData } from '../server/tests/support/optional-resources.ts';
import { hasSpeechModels } from '../server/tests/speech/real-resources.ts';
import { exportFile, openExportScreen } from './support/exportFlow.ts';
import { expect, openProject, test } from './support/fixtures.ts';
import { getProjectCard, submitFiles } from './support/importFlow.ts';

/** LibriSpeech (CC BY 4.0). The first word starts at 0.37 s. */
const RECORDING_NAME = 'librispeech_clean_2035-147960-0010';
const TRANSCRIPTION_TIMEOUT_MS = 150_000;

test.use({ serverOptions: { realEngines: ['speech'] } });
test.skip(
  !hasReferenceData() || !hasSpeechModels(),
  'Needs the speech models and REFERENCE_DATA_DIRECTORY',
);

test('a real recording comes back as a timed SRT', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());

  await submitFiles(page, getReferencePath('speech/read_english', `${RECORDING_NAME}.opus`));
  await getProjectCard(page, RECORDING_NAME, 'Ready').waitFor({
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
  await openProject(page, RECORDING_NAME);
  await openExportScreen(page);
  const { content } = await exportFile(page, { destination: 'SRT' });

  expect(content.toString().trim().replace(/\s+/g, ' ')).toMatch(
    /^1 00:00:00,[34]\d\d --> \S+ I explained to .* when white men first came, .* Indian times\.$/i,
  );
});
