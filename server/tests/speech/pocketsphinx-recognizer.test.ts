import { describe, expect, it } from 'vitest';
import {
  createPocketSphinxRecognizer,
  isPocketSphinxInstalled,
} from '../../dev/pocketsphinx-recognizer.ts';
import { generateInput, useMediaFixtures } from '../support/media-fixtures.ts';
import { checkResource, hasReferenceData } from '../support/optional-resources.ts';
import { recognizeFile, SENTENCE_PATH } from './real-resources.ts';

const { createMedia } = useMediaFixtures();
const hasPocketSphinx = checkResource('dev-engines', isPocketSphinxInstalled());

describe.runIf(hasPocketSphinx)('the PocketSphinx recogniser', () => {
  it.runIf(hasReferenceData())('returns timed words', async () => {
    const words = await recognizeFile(createPocketSphinxRecognizer(), SENTENCE_PATH);

    expect(words.find(({ text }) => text === 'doctrine')?.startFrame).toBeOneOf([29, 30, 31]);
  });

  it('returns no word for silence', async () => {
    const mediaPath = await createMedia('silence.wav', generateInput('anullsrc=duration=3'));

    expect(await recognizeFile(createPocketSphinxRecognizer(), mediaPath)).toEqual([]);
  });
});
