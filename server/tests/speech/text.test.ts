import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { joinChunks } from '../../src/engines/speech/text/chunk-joining.ts';
import { splitIntoParagraphs } from '../../src/engines/speech/text/paragraphs.ts';
import { createSegments } from '../../src/engines/speech/text/segments.ts';
import { respellTerms } from '../../src/engines/speech/text/term-spelling.ts';
import { createWords, joinTexts } from './fixtures.ts';

function createChunk(text: string, startSec: number, overlapSec = 0) {
  return { words: createWords(text, { startSec }), startSec, overlapSec };
}

function createTurn(text: string, startSec: number, speakerIndex = 0) {
  return createWords(text, { startSec }).map((word) => ({ ...word, speakerIndex }));
}

describe('joinChunks', () => {
  it('continues a sentence that the chunk boundary interrupted', () => {
    const chunks = [createChunk('We went to the.', 0), createChunk('To the old market.', 2, 2)];

    expect(joinTexts(joinChunks(chunks, 'en'))).toBe('We went to the old market.');
  });

  it('takes the punctuation at the boundary from the later chunk', () => {
    const chunks = [createChunk('Did you see Anna', 0), createChunk('see anna? She left.', 2, 2)];

    expect(joinTexts(joinChunks(chunks, 'en'))).toBe('Did you see Anna? She left.');
  });

  it('removes the overlap by time when the chunks share no word', () => {
    const chunks = [createChunk('We went to the', 0), createChunk('into a market.', 2, 2)];

    expect(joinTexts(joinChunks(chunks, 'en'))).toBe('We went to the market.');
  });

  it('completes the full stops and capitals of separate chunks', () => {
    const chunks = [
      createChunk('it rained', 0),
      createChunk('We left.', 10),
      createChunk('the end', 20),
    ];

    expect(joinTexts(joinChunks(chunks, 'en'))).toBe('It rained. We left. The end.');
  });

  it('adds no capital to Georgian', () => {
    expect(joinTexts(joinChunks([createChunk('გამარჯობა.', 0)], 'ka'))).toBe('გამარჯობა.');
  });
});

describe('respellTerms', () => {
  it.each([
    ['GitHub', 'Open git hub, please.', 'Open GitHub, please.'],
    ['DaVinci Resolve', 'Use Da Vinci resolve.', 'Use DaVinci Resolve.'],
    ['Yahoo!', 'Ask Yahoo!', 'Ask Yahoo!'],
    ["McDonald's", "At Mcdonald's today.", "At McDonald's today."],
    ['Frank', 'To be frank.', 'To be frank.'],
    ['IT', 'Take it home.', 'Take it home.'],
    ['Noel Hart', 'It was Noel. Hart left.', 'It was Noel. Hart left.'],
    ['Avery', 'It was a very good day.', 'It was a very good day.'],
    ['Peter', 'Ask Potter.', 'Ask Potter.'],
  ])('with the term %j, turns %j into %j', (term, text, expectedText) => {
    expect(joinTexts(respellTerms(createWords(text), [term]))).toBe(expectedText);
  });

  it.each([
    ['Alex Furman', "That is Alix Firman's.", "That is Alex Furman's."],
    ['Kupinski', 'Give Kupinsky a call.', 'Give Kupinski a call.'],
  ])('replaces doubtful words that sound like %j', (term, text, expectedText) => {
    const words = createWords(text, { confidence: 0.4 });

    expect(joinTexts(respellTerms(words, [term]))).toBe(expectedText);
  });

  it.each([
    ['Andoni', 'Press star and one.'],
    ['Theresa', "There's a door."],
  ])('does not take doubtful ordinary words for %j', (term, text) => {
    const words = createWords(text, { confidence: 0.4 });

    expect(joinTexts(respellTerms(words, [term]))).toBe(text);
  });

  it('gives a term the time of the words that it replaces', () => {
    const words = respellTerms(createWords('Open git hub now'), ['GitHub']);

    expect(words[1]).toMatchObject({ text: 'GitHub', startSec: 1, endSec: 3 });
  });
});

describe('splitIntoParagraphs', () => {
  it('starts a paragraph when the speaker changes', () => {
    const words = [...createTurn('Are you ready?', 0), ...createTurn('Yes.', 3, 1)];

    expect(splitIntoParagraphs(words, 'en').map(joinTexts)).toEqual(['Are you ready?', 'Yes.']);
  });

  it('starts a paragraph after a long pause', () => {
    const words = [...createTurn('Wait.', 0), ...createTurn('Now go.', 16)];

    expect(splitIntoParagraphs(words, 'en').map(joinTexts)).toEqual(['Wait.', 'Now go.']);
  });

  it('divides a long turn between sentences', () => {
    const sentence = `It ${'goes '.repeat(48)}on.`;
    const words = createTurn([sentence, sentence, sentence].join(' '), 0);

    expect(splitIntoParagraphs(words, 'en').map(({ length }) => length)).toEqual([50, 50, 50]);
  });

  it('divides a turn without punctuation at its longest pause', () => {
    const text = 'word '.repeat(60).trim();
    const words = [...createTurn(text, 0), ...createTurn(text, 61)];

    expect(splitIntoParagraphs(words, 'en').map(({ length }) => length)).toEqual([60, 60]);
  });
});

describe('createSegments', () => {
  const createWord = (startSec: number, endSec: number) => ({
    text: 'a',
    confidence: 1,
    speakerIndex: 0,
    startSec,
    endSec,
  });

  it('numbers the speakers in order of appearance', () => {
    const paragraphs = [
      createTurn('One.', 0, 2),
      createTurn('Two.', 1, 0),
      createTurn('Three.', 2, 2),
    ];

    const segments = createSegments(paragraphs, DEFAULT_FRAME_RATE, 100);

    expect(segments.map(({ speaker }) => speaker)).toEqual(['Speaker 1', 'Speaker 2', 'Speaker 1']);
  });

  it('gives a word from 1.001 s to 1.009 s one frame', () => {
    const [segment] = createSegments([[createWord(1.001, 1.009)]], DEFAULT_FRAME_RATE, 100);

    expect(segment.words).toEqual([{ text: 'a', confidence: 1, startFrame: 25, endFrame: 26 }]);
  });

  it('keeps any words in order, without overlap, inside the media', () => {
    const timeSec = fc.integer({ min: -100, max: 4100 }).map((timeMs) => timeMs / 1000);
    fc.assert(
      fc.property(fc.array(fc.tuple(timeSec, timeSec), { minLength: 1 }), (spans) => {
        const paragraph = spans.map((span) => createWord(...span));

        const [{ words }] = createSegments([paragraph], DEFAULT_FRAME_RATE, 100);

        words.forEach((word, index) => {
          expect(word.startFrame).toBeGreaterThanOrEqual(words[index - 1]?.endFrame ?? 0);
          expect(word.endFrame).toBeGreaterThan(word.startFrame);
          expect(word.endFrame).toBeLessThanOrEqual(100);
        });
      }),
    );
  });
});
