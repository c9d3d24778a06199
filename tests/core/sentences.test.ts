import { splitSentences } from '../../core/sentences.ts';
import { buildSegment, listTexts } from './support/fixtures.ts';

it.each([
  ['en', 'It rained. Did it? Yes', ['It rained.', 'Did it?', 'Yes']],
  ['en', 'He said "stop." We did.', ['He said "stop."', 'We did.']],
  ['en', 'Dr. J. Okafor met the U.S. Navy.', ['Dr. J. Okafor met the U.S. Navy.']],
  ['en', 'So did I. No. Take No. 5.', ['So did I.', 'No.', 'Take No. 5.']],
  ['en', 'Lights etc. were late. iPhones helped.', ['Lights etc. were late.', 'iPhones helped.']],
  ['de', 'Am 3. Oktober. Danach', ['Am 3. Oktober.', 'Danach']],
  ['es', 'Hola, Sra. Ruiz. ¿Qué tal?', ['Hola, Sra. Ruiz.', '¿Qué tal?']],
  ['fr', '« Vraiment ? » Oui ! Bon.', ['« Vraiment ? » Oui !', 'Bon.']],
  ['el', 'Τι κάνεις; Καλά.', ['Τι κάνεις;', 'Καλά.']],
  ['ja', '「はい。」 元気 です か？ ええ', ['「はい。」', '元気 です か？', 'ええ']],
  ['ar', 'كيف حالك؟ بخير.', ['كيف حالك؟', 'بخير.']],
])('splits %s text: %s', (language, text, expectedSentences) => {
  const sentences = splitSentences(buildSegment(text).words, language);

  expect(sentences.map((words) => listTexts(words).join(' '))).toEqual(expectedSentences);
});
