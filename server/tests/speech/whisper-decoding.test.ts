import { describe, expect, it, vi } from 'vitest';
import { findRowStarts } from '../../src/engines/speech/whisper/dynamic-time-warping.ts';
import type { WhisperMetadata } from '../../src/engines/speech/whisper/metadata.ts';
import { createTermBiaser } from '../../src/engines/speech/whisper/term-bias.ts';
import { decodeWords } from '../../src/engines/speech/whisper/text-decoding.ts';
import { groupTokensIntoWords } from '../../src/engines/speech/whisper/word-grouping.ts';
import { createTokenizer, createWords, joinTexts } from './fixtures.ts';

const METADATA: WhisperMetadata = {
  melBinCount: 80,
  encoderLayerCount: 1,
  encoderHeadCount: 1,
  decoderLayerCount: 1,
  decoderHeadCount: 1,
  decoderHeadSize: 1,
  maxTokenCount: 448,
  endToken: 256,
  startToken: 257,
  promptToken: 258,
  transcribeToken: 259,
  languageTokens: { en: 260 },
  noTimestampsToken: 261,
  nonSpeechTokens: [],
};
const VOCABULARY = { metadata: METADATA, tokenizer: createTokenizer() };
const OPTIONS = { language: 'en', terms: [], draftWords: [] };

/** A decoder that predicts the bytes of `text`, and the end token after any other input. */
function createFakeSequence(text: string) {
  const { endToken, noTimestampsToken } = METADATA;
  const textTokens = [...Buffer.from(text)];
  let history: number[] = [];
  const predictLogits = (tokens: number[]) => {
    const decodedTokens = tokens.slice(tokens.indexOf(noTimestampsToken) + 1);
    const isPrefix = decodedTokens.every((token, index) => token === textTokens[index]);
    const nextToken = isPrefix ? textTokens.at(decodedTokens.length) : undefined;
    return new Float32Array(endToken + 1).with(nextToken ?? endToken, 20);
  };
  return {
    appendTokens: vi.fn(async (tokens: readonly number[], predictionCount: number) => {
      const predictions = tokens.map((_, index) =>
        predictLogits([...history, ...tokens.slice(0, index + 1)]),
      );
      history = [...history, ...tokens];
      return predictions.slice(-predictionCount);
    }),
    removeLastTokens(removedCount: number) {
      history.length -= removedCount;
    },
  };
}

/** Decodes with a decoder that predicts the next of `texts` on each attempt. */
async function decodeTexts(...texts: string[]) {
  return joinTexts(
    await decodeWords(VOCABULARY, () => createFakeSequence(texts.shift() ?? ''), OPTIONS),
  );
}

describe('decodeWords', () => {
  const longText = Array.from({ length: 40 }, (_, index) => index).join(' ');

  it("returns the decoder's text when the draft is partly wrong", async () => {
    const draftWords = createWords('the quack brown box');

    const words = await decodeWords(
      VOCABULARY,
      () => createFakeSequence(' The quick, brown fox.'),
      { ...OPTIONS, draftWords },
    );

    expect(joinTexts(words)).toBe('The quick, brown fox.');
  });

  it('decodes several tokens in a pass when the draft is correct', async () => {
    const sequence = createFakeSequence(' abcdefghijklm');

    await decodeWords(VOCABULARY, () => sequence, {
      ...OPTIONS,
      draftWords: createWords('abcdefghijklm'),
    });

    expect(sequence.appendTokens).toHaveBeenCalledTimes(5);
  });

  it('keeps one copy of a phrase on which the decoder loops', async () => {
    expect(await decodeTexts(` Well,${' thank you.'.repeat(30)}`)).toBe('Well, thank you.');
  });

  it('keeps a sentence that is said twice', async () => {
    const text = 'Please stand clear of the doors. Please stand clear of the doors.';

    expect(await decodeTexts(text)).toBe(text);
  });

  it('decodes a long text without punctuation again', async () => {
    expect(await decodeTexts(longText, `${longText}.`)).toBe(`${longText}.`);
  });

  it('discards a second attempt that has different words', async () => {
    expect(await decodeTexts(longText, 'I think that is right.')).toBe(longText);
  });
});

describe('groupTokensIntoWords', () => {
  const splitIntoBytes = (text: string) =>
    [...Buffer.from(text)].map((byte) => ({ bytes: Buffer.of(byte), probability: 1 }));

  it.each([
    ['fr', ' « Ça va ? » Très bien !', ['«Ça', 'va?»', 'Très', 'bien!']],
    ['en', ' - Marks & Spencer\u0000', ['Marks', '&', 'Spencer']],
    ['zh-Hans', '你好,世界。', ['你好，', '世界。']],
    ['en', ' ...', []],
  ])('groups the bytes of %s text %j', (language, text, expectedTexts) => {
    const words = groupTokensIntoWords(splitIntoBytes(text), language);

    expect(words.map((word) => word.text)).toEqual(expectedTexts);
  });

  it('gives a word the lowest probability of its tokens, apart from punctuation', () => {
    const tokens = [
      { bytes: Buffer.from(' Cue'), probability: 0.9 },
      { bytes: Buffer.from('finch'), probability: 0.6 },
      { bytes: Buffer.from(','), probability: 0.2 },
    ];

    expect(groupTokensIntoWords(tokens, 'en')).toEqual([{ text: 'Cuefinch,', confidence: 0.6 }]);
  });
});

describe('WhisperTokenizer', () => {
  it('merges the pair with the lowest id first', () => {
    expect(createTokenizer(['bc', 'ab']).encodeText('abc')).toEqual([97, 256]);
  });
});

describe('createTermBiaser', () => {
  it.each([
    ['', ' ', 0],
    [' ', 'E', 3],
    [' E', 'm', 6],
    [' A', 'm', undefined],
  ])('after %j, biases %j by %s', (text, nextCharacter, expectedBias) => {
    const getBiases = createTermBiaser(createTokenizer(), ['Emo'], 'en');

    expect(getBiases([...Buffer.from(text)]).get(nextCharacter.charCodeAt(0))).toBe(expectedBias);
  });
});

describe('findRowStarts', () => {
  it('follows the highest scores without moving backwards', () => {
    const scores = [
      Float32Array.of(1, 1, 0, 0, 0, 0),
      Float32Array.of(0, 0, 1, 1, 1, 0),
      Float32Array.of(2, 0, 0, 0, 0, 1),
    ];

    expect(findRowStarts(scores)).toEqual([0, 2, 5]);
  });
});
