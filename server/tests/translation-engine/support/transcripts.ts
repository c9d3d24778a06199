import { getDefaultStyle } from '../../../../core/cues/style.ts';
import { DEFAULT_FRAME_RATE } from '../../../../core/frames.ts';
import type { TranscriptTranslationRequest } from '../../../src/engines/translation/translate-transcript.ts';
import { createFakeTranslator } from '../../support/fake-translator.ts';

const FRAMES_PER_CUE = 100;

/** Returns adjacent cues of 100 frames each, with the ids cue-0, cue-1 and so on. */
export function createCues(...texts: string[]) {
  return texts.map((text, index) => ({
    id: `cue-${index}`,
    startFrame: index * FRAMES_PER_CUE,
    endFrame: (index + 1) * FRAMES_PER_CUE,
    text,
  }));
}

/** By default, translates from English to Spanish with the fake translator. */
export function createRequest(
  overrides: Partial<TranscriptTranslationRequest>,
): TranscriptTranslationRequest {
  return {
    translator: createFakeTranslator(),
    sourceLanguage: 'en',
    targetLanguage: 'es',
    segments: [],
    cues: [],
    style: getDefaultStyle(overrides.targetLanguage ?? 'es', DEFAULT_FRAME_RATE),
    frameRate: DEFAULT_FRAME_RATE,
    ...overrides,
  };
}

export function createFixedTranslator(translation: string) {
  return createFakeTranslator({ translateSentence: () => translation });
}

export function listTexts(items: readonly { text: string }[]) {
  return items.map(({ text }) => text);
}
