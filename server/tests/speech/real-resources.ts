import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { isModelInstalled } from '../../src/engines/models/model-directory.ts';
import type { RecognitionRequest, SpeechRecognizer } from '../../src/engines/speech/recognizer.ts';
import { listSpeechModelNames, readSpeechSettings } from '../../src/engines/speech/settings.ts';
import { getMediaTimebase, probeMedia } from '../../src/ffmpeg/probe.ts';
import { checkResource, getReferencePath } from '../support/optional-resources.ts';

export const SETTINGS = readSpeechSettings({
  ...process.env,
  WHISPER_MODEL: 'base',
  SPEECH_THREAD_COUNT: '1',
});

/** One sentence of 7 s from LibriSpeech. By its labels, "doctrine" starts at 1.19 s. */
export const SENTENCE_PATH = getReferencePath(
  'speech/read_english/librispeech_clean_1673-143396-0007.opus',
);

export function hasSpeechModels(): boolean {
  const isInstalled = (name: string) => isModelInstalled(SETTINGS.modelDirectory, name);
  return checkResource('models', listSpeechModelNames(SETTINGS).every(isInstalled));
}

export async function recognizeFile(
  recognizer: SpeechRecognizer,
  mediaPath: string,
  overrides: Partial<RecognitionRequest> = {},
) {
  const media = await probeMedia(mediaPath);
  const { frameRate } = getMediaTimebase(media, DEFAULT_FRAME_RATE);
  const segments = await recognizer.recognize({
    mediaPath,
    media,
    frameRate,
    language: 'en',
    ...overrides,
  });
  return segments.flatMap(({ speaker, words }) => words.map((word) => ({ ...word, speaker })));
}
