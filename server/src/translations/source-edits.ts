/** Carries edits of the source into its translations. It reads only the rows near an edit. */
import { getSearchRanges } from '../../../core/cues/alignment.ts';
import type { Cue, FrameRange, Segment, Translation } from '../../../core/model.ts';
import type { RowByCollection } from '../../../core/sync/collections.ts';
import { indexById } from '../../../core/sync/edits.ts';
import { listSpeakers } from '../../../core/transcript/speakers.ts';
import { getSpan, sortByStartFrame } from '../../../core/transcript/word-timing.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { listCues } from '../subtitles/queries.ts';
import type { RowTransition } from '../sync/propagation.ts';
import { writeRows } from '../sync/write-rows.ts';
import { listSegments } from '../transcripts/queries.ts';
import { changesCueText, listCueRetimings } from './cue-diff.ts';
import { markOutdatedRows } from './outdated-rows.ts';
import {
  listCuePassages,
  listSentencePassages,
  type Passage,
  type TextCollectionName,
} from './passages.ts';
import { listReadyTranslations } from './queries.ts';
import { ROW_LISTERS, type RowEdit } from './rows.ts';
import { findSpeaker } from './time-matching.ts';

export interface SourceEdit<Row> extends RowEdit<Row> {
  project: ProjectRecord;
  translations: Translation[];
  /** Contains the edited rows before and after the edit. */
  span: FrameRange;
}

/** Returns undefined if `edit` changes a translation, or if the project has none. */
async function findSourceEdit<Row extends Segment | Cue>(
  transaction: Transaction,
  project: ProjectRecord,
  edit: RowEdit<Row>,
): Promise<SourceEdit<Row> | undefined> {
  const rows = [...edit.previousRows, ...edit.nextRows];
  if (rows.at(0)?.language !== project.language) return undefined;
  const translations = await listReadyTranslations(transaction, project.id);
  if (translations.length === 0) return undefined;
  return { ...edit, project, translations, span: getSpan(rows) };
}

/** Saves each translated row in `span` for which `getFields` returns new values. */
async function updateTranslatedRows<Name extends TextCollectionName>(
  transaction: Transaction,
  { project, translations, span }: SourceEdit<unknown>,
  collection: Name,
  getFields: (row: RowByCollection[Name]) => Partial<RowByCollection[Name]> | undefined,
): Promise<void> {
  const rows = await ROW_LISTERS[collection](transaction, {
    projectId: project.id,
    languages: translations.map(({ language }) => language),
    ranges: [span],
  });
  const savedRows = rows.flatMap((row) => {
    const fields = getFields(row);
    return fields ? [{ ...row, ...fields }] : [];
  });
  await writeRows(transaction, project.id, collection, { savedRows, deletedIds: [] });
}

async function copySpeakers(transaction: Transaction, edit: SourceEdit<Segment>): Promise<void> {
  if (listSpeakers([...edit.previousRows, ...edit.nextRows]).length === 1) return;
  const previousParagraphs = sortByStartFrame(edit.previousRows);
  const nextParagraphs = sortByStartFrame(edit.nextRows);
  await updateTranslatedRows(transaction, edit, 'segments', (sentence) => {
    const speaker = findSpeaker(nextParagraphs, sentence);
    const isChanged =
      speaker !== undefined && speaker !== findSpeaker(previousParagraphs, sentence);
    return isChanged ? { speaker } : undefined;
  });
}

export async function propagateParagraphEdit(
  transaction: Transaction,
  edit: SourceEdit<Segment>,
): Promise<void> {
  await copySpeakers(transaction, edit);
  await markOutdatedRows(transaction, edit.project.id, edit.translations, {
    collection: 'segments',
    previous: listSentencePassages(edit.previousRows),
    next: listSentencePassages(edit.nextRows),
  });
}

async function copyCueTimes(transaction: Transaction, edit: SourceEdit<Cue>): Promise<void> {
  const retimings = listCueRetimings(edit);
  if (retimings.length === 0) return;
  const getKey = ({ startFrame, endFrame }: FrameRange): string => `${startFrame}-${endFrame}`;
  const nextRangeByKey = new Map(
    retimings.map(({ previous, next }) => [getKey(previous), getSpan([next])]),
  );
  await updateTranslatedRows(transaction, edit, 'cues', (cue) =>
    cue.isTimingEdited ? undefined : nextRangeByKey.get(getKey(cue)),
  );
}

/** Reads the cues of the surrounding paragraphs, because no passage extends beyond a paragraph. */
async function loadCuePassages(
  transaction: Transaction,
  { project, span, previousRows, nextRows }: SourceEdit<Cue>,
): Promise<{ previous: Passage[]; next: Passage[] }> {
  const { id, language, timebase } = project;
  const [searchRange] = getSearchRanges([span], timebase.frameRate);
  const segments = await listSegments(transaction, id, language, [searchRange]);
  const cues = await listCues(transaction, id, language, [searchRange, ...segments]);
  const nextById = indexById(nextRows);
  const uneditedCues = cues.filter((cue) => !nextById.has(cue.id));
  const context = { sourceLanguage: language, frameRate: timebase.frameRate, segments };
  return {
    previous: listCuePassages({ ...context, cues: [...uneditedCues, ...previousRows] }),
    next: listCuePassages({ ...context, cues: [...uneditedCues, ...nextRows] }),
  };
}

export async function propagateCueEdit(
  transaction: Transaction,
  edit: SourceEdit<Cue>,
): Promise<void> {
  await copyCueTimes(transaction, edit);
  if (!changesCueText(edit)) return;
  const passages = await loadCuePassages(transaction, edit);
  await markOutdatedRows(transaction, edit.project.id, edit.translations, {
    collection: 'cues',
    ...passages,
  });
}

export async function updateTranslatedSentences(
  transaction: Transaction,
  project: ProjectRecord,
  transition: RowTransition<Segment>,
): Promise<void> {
  const edit = await findSourceEdit(transaction, project, transition);
  if (edit) await propagateParagraphEdit(transaction, edit);
}

export async function updateTranslatedCues(
  transaction: Transaction,
  project: ProjectRecord,
  transition: RowTransition<Cue>,
): Promise<void> {
  const edit = await findSourceEdit(transaction, project, transition);
  if (edit) await propagateCueEdit(transaction, edit);
}
