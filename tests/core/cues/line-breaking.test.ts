import { breakLines } from '../../../core/cues/line-breaking.ts';
import { getTextWidth } from '../../../core/cues/text-width.ts';

const buildStyle = (maxCharsPerLine: number) => ({
  maxCharsPerLine,
  maxLines: 2,
  minDurationFrames: 20,
});

it.each([
  ['Cafe\u0301', 4],
  ['𠮷野さん', 8],
  ['한국', 4],
  ['שָׁלוֹם', 4],
])('measures %s as %i columns', (text, expectedWidth) => {
  expect(getTextWidth(text)).toBe(expectedWidth);
});

it('joins lines that fit on one', () => {
  expect(breakLines('We start\nat noon.', 'en', buildStyle(42))).toBe('We start at noon.');
});

it.each([
  ['after punctuation', 'en', 42, 'When the light went,\nwe packed every camera away.'],
  ['before a conjunction', 'en', 42, 'We shot the harbour scene twice\nbecause the sound failed.'],
  [
    'before a preposition, not after its article',
    'en',
    42,
    'She left every memory card\nin the glove box yesterday.',
  ],
  ['outside a name', 'en', 42, 'Yesterday Maria Elena Okafor\ndirected seven scenes.'],
  [
    'by the function words of the language',
    'es',
    42,
    'Dejamos todas las cámaras\nen el coche del director.',
  ],
  [
    'before a conjunction of two words',
    'en',
    42,
    'The harbour scene stayed in the cut\neven though nobody liked it much.',
  ],
  [
    'before a subject, not after it',
    'en',
    42,
    'Every editor here says\nthat there is more material coming.',
  ],
  ['an overlong word at its hyphen', 'de', 20, 'Farbkorrektur-\nArbeitsplatz'],
  ['an overlong word at the line limit', 'de', 20, 'Geschwindigkeitsbegr\nenzungen'],
  ['Chinese after a particle', 'zh-Hans', 20, '昨天导演看了\n这部新电影预告。'],
  ['Chinese before a conjunction', 'zh-Hans', 20, '他们买相机\n和三脚架送导演。'],
  ['Chinese outside a foreign name', 'zh-Hans', 20, '我们采访了\n克雷格·哈勒姆。'],
  ['Japanese after a particle', 'ja', 26, '𠮷野さんの新しい映画を\n昨日見ました。'],
])('breaks %s', (_, language, maxCharsPerLine, expectedText) => {
  const separator = expectedText.includes(' ') ? ' ' : '';
  const text = expectedText.replace('\n', separator);

  expect(breakLines(text, language, buildStyle(maxCharsPerLine))).toBe(expectedText);
});

it('breaks Thai at its space', () => {
  expect(breakLines('ฝนตกหนัก เราหยุดถ่ายทำภาพยนตร์', 'th', buildStyle(20))).toBe(
    'ฝนตกหนัก\nเราหยุดถ่ายทำภาพยนตร์',
  );
});

it('keeps French spaced punctuation with its word', () => {
  expect(breakLines('Tu viens demain ? Oui, demain matin.', 'fr', buildStyle(20))).toBe(
    'Tu viens demain ?\nOui, demain matin.',
  );
});

it('keeps the text around a compound that is wider than a line', () => {
  expect(breakLines('A drag-and-drop-grading', 'en', buildStyle(20))).toBe(
    'A drag-\nand-drop-grading',
  );
});

it('adds lines when the text cannot fit the style', () => {
  const text = 'Seventeen cameras recorded seventeen angles yesterday without dropping anything';

  expect(breakLines(text, 'en', buildStyle(20))).toBe(
    'Seventeen cameras\nrecorded seventeen\nangles yesterday\nwithout dropping\nanything',
  );
});
