import { describe, expect, it } from 'vitest';
import { mergeHypotheses } from '../../src/engines/speech/english/merge.ts';
import { createCtcHypothesis, createWords, joinTexts } from './fixtures.ts';

const RARE_WORDS = ['weekak', 'alex'];

function mergeTexts(
  whisperText: string,
  ctcText: string,
  { whisperConfidence = 0.4, ctcConfidence = 0.95, terms = [] as string[] } = {},
) {
  const words = mergeHypotheses(
    createWords(whisperText, { confidence: whisperConfidence }),
    createCtcHypothesis(ctcText, ctcConfidence),
    { terms, isCommonWord: (text) => !RARE_WORDS.includes(text) },
  );
  return joinTexts(words);
}

describe('mergeHypotheses', () => {
  it.each([
    [
      'replaces a word and keeps its format',
      '"Press," he said.',
      'price he said',
      '"Price," he said.',
    ],
    ['replaces two words with one', 'A plaza followed.', 'applause followed', 'Applause followed.'],
    ['gives a common word no capital', 'A small Hubble.', 'a small house', 'A small house.'],
    ['keeps digits', 'It costs $25.', 'it costs twenty five dollars', 'It costs $25.'],
    ['keeps an acronym', 'The NFL won.', 'the and fell won', 'The NFL won.'],
    ['keeps a compound', 'A mid-size car.', 'a mid size car', 'A mid-size car.'],
    [
      'keeps words that the Conformer missed',
      'Stay away from me.',
      'stay me',
      'Stay away from me.',
    ],
    ['accepts no fragment of a word', 'Press start.', 'press st', 'Press start.'],
    ['inserts no filler', 'We won.', 'we um won', 'We won.'],
    [
      'inserts a parenthesis between commas',
      'It was good.',
      'it was you know good',
      'It was, you know, good.',
    ],
    ['inserts a repetition with a comma', 'See the end.', 'see the the end', 'See the, the end.'],
    [
      'moves the capital to an inserted first word',
      'Yes. We won.',
      'yes and we won',
      'Yes. And we won.',
    ],
    ['keeps the capital of a name', 'Alex won.', 'and alex won', 'And Alex won.'],
    [
      'restores a skipped sentence',
      'Yes. No.',
      'yes they all went back home no',
      'Yes. They all went back home. No.',
    ],
  ])('%s', (_description, whisperText, ctcText, expectedText) => {
    expect(mergeTexts(whisperText, ctcText)).toBe(expectedText);
  });

  it("keeps a word when Whisper's confidence is higher", () => {
    const text = mergeTexts('The press.', 'the price', {
      whisperConfidence: 0.95,
      ctcConfidence: 0.6,
    });

    expect(text).toBe('The press.');
  });

  it("rejects the Conformer's doubtful spelling of a rare word", () => {
    expect(mergeTexts('Next week.', 'next weekak', { ctcConfidence: 0.7 })).toBe('Next week.');
  });

  it("keeps one of the user's terms", () => {
    expect(mergeTexts('Ask Proog.', 'ask brook', { terms: ['Proog'] })).toBe('Ask Proog.');
  });
});
