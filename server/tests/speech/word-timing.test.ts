import { describe, expect, it } from 'vitest';
import { findWordEdges } from '../../src/engines/speech/audio/word-edges.ts';
import { refineWordBoundary } from '../../src/engines/speech/english/boundary-refinement.ts';
import { alignWordsByCtc } from '../../src/engines/speech/english/ctc-alignment.ts';
import { createWords, simulateConformer } from './fixtures.ts';

const FLAT = new Float32Array(500);
const FLAT_LEVELS = { total: FLAT, voicing: FLAT, hiss: FLAT };

function alignText(text: string, ctcText: string) {
  return alignWordsByCtc(createWords(text), simulateConformer(ctcText), FLAT_LEVELS);
}

describe('alignWordsByCtc', () => {
  it('starts each word shortly before its first token', () => {
    const words = alignText('Go home.', '_ go _ home');

    expect(words?.map(({ startSec }) => startSec.toFixed(3))).toEqual(['0.965', '2.115']);
  });

  it('gives digits the time of the spoken number', () => {
    const words = alignText('Pay $25 now.', 'pay _ twenty five _ now');

    expect(words?.[1]).toMatchObject({
      startSec: expect.closeTo(1.195),
      lastSoundSec: expect.closeTo(1.96),
    });
  });

  it('returns null when the audio is too short for the text', () => {
    expect(alignText('Far too many words.', 'a')).toBeNull();
  });
});

describe('refineWordBoundary', () => {
  it('moves the start of a sibilant to where voicing falls and hiss rises', () => {
    const levels = {
      total: FLAT,
      voicing: FLAT.slice().fill(-4, 106),
      hiss: FLAT.slice().fill(4, 106),
    };

    expect(refineWordBoundary(1, 'the', 'sea', levels)).toBeCloseTo(1.05, 2);
  });

  it('moves a boundary between like sounds towards a dip in level', () => {
    const levels = { ...FLAT_LEVELS, total: FLAT.slice().fill(-8, 103, 106) };

    expect(refineWordBoundary(1, 'go', 'on', levels)).toBeCloseTo(1.02, 2);
  });
});

describe('findWordEdges', () => {
  const levelsWithPause = new Float32Array(300).fill(-10, 100, 200);
  const createWord = (startSec: number, lastSoundSec: number) => ({
    text: 'word',
    confidence: 1,
    startSec,
    lastSoundSec,
  });

  it('ends a word where the next one starts', () => {
    const [word] = findWordEdges([createWord(0.1, 0.3), createWord(0.5, 0.8)], levelsWithPause);

    expect(word.endSec).toBe(0.5);
  });

  it('ends a word where a pause starts', () => {
    const [word] = findWordEdges([createWord(0.5, 0.9), createWord(2, 2.3)], levelsWithPause);

    expect(word.endSec).toBe(1);
  });

  it('moves a start out of a pause', () => {
    const [word] = findWordEdges([createWord(1.2, 2.3)], levelsWithPause);

    expect(word.startSec).toBe(2);
  });
});
