import { describe, expect, it } from 'vitest';
import { joinWords } from '../../../core/word-joining.ts';
import { createTokenProposer } from '../../src/engines/speech/whisper/draft.ts';
import { findRowStarts } from '../../src/engines/speech/whisper/dynamic-time-warping.ts';
import { groupTokensIntoWords } from '../../src/engines/speech/whisper/word-grouping.ts';
import { decodeWithFakeWhisper } from './fake-whisper.ts';
import { createTokenizer, createWords } from './fixtures.ts';

describe('decodeWords', () => {
  it('finds the likeliest text although its first token is not the likeliest', async () => {
    const probabilities = { ' I scream.': 0.3, ' I screamed.': 0.3, ' Ice cream.': 0.4 };

    expect(await decodeWithFakeWhisper(probabilities)).toBe('Ice cream.');
  });

  it('keeps one copy of a phrase on which the decoder loops', async () => {
    const text = ` Well,${' thank you.'.repeat(30)}`;

    expect(await decodeWithFakeWhisper({ [text]: 1 })).toBe('Well, thank you.');
  });

  it('keeps a sentence that is said twice', async () => {
    const text = 'Please stand clear of the doors. Please stand clear of the doors.';

    expect(await decodeWithFakeWhisper({ [` ${text}`]: 1 })).toBe(text);
  });
});

describe('decodeWords with the Conformer', () => {
  it.each([
    ['a misheard word', 'The press rose.', 'The price rose.', 'the price rose'],
    ['a word without its ending', 'All market fell.', 'All markets fell.', 'all markets fell'],
    ['a skipped sentence', 'Yes. No.', 'Yes. They left. No.', 'yes they left no'],
    ['an early end', 'Yes.', 'Yes. They left.', 'yes they left'],
    ['an invented ending', 'Yes. Thanks for watching.', 'Yes.', 'yes _ _'],
  ])('corrects %s', async (_description, likelyText, expectedText, conformerText) => {
    const probabilities = { [` ${likelyText}`]: 0.9, [` ${expectedText}`]: 0.1 };

    expect(await decodeWithFakeWhisper(probabilities, { conformerText })).toBe(expectedText);
  });

  it.each([
    ['digits', 'Pay 25 now.', 'Pay twenty five now.', 'pay twenty five now'],
    ['an acronym', 'The NFL won.', 'The and fell won.', 'the and fell won'],
    ['a text without fillers', 'We won.', 'We um won.', 'we um won'],
  ])('keeps %s', async (_description, expectedText, unlikelyText, conformerText) => {
    const probabilities = { [` ${expectedText}`]: 0.9, [` ${unlikelyText}`]: 0.1 };

    expect(await decodeWithFakeWhisper(probabilities, { conformerText })).toBe(expectedText);
  });

  it("keeps Whisper's word when the Conformer is unsure", async () => {
    const text = await decodeWithFakeWhisper(
      { ' The press.': 0.9, ' The price.': 0.1 },
      { conformerText: 'the price', conformerConfidence: 0.5 },
    );

    expect(text).toBe('The press.');
  });

  it("keeps Whisper's words when the Conformer hears none", async () => {
    const text = await decodeWithFakeWhisper({ ' Stay away.': 1 }, { conformerText: '_' });

    expect(text).toBe('Stay away.');
  });
});

describe('decodeWords with terms', () => {
  it('prefers a term to a likelier word', async () => {
    const probabilities = { ' Ask Brook.': 0.9, ' Ask Proog.': 0.1 };

    expect(await decodeWithFakeWhisper(probabilities, { terms: ['Proog'] })).toBe('Ask Proog.');
  });

  it('chooses a very unlikely term that sounds as close as the likely word', async () => {
    const text = await decodeWithFakeWhisper(
      { ' Ask Christy.': 0.995, ' Ask Christie.': 0.005 },
      { terms: ['Christie'], conformerText: 'ask christi' },
    );

    expect(text).toBe('Ask Christie.');
  });

  it('does not insert a term that the Conformer does not hear', async () => {
    const text = await decodeWithFakeWhisper(
      { ' Ask Brook.': 0.6, ' Ask Proog.': 0.4 },
      { terms: ['Proog'], conformerText: 'ask brook' },
    );

    expect(text).toBe('Ask Brook.');
  });
});

describe('createTokenProposer', () => {
  it.each([
    ['the rest of the draft', ' ab c', 'd ef'],
    ['nothing after text that the draft lacks', ' xy', ''],
  ])('proposes %s', (_description, text, expectedText) => {
    const tokenizer = createTokenizer();
    const proposeTokens = createTokenProposer(tokenizer, createWords('ab cd ef'));

    expect(tokenizer.decodeTokens(proposeTokens(tokenizer.encodeText(text)))).toBe(expectedText);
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

  it('keeps the space between two Thai sentences', () => {
    const words = groupTokensIntoWords(splitIntoBytes(' สวัสดีครับ ขอบคุณครับ'), 'th');

    expect(joinWords(words, 'th')).toBe('สวัสดีครับ ขอบคุณครับ');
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
