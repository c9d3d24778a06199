import { expect, it } from 'vitest';
import type { SegmentContent } from '../../../core/model.ts';
import { joinWords } from '../../../core/word-joining.ts';
import { groupTranslatedSentences } from '../../src/exports/translated-paragraphs.ts';
import { createSegment } from '../formats/support/documents.ts';

function listTexts(paragraphs: SegmentContent[]) {
  return paragraphs.map(({ words }) => joinWords(words, 'es'));
}

it("keeps one speaker's consecutive paragraphs apart", () => {
  const source = [createSegment('Ana', 0, 'One. Two.'), createSegment('Ana', 100, 'Three.')];
  const sentences = [
    createSegment('Ana', 0, 'Uno.'),
    createSegment('Ana', 10, 'Dos.'),
    createSegment('Ana', 100, 'Tres.'),
  ];

  const paragraphs = groupTranslatedSentences(sentences, source);

  expect(listTexts(paragraphs)).toEqual(['Uno. Dos.', 'Tres.']);
});

it('starts a paragraph where the translation has another speaker', () => {
  const source = [createSegment('Ana', 0, 'One. Two.')];
  const sentences = [createSegment('Ana', 0, 'Uno.'), createSegment('Luis', 10, 'Dos.')];

  const paragraphs = groupTranslatedSentences(sentences, source);

  expect(listTexts(paragraphs)).toEqual(['Uno.', 'Dos.']);
});
