import { describe, expect, it } from 'vitest';
import { assignSpeakers } from '../../src/engines/speech/speakers/assignment.ts';
import { listPhraseSpans } from '../../src/engines/speech/speakers/phrases.ts';
import { createVoiceSample } from '../../src/engines/speech/speakers/voice-samples.ts';
import { createWords } from './fixtures.ts';

const EMBEDDING_BY_VOICE: Record<string, number[]> = {
  A: [1, 0, 0],
  B: [0, 1, 0],
  C: [0, 0, 1],
  /** Resembles A a little. */
  a: [0.4, 0, 0.92],
  /** Slightly nearer to B than to A. */
  '?': [0.7, 0.71, 0],
};

/** Each character of `voices` is a phrase of 2 s. Returns a speaker number for each. */
function labelPhrases(voices: string, speakerCount?: number) {
  const words = [...voices].map((_, index) => ({
    text: 'Hello.',
    confidence: 1,
    startSec: 2 * index,
    endSec: 2 * index + 2,
  }));
  const samples = words.map((word, index) =>
    createVoiceSample(word, Float32Array.from(EMBEDDING_BY_VOICE[voices[index]])),
  );
  const indexes = assignSpeakers(words, samples, { language: 'en', speakerCount }).map(
    (word) => word.speakerIndex,
  );
  const distinctIndexes = [...new Set(indexes)];
  return indexes.map((index) => distinctIndexes.indexOf(index) + 1).join('');
}

describe('assignSpeakers', () => {
  it('finds the number of speakers', () => {
    expect(labelPhrases('AABBACCB')).toBe('11221332');
  });

  it('gives an ambiguous phrase to the speaker around it', () => {
    expect(labelPhrases('AA?AABBBBBBBBBB')).toBe('111112222222222');
  });

  it('treats a little speech in a similar voice as the same speaker', () => {
    expect(labelPhrases(`${'A'.repeat(30)}aaA`)).toBe('1'.repeat(33));
  });

  it('separates similar voices that share a short conversation', () => {
    expect(labelPhrases('AAAAAaaAAAAA')).toBe('111112211111');
  });

  it('separates similar voices when speakerCount is higher', () => {
    expect(labelPhrases(`${'A'.repeat(30)}aaA`, 2)).toBe(`${'1'.repeat(30)}221`);
  });

  it('finds no more speakers than speakerCount', () => {
    expect(labelPhrases('AAABBCC', 1)).toBe('1111111');
  });

  it('recognises a speaker who returns after many phrases', () => {
    expect(labelPhrases(`AA${'B'.repeat(500)}AA`)).toBe(`11${'2'.repeat(500)}11`);
  });

  it('returns one speaker without voice samples', () => {
    const words = assignSpeakers(createWords('Hello there.'), [], { language: 'en' });

    expect(words.map(({ speakerIndex }) => speakerIndex)).toEqual([0, 0]);
  });
});

describe('listPhraseSpans', () => {
  it.each([
    ['a sentence end', createWords('Ready now? Yes.'), [0, 2]],
    ['a pause', [...createWords('and so'), ...createWords('right', { startSec: 3 })], [0, 3]],
    ['the comma of a long phrase', createWords('one two three, four five six seven eight'), [0, 3]],
  ])('starts a phrase at %s', (_description, words, expectedStartsSec) => {
    expect(listPhraseSpans(words, 'en').map(({ startSec }) => startSec)).toEqual(expectedStartsSec);
  });
});
