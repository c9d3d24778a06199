import { describe, expect, it } from 'vitest';
import { calculateSum } from '../../src/engines/speech/vectors.ts';
import {
  pairPositions,
  selectPositions,
} from '../../src/engines/speech/whisper/encoder-positions.ts';
import { createAnalyzedAudio } from './fixtures.ts';

describe('selectPositions', () => {
  const { speechProbabilities } = createAnalyzedAudio(6, [0, 2], [4, 6]);
  const positions = selectPositions(speechProbabilities, 300);

  it('gives the positions a total weight of 30 s', () => {
    expect(calculateSum(positions.map(({ weight }) => weight))).toBe(1500);
  });

  it.each([
    ['speech', 0, 100, 1],
    ['a pause', 120, 180, 4],
    ['the padding', 400, 1400, 24],
  ])('gives the positions in %s their weight', (_description, start, end, expectedWeight) => {
    const selected = positions.filter(({ position }) => start <= position && position < end);

    expect(new Set(selected.map(({ weight }) => weight))).toEqual(new Set([expectedWeight]));
  });
});

describe('pairPositions', () => {
  it('pairs the positions of the audio, apart from the first', () => {
    const positions = Array.from({ length: 7 }, (_, position) => ({ position, weight: 1 }));

    expect(pairPositions(positions, 5)).toEqual([[0], [1, 2], [3, 4], [5], [6]]);
  });
});
