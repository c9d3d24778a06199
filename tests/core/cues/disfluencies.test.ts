import { removeDisfluencies } from '../../../core/cues/disfluencies.ts';
import { buildSegment, listTexts } from '../support/fixtures.ts';

const cleanText = (text: string, language: string) =>
  listTexts(removeDisfluencies(buildSegment(text).words, language)).join(' ');

it.each([
  ['en', 'Um, we start.', 'We start.'],
  ['en', 'Well, uh, we start.', 'Well, we start.'],
  ['en', 'Take the, uh, camera.', 'Take the camera.'],
  ['en', 'We stopped, um. Then', 'We stopped. Then'],
  ['en', 'I, I, I think so.', 'I think so.'],
  ['en', 'The the camera broke.', 'The camera broke.'],
  ['en', 'It rose in, in, in October.', 'It rose in October.'],
  ['en', 'Is any- anything left?', 'Is anything left?'],
  ['en', 'On the, on the left.', 'On the left.'],
  ['en', 'No, um, we left.', 'No, we left.'],
  ['en', 'Um.', ''],
  ['de', 'Äh, er kommt um acht.', 'Er kommt um acht.'],
  ['ja', 'えーと、 映画 です。', '映画 です。'],
])('cleans %s text: %s', (language, text, expectedText) => {
  expect(cleanText(text, language)).toBe(expectedText);
});

it.each([
  ['en', 'She had had a very, very long day.'],
  ['en', 'A 35 mm lens in the ER.'],
  ['en', 'I know that that user can log in in time.'],
  ['en', 'It is what we paid for for years.'],
  ['en', 'Uh oh. Uh-huh.'],
  ['en', 'Take vitamin A a day early.'],
  ['en', 'So do I. I agree.'],
  ['de', 'Die U- und S-Bahn.'],
  ['fr', 'Nous nous levons.'],
  ['pt', 'Um filme.'],
])('keeps every word of %s text: %s', (language, text) => {
  expect(cleanText(text, language)).toBe(text);
});
