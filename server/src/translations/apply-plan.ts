import { randomUUID } from 'node:crypto';
import { createCue } from '../../../core/cues/generation.ts';
import type { Cue, Segment } from '../../../core/model.ts';
import type { RowByCollection } from '../../../core/sync/collections.ts';
import { indexById } from '../../../core/sync/edits.ts';
import { joinWords } from '../../../core/word-joining.ts';
import type { Transaction } from '../database/database.ts';
import type { TranslatedTranscript } from '../engines/translation/translate-transcript.ts';
import { ROW_STORES } from '../sync/row-stores.ts';
import { writeRows } from '../sync/write-rows.ts';
import {
  deleteTranslatedPassages,
  insertTranslatedPassages,
  type TranslatedPassage,
} from './fingerprint-queries.ts';
import {
  getSentenceKey,
  listFingerprints,
  TEXT_COLLECTION_NAMES,
  type SourceUnit,
  type TextCollectionName,
} from './passages.ts';
import { isOneToOne, type Replacement, type TranslationPlan } from './plan.ts';
import { listEditedRowIds, type TranslationRun } from './run-queries.ts';

interface RowFactory<Row> {
  /** `replacedRow` is given in a one-to-one replacement. */
  createRow(source: SourceUnit, replacedRow: Row | undefined): Row;
  /** Returns a hand-edited row as the up-to-date translation of `sources`. */
  keepRow(row: Row, sources: readonly SourceUnit[]): Row;
}

function getTranslatedUnit<Content>(
  contentByKey: ReadonlyMap<string, Content>,
  source: SourceUnit,
): Content {
  const content = contentByKey.get(source.key);
  if (!content) throw new Error(`The result lacks the source unit at frame ${source.startFrame}`);
  return content;
}

function createSegmentFactory(
  { language, source: { sourceLanguage } }: TranslationPlan,
  { segments }: TranslatedTranscript,
): RowFactory<Segment> {
  const contentByKey = new Map(
    segments.map((segment) => [getSentenceKey(segment, segment.sourceText), segment]),
  );
  return {
    createRow(source, replacedRow) {
      const content = getTranslatedUnit(contentByKey, source);
      const speaker = replacedRow?.speaker ?? content.speaker;
      return { ...content, id: randomUUID(), language, speaker, isOutdated: false };
    },
    keepRow: (row, sources) => ({
      ...row,
      sourceText: sources.length > 0 ? joinWords(sources, sourceLanguage) : null,
      isOutdated: false,
    }),
  };
}

function createCueFactory(
  { language }: TranslationPlan,
  { cues }: TranslatedTranscript,
): RowFactory<Cue> {
  const contentByKey = new Map(cues.map((cue) => [cue.sourceCueId, cue]));
  return {
    createRow(source, replacedRow) {
      const { text } = getTranslatedUnit(contentByKey, source);
      const editedRange = replacedRow?.isTimingEdited ? replacedRow : undefined;
      const { startFrame, endFrame } = editedRange ?? source;
      const cue = createCue({ startFrame, endFrame, text }, randomUUID(), language);
      return { ...cue, isTimingEdited: editedRange !== undefined };
    },
    keepRow: (row) => ({ ...row, isOutdated: false }),
  };
}

/** Returns the source units that it skipped, because a user edited their rows during the run. */
async function writeReplacements<Name extends TextCollectionName>(
  transaction: Transaction,
  { projectId, language, keepsEditedText, lastHistoryId }: TranslationRun,
  collection: Name,
  replacements: readonly Replacement<RowByCollection[Name]>[],
  factory: RowFactory<RowByCollection[Name]>,
): Promise<SourceUnit[]> {
  const editedIds = await listEditedRowIds(transaction, projectId, language, lastHistoryId);
  const plannedIds = replacements.flatMap(({ rows }) => rows.map(({ id }) => id));
  const currentRows = indexById(
    await ROW_STORES[collection].findRows(transaction, projectId, plannedIds),
  );

  const savedRows: RowByCollection[Name][] = [];
  const deletedIds: string[] = [];
  const skippedUnits: SourceUnit[] = [];
  for (const replacement of replacements) {
    const { sources, isHandEdited } = replacement;
    const rows = replacement.rows.flatMap(({ id }) => currentRows.get(id) ?? []);
    if (replacement.rows.some(({ id }) => editedIds.has(id))) {
      skippedUnits.push(...sources);
    } else if (isHandEdited && keepsEditedText) {
      savedRows.push(...rows.map((row) => factory.keepRow(row, sources)));
    } else {
      const replacedRow = isOneToOne(replacement) ? rows[0] : undefined;
      savedRows.push(...sources.map((source) => factory.createRow(source, replacedRow)));
      deletedIds.push(...rows.map(({ id }) => id));
    }
  }
  await writeRows(transaction, projectId, collection, { savedRows, deletedIds });
  return skippedUnits;
}

/** Returns the passages that the translation renders after `plan`, and did not before it. */
function listNewPassages(
  { passages, source, translatedFingerprints }: TranslationPlan,
  skippedUnits: ReadonlySet<SourceUnit>,
): TranslatedPassage[] {
  return TEXT_COLLECTION_NAMES.flatMap((collection) =>
    passages[collection]
      .filter(({ fingerprint }) => !translatedFingerprints.has(fingerprint))
      .filter(({ units }) => !units.some((unit) => skippedUnits.has(unit)))
      .map(({ units, ...range }) => ({
        ...range,
        text: joinWords(units, source.sourceLanguage),
        cueIds: collection === 'cues' ? units.map(({ key }) => key) : null,
      })),
  );
}

/** Returns the fingerprints of the translated passages that the source no longer has. */
function listStaleFingerprints({ passages, translatedFingerprints }: TranslationPlan): string[] {
  const currentFingerprints = new Set(listFingerprints([...passages.segments, ...passages.cues]));
  return [...translatedFingerprints].filter((fingerprint) => !currentFingerprints.has(fingerprint));
}

/** Writes `result`, which makes the translation up to date with the snapshot of `plan`. */
export async function applyPlan(
  transaction: Transaction,
  run: TranslationRun,
  plan: TranslationPlan,
  result: TranslatedTranscript,
): Promise<void> {
  const segmentFactory = createSegmentFactory(plan, result);
  const cueFactory = createCueFactory(plan, result);
  const skippedUnits = new Set([
    ...(await writeReplacements(transaction, run, 'segments', plan.segments, segmentFactory)),
    ...(await writeReplacements(transaction, run, 'cues', plan.cues, cueFactory)),
  ]);
  await deleteTranslatedPassages(transaction, run, listStaleFingerprints(plan));
  await insertTranslatedPassages(transaction, run, listNewPassages(plan, skippedUnits));
}
