import { availableParallelism } from 'node:os';
import { describe, expect, it } from 'vitest';
import { readSpeechSettings } from '../../src/engines/speech/settings.ts';
import { createWhisperRecognizer } from '../../src/engines/speech/whisper-recognizer.ts';
import { listWhisperLanguages } from '../../src/engines/speech/whisper/languages.ts';

describe('readSpeechSettings', () => {
  it('requires WHISPER_MODEL when there is no default', () => {
    expect(() => readSpeechSettings({})).toThrow('WHISPER_MODEL');
  });

  it('prefers WHISPER_MODEL to the default', () => {
    expect(readSpeechSettings({ WHISPER_MODEL: 'turbo' }, 'base').whisperSize).toBe('turbo');
  });

  it('uses the available cores by default', () => {
    expect(readSpeechSettings({}, 'base').threadCount).toBe(availableParallelism());
  });

  it('rejects a SPEECH_THREAD_COUNT of 0', () => {
    expect(() => readSpeechSettings({ SPEECH_THREAD_COUNT: '0' }, 'base')).toThrow(
      'SPEECH_THREAD_COUNT',
    );
  });
});

describe('createWhisperRecognizer', () => {
  it('names the command that downloads missing models', () => {
    const settings = readSpeechSettings({ MODEL_DIRECTORY: '/nonexistent' }, 'turbo');

    expect(() => createWhisperRecognizer(settings)).toThrow(
      'npm --prefix server run --silent cli -- download-models sherpa-onnx-whisper-turbo',
    );
  });
});

describe('listWhisperLanguages', () => {
  it.each([
    ['base', false],
    ['turbo', true],
  ] as const)('for %s, includes Cantonese: %s', (size, isIncluded) => {
    expect(listWhisperLanguages(size).includes('yue')).toBe(isIncluded);
  });
});
