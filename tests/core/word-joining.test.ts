import { joinWords } from '../../core/word-joining.ts';

const buildWords = (...texts: string[]) => texts.map((text) => ({ text }));

it('joins English words with spaces', () => {
  expect(joinWords(buildWords('Hello,', 'world.'), 'en')).toBe('Hello, world.');
});

it('joins Japanese words without spaces', () => {
  expect(joinWords(buildWords('𠮷野', 'さん', 'の', '映画。'), 'ja')).toBe('𠮷野さんの映画。');
});

it('keeps the space inside a Latin name in Japanese', () => {
  expect(joinWords(buildWords('Final', 'Cut', 'で', '編集'), 'ja')).toBe('Final Cutで編集');
});
