import { MAX_PARAGRAPH_LENGTH } from '../../../../core/limits.ts';
import type { RowChanges, Segment } from '../../../../core/model.ts';
import { splitWords } from '../../../../core/text-splitting.ts';
import { correctSegmentText, type Transcript } from '../../../../core/transcript/paragraphs.ts';
import { sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import { createRequiredTextSchema } from '../../../config/formSchemas.ts';
import type { ParagraphDraft, ScreenStore, WordReference } from '../screenScope.ts';

export const paragraphTextSchema = createRequiredTextSchema(MAX_PARAGRAPH_LENGTH);

const WORD_WITHOUT_SURROUNDING_PUNCTUATION = /\P{P}(?:.*\P{P})?/u;

/** The word starts out selected, so that typing replaces it and keeps its punctuation. */
export function createParagraphDraft({ segment, wordIndex }: WordReference): ParagraphDraft {
  const { words, language } = segment;
  const wordText = words[wordIndex].text;
  const selectedText = WORD_WITHOUT_SURROUNDING_PUNCTUATION.exec(wordText)?.[0] ?? wordText;
  const start = joinWords(words.slice(0, wordIndex + 1), language).lastIndexOf(selectedText);
  return {
    baseRow: segment,
    text: joinWords(words, language),
    initialSelection: { start, end: start + selectedText.length },
    isSaving: false,
  };
}

export function updateDraft(store: ScreenStore, fields: Partial<ParagraphDraft>): void {
  store.setState(({ draft }) => ({ draft: draft && { ...draft, ...fields } }));
}

/** Ignores whitespace that saving would drop. */
export function isDraftChanged({ baseRow: { words, language }, text }: ParagraphDraft): boolean {
  return joinWords(splitWords(text, language), language) !== joinWords(words, language);
}

/** Returns `segments` with `baseRow`, even if another user has changed or deleted that row since. */
export function includeBaseRow<Row extends Segment>(segments: readonly Row[], baseRow: Row): Row[] {
  return sortByStartFrame([...segments.filter(({ id }) => id !== baseRow.id), baseRow]);
}

export function applyDraft(
  transcript: Transcript,
  { baseRow, text }: ParagraphDraft,
): RowChanges<Segment> {
  const segments = includeBaseRow(transcript.segments, baseRow);
  return correctSegmentText({ ...transcript, segments }, segments.indexOf(baseRow), text);
}
