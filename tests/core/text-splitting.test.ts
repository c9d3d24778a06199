import { splitText, splitWords } from '../../core/text-splitting.ts';
import { joinWords } from '../../core/word-joining.ts';

it.each([
  ['en', ' Hello,\n  world. ', ['Hello,', 'world.']],
  ['en', ' \n', []],
  ['ja', '「𠮷野」さん、Final Cutで', ['「𠮷', '野」', 'さ', 'ん、', 'Final', 'Cut', 'で']],
  ['th', 'เราที่', ['เรา', 'ที่']],
])('splits %s text %j', (language, text, expectedTexts) => {
  expect(splitText(text, language)).toEqual(expectedTexts);
});

it.each([
  ['ja', '昨日はFinal Cut Proで、𠮷野さんの「映画」を3本編集しました。'],
  ['zh-Hans', '他说：“我们在2026年用iPhone拍摄。”'],
  ['zh-Hans', '我们用 iPhone 拍摄'],
  ['th', 'สวัสดีครับ วันนี้เราถ่ายทำ 3 ฉาก'],
])('joins the words of %s text %j to the same text', (language, text) => {
  expect(joinWords(splitWords(text, language), language)).toBe(text);
});
