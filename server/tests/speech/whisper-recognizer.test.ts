import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Word } from '../../../core/model.ts';
import type { SpeechRecognizer } from '../../src/engines/speech/recognizer.ts';
import { createWhisperRecognizer } from '../../src/engines/speech/whisper-recognizer.ts';
import { generateInput, generatePicture, useMediaFixtures } from '../support/media-fixtures.ts';
import { getReferencePath, hasReferenceData } from '../support/optional-resources.ts';
import { joinTexts } from './fixtures.ts';
import { hasSpeechModels, recognizeFile, SENTENCE_PATH, SETTINGS } from './real-resources.ts';

const SENTENCE_PATTERN = /^But the prevailing doctrine of .+ primitive churches of the East\.$/i;
const SENTENCE_INPUT = ['-i', SENTENCE_PATH];
/** Plucked notes over a bass note and a drum. */
const MUSIC_EXPRESSION = [
  'st(0,220*pow(2,mod(floor(t*3)*5,12)/12));',
  '0.2*exp(-3*mod(t*3,1))*(sin(2*PI*ld(0)*t)+0.5*sin(4*PI*ld(0)*t)+0.3*sin(6*PI*ld(0)*t))',
  '+0.1*sin(2*PI*110*t)+0.2*(random(1)-0.5)*exp(-30*mod(t,0.5))',
].join('');

const { createMedia } = useMediaFixtures();

function findStartFrame(words: Word[], text: string) {
  return words.find((word) => word.text === text)?.startFrame;
}

describe.runIf(hasSpeechModels() && hasReferenceData())('the Whisper recogniser', () => {
  let recognizer: SpeechRecognizer;
  beforeAll(() => {
    recognizer = createWhisperRecognizer(SETTINGS);
  });
  afterAll(() => recognizer.close());

  it('finds only the sentence after 60 s of silence and 60 s of music', async () => {
    const mediaPath = await createMedia(
      'music.wav',
      generateInput('anullsrc=sample_rate=16000:channel_layout=mono:duration=60'),
      generateInput(`aevalsrc='${MUSIC_EXPRESSION}':sample_rate=16000:duration=60`),
      SENTENCE_INPUT,
      ['-filter_complex', 'concat=n=3:v=0:a=1'],
    );

    const words = await recognizeFile(recognizer, mediaPath);

    expect(joinTexts(words)).toMatch(SENTENCE_PATTERN);
    expect(words[0].startFrame).toBeGreaterThanOrEqual(3000);
  });

  it('gives inverted stereo the transcript of the mono source', async () => {
    const monoPath = await createMedia('mono.wav', SENTENCE_INPUT);
    const stereoPath = await createMedia(
      'inverted.wav',
      ['-i', monoPath],
      ['-af', 'pan=stereo|c0=c0|c1=-1*c0'],
    );

    const words = await recognizeFile(recognizer, stereoPath);

    expect(words).toEqual(await recognizeFile(recognizer, monoPath));
  });

  it('includes the offset of audio that starts 10 s after the video', async () => {
    const mediaPath = await createMedia(
      'offset.mov',
      generatePicture(18),
      ['-itsoffset', '10'],
      SENTENCE_INPUT,
    );

    const words = await recognizeFile(recognizer, mediaPath);

    expect(findStartFrame(words, 'doctrine')).toBeOneOf([279, 280, 281]);
  });

  it('transcribes an MXF whose first track is a tone', async () => {
    const mediaPath = await createMedia(
      'tone.mxf',
      generatePicture(7),
      generateInput('sine=frequency=1000:sample_rate=48000:duration=7'),
      SENTENCE_INPUT,
      ['-map', '0', '-map', '1', '-map', '2'],
    );

    expect(joinTexts(await recognizeFile(recognizer, mediaPath))).toMatch(SENTENCE_PATTERN);
  });

  it('places a word at 15 s of video that drops from 30 fps to 15 fps', async () => {
    const mediaPath = await createMedia(
      'variable.mp4',
      generatePicture(20, '30'),
      SENTENCE_INPUT,
      ['-vf', "select='lt(t,10)+not(mod(n,2))'", '-fps_mode', 'passthrough'],
      ['-af', 'adelay=13810'],
    );

    const words = await recognizeFile(recognizer, mediaPath);

    expect(findStartFrame(words, 'doctrine')).toBeOneOf([449, 450, 451]);
  });

  it('transcribes a recording that is 45 dB too quiet', async () => {
    const mediaPath = await createMedia('quiet.wav', SENTENCE_INPUT, ['-af', 'volume=-45dB']);

    expect(joinTexts(await recognizeFile(recognizer, mediaPath))).toMatch(SENTENCE_PATTERN);
  });

  it('keeps every take of a repeated line', async () => {
    const linePath = getReferencePath('speech/read_english/librispeech_clean_174-50561-0003.opus');
    const mediaPath = await createMedia('takes.wav', ['-stream_loop', '6', '-i', linePath]);

    const words = await recognizeFile(recognizer, mediaPath);

    expect(words.filter(({ text }) => text === 'approaches')).toHaveLength(7);
  });

  it.each([
    ['en', 'conversation_english/ami_ES2005a.opus', '50 million'],
    ['ja', 'multilingual/ja_fleurs_1705.opus', '1940'],
  ])(
    'gives every word of %s speech with numbers its own frames',
    async (language, path, numberText) => {
      const ranges = [{ startFrame: 0, endFrame: 250 }];

      const words = await recognizeFile(recognizer, getReferencePath('speech', path), {
        language,
        ranges,
      });

      const misplacedWords = words.filter(
        (word, index) =>
          word.startFrame >= word.endFrame || word.startFrame < words[index - 1]?.endFrame,
      );
      expect(joinTexts(words)).toContain(numberText);
      expect(misplacedWords).toEqual([]);
    },
  );

  it('times the words of a language other than English', async () => {
    // The speech in this recording lasts from 1.6 s to 5.3 s.
    const mediaPath = getReferencePath('speech/multilingual/es_fleurs_1731.opus');

    const words = await recognizeFile(recognizer, mediaPath, { language: 'es' });

    expect(Math.abs(words[0].startFrame - 40)).toBeLessThanOrEqual(3);
    expect(Math.abs(words[words.length - 1].endFrame - 132)).toBeLessThanOrEqual(3);
  });

  it.each([
    ['zh-Hans', '领导'],
    ['zh-Hant', '領導'],
  ])('writes %s in its own script', async (language, expectedText) => {
    const mediaPath = getReferencePath('speech/multilingual/zh_fleurs_1667.opus');

    const words = await recognizeFile(recognizer, mediaPath, { language });

    expect(joinTexts(words)).toContain(expectedText);
  });

  it('spells a name as it is in the terms', async () => {
    const mediaPath = getReferencePath('speech/conversation_english/earnings21_4386541.opus');

    const words = await recognizeFile(recognizer, mediaPath, {
      ranges: [{ startFrame: 550, endFrame: 1150 }],
      terms: ['Michael Kupinski'],
    });

    expect(joinTexts(words)).toContain('Michael Kupinski');
  });

  it('distinguishes the three speakers of a call', async () => {
    const mediaPath = getReferencePath('speech/conversation_english/earnings21_4392809.opus');

    const words = await recognizeFile(recognizer, mediaPath, {
      ranges: [{ startFrame: 0, endFrame: 1500 }],
    });

    const speakers = words
      .map(({ speaker }) => speaker)
      .filter((speaker, index) => speaker !== words[index - 1]?.speaker);
    expect(speakers).toEqual(['Speaker 1', 'Speaker 2', 'Speaker 3']);
  });
});
