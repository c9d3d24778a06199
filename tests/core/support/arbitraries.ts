import * as fc from 'fast-check';
import { getDefaultStyle } from '../../../core/cues/style.ts';
import { countFrames, STANDARD_FRAME_RATES } from '../../../core/frames.ts';
import { CHARS_PER_LINE_RANGE, LINES_PER_CUE_RANGE } from '../../../core/limits.ts';
import type { FrameRate } from '../../../core/model.ts';
import { buildContext, buildSegmentFromWords } from './fixtures.ts';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

/** Has no filler and no word whose repetition is a stutter, so cues must show every word. */
const VOCABULARY_BY_LANGUAGE: Record<string, string> = {
  en: 'You see camera, with of editor Dr. Okafor finished. Why? because light 2026 R&D state-of-the-art-grading-suite https://example.com/a/very/long/address/that/fits/on/no/subtitle/line',
  de: 'mit Kamera läuft, weil Schnitt. um er Donaudampfschifffahrtsgesellschaftskapitän',
  he: 'NASA שיגרה 3 לוויינים! של שָׁלוֹם, היום',
  ja: '昨日 は 東京駅 で 会って、 𠮷野 さん 映画 話しました。 「カメラ」 Premiere',
  th: 'วันนี้ เรา ถ่ายทำ ภาพยนตร์ ที่ กรุงเทพมหานคร',
};

function createWordArbitrary(language: string) {
  return fc.record({
    text: fc.constantFrom(...VOCABULARY_BY_LANGUAGE[language].split(' ')),
    pauseSec: fc.constantFrom(0, 0, 0, 0, 0, 0, 0.1, 0.4, 1, 3),
    durationSec: fc.constantFrom(0.3, 0.2, 0.4, 0.7, 0.001),
  });
}

function buildSegments(
  paragraphs: { text: string; pauseSec: number; durationSec: number }[][],
  language: string,
  frameRate: FrameRate,
) {
  let endFrame = 0;
  return paragraphs.map((paragraph) => {
    const words = paragraph.map(({ text, pauseSec, durationSec }) => {
      const startFrame = endFrame + countFrames(pauseSec, frameRate);
      endFrame = startFrame + countFrames(durationSec, frameRate);
      return { text, startFrame, endFrame, confidence: 0.8 };
    });
    return buildSegmentFromWords(words, { language });
  });
}

/** A transcript with any allowed style, frame rate and shot changes, and words to type into it. */
export const projectArbitrary = fc
  .constantFrom(...Object.keys(VOCABULARY_BY_LANGUAGE))
  .chain((language) =>
    fc
      .record({
        paragraphs: fc.array(
          fc.array(createWordArbitrary(language), { minLength: 1, maxLength: 40, size: 'max' }),
          { minLength: 1, maxLength: 4 },
        ),
        typedWords: fc.array(createWordArbitrary(language), { maxLength: 4 }),
        frameRate: fc.constantFrom(...STANDARD_FRAME_RATES),
        maxCharsPerLine: fc.integer(CHARS_PER_LINE_RANGE),
        maxLines: fc.integer(LINES_PER_CUE_RANGE),
        shotChangeFrames: fc.uniqueArray(fc.integer({ min: 1, max: 1500 })),
        trailingFrames: fc.constantFrom(0, 100),
      })
      .map(({ paragraphs, typedWords, frameRate, shotChangeFrames, trailingFrames, ...limits }) => {
        const segments = buildSegments(paragraphs, language, frameRate);
        const context = buildContext({
          language,
          frameRate,
          style: { ...getDefaultStyle(language, frameRate), ...limits },
          shotChangeFrames: [...shotChangeFrames].sort((first, second) => first - second),
          frameCount: segments[segments.length - 1].endFrame + trailingFrames,
        });
        return { segments, context, typedWords };
      }),
  );

/** Returns the text of `items` without whitespace, which line breaking may change. */
export function concatenateTexts(items: readonly { text: string }[]) {
  return items.map((item) => item.text.replace(/\s/g, '')).join('');
}

/** Runs `assertCase` on the same pseudo-random values of `arbitrary` in every test run. */
export function assertProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  assertCase: (value: Value) => void,
) {
  fc.assert(fc.property(arbitrary, assertCase), PROPERTY_OPTIONS);
}
