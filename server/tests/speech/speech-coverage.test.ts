import { describe, expect, it, vi } from 'vitest';
import { recognizeAllSpeech } from '../../src/engines/speech/speech-coverage.ts';
import type { TimedWord } from '../../src/engines/speech/words.ts';
import { createAnalyzedAudio, createWords, joinTexts } from './fixtures.ts';

const TWO_SENTENCES = createAnalyzedAudio(7, [0, 3], [4, 7]);

function createRecognizer(...results: TimedWord[][]) {
  return vi.fn(async () => ({ words: results.shift() ?? [] }));
}

describe('recognizeAllSpeech', () => {
  it('decodes once when the words cover the speech', async () => {
    const recognize = createRecognizer([
      ...createWords('One two three.'),
      ...createWords('Four five six.', { startSec: 4 }),
    ]);

    await recognizeAllSpeech(TWO_SENTENCES, recognize);

    expect(recognize).toHaveBeenCalledTimes(1);
  });

  it('recovers a skipped sentence by decoding the halves', async () => {
    const recognize = createRecognizer(
      createWords('One two three.'),
      createWords('One two three.'),
      createWords('Four five six.', { startSec: 0.6 }),
    );

    const words = await recognizeAllSpeech(TWO_SENTENCES, recognize);

    expect(joinTexts(words)).toBe('One two three. Four five six.');
    expect(words[3].startSec).toBeCloseTo(4, 1);
  });

  it.each([
    ['decodes once', 'no', 'One two three.', 1],
    ['decodes the halves', 'the skipped', 'One two three. And four five six.', 3],
  ])(
    '%s when the reference has %s words in a gap',
    async (_action, _words, text, expectedCount) => {
      const recognition = {
        words: createWords('One two three.'),
        referenceWords: createWords(text),
      };
      const recognize = createRecognizer().mockResolvedValueOnce(recognition);

      await recognizeAllSpeech(TWO_SENTENCES, recognize);

      expect(recognize).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('keeps the first result when the halves add only doubtful words', async () => {
    const recognize = createRecognizer(
      createWords('One two three.'),
      createWords('One two three.'),
      createWords('Ha ha ha.', { confidence: 0.2 }),
    );

    expect(joinTexts(await recognizeAllSpeech(TWO_SENTENCES, recognize))).toBe('One two three.');
  });

  it.each([
    [0.1, ''],
    [0.9, 'Yes.'],
  ])(
    'given faint voice activity and confidence %d, returns "%s"',
    async (confidence, expectedText) => {
      const audio = createAnalyzedAudio(1, [0.4, 0.5]);

      const words = await recognizeAllSpeech(
        audio,
        createRecognizer(createWords('Yes.', { confidence })),
      );

      expect(joinTexts(words)).toBe(expectedText);
    },
  );
});
