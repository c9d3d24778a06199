import { getSearchRanges } from '../../../core/cues/alignment.ts';
import { isSimultaneous } from '../../../core/frames.ts';
import type { Cue, FrameRange, Segment } from '../../../core/model.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { listCues } from '../subtitles/queries.ts';
import { listSegments } from '../transcripts/queries.ts';
import { findTranslatedFingerprints, listTranslatedFingerprints } from './fingerprint-queries.ts';
import {
  listCuePassages,
  listFingerprints,
  listSentencePassages,
  listUnits,
  type Passage,
  type Source,
  type SourceUnit,
  type TextCollectionName,
} from './passages.ts';
import { listOutdatedRanges } from './queries.ts';
import { listEditedRowIds } from './run-queries.ts';
import { groupByTime, type TimeGroup } from './time-matching.ts';

/** Translations of `sources` are to replace `rows`. */
export interface Replacement<Row> extends TimeGroup<Row, SourceUnit> {
  /** True if that would discard a user's work. */
  isHandEdited: boolean;
}

/** What brings a translation up to date with one snapshot of the source. */
export interface TranslationPlan {
  language: string;
  /** The project's sequence in the snapshot. */
  sequence: number;
  source: Source;
  passages: Record<TextCollectionName, Passage[]>;
  /** Of the passages that the translation renders before the plan is applied. */
  translatedFingerprints: ReadonlySet<string>;
  segments: Replacement<Segment>[];
  cues: Replacement<Cue>[];
}

interface TranslationState {
  segments: Segment[];
  cues: Cue[];
  editedIds: Set<string>;
  translatedFingerprints: Set<string>;
}

/** In such a replacement, the new row inherits the speaker or the edited times of the old one. */
export function isOneToOne({ rows, sources }: TimeGroup<unknown, unknown>): boolean {
  return rows.length === 1 && sources.length === 1;
}

function hasOutdatedRow({ rows }: TimeGroup<Segment | Cue, Passage>): boolean {
  return rows.some(({ isOutdated }) => isOutdated);
}

function hasUntranslatedPassage(
  { sources }: TimeGroup<unknown, Passage>,
  { translatedFingerprints }: TranslationState,
): boolean {
  return sources.some(({ fingerprint }) => !translatedFingerprints.has(fingerprint));
}

function divideByUnit<Row extends Segment | Cue>({
  rows,
  sources,
}: TimeGroup<Row, Passage>): TimeGroup<Row, SourceUnit>[] {
  return groupByTime(rows, listUnits(sources));
}

function planSegments(
  passages: readonly Passage[],
  state: TranslationState,
): Replacement<Segment>[] {
  const isHandEdited = ({ id, sourceText }: Segment): boolean =>
    state.editedIds.has(id) || sourceText === null;
  return groupByTime(state.segments, passages)
    .filter((group) =>
      group.rows.length > 0 ? hasOutdatedRow(group) : hasUntranslatedPassage(group, state),
    )
    .flatMap(divideByUnit)
    .map((group) => ({ ...group, isHandEdited: group.rows.some(isHandEdited) }));
}

function planCues(passages: readonly Passage[], state: TranslationState): Replacement<Cue>[] {
  const outdatedSentences = state.segments.filter(({ isOutdated }) => isOutdated);
  const hasEditedText = (cue: Cue): boolean => cue.isTextEdited || state.editedIds.has(cue.id);
  // Splitting a paragraph within a sentence changes the passage of its cues without editing them.
  const followsOutdatedSentence = (cue: Cue): boolean =>
    !hasEditedText(cue) && outdatedSentences.some((sentence) => isSimultaneous(sentence, cue));
  const needsTranslation = (group: TimeGroup<Cue, Passage>): boolean => {
    if (hasOutdatedRow(group)) return true;
    if (!hasUntranslatedPassage(group, state)) return false;
    return group.rows.length === 0 || group.rows.some(followsOutdatedSentence);
  };
  return groupByTime(state.cues, passages)
    .filter(needsTranslation)
    .flatMap(divideByUnit)
    .map((group) => {
      const losesEditedTimes = !isOneToOne(group) && group.rows.some((cue) => cue.isTimingEdited);
      return { ...group, isHandEdited: losesEditedTimes || group.rows.some(hasEditedText) };
    });
}

/** Needs a snapshot or the project's lock. The plan of a first translation covers the whole source. */
export async function planTranslation(
  transaction: Transaction,
  project: ProjectRecord,
  language: string,
  ranges?: readonly FrameRange[],
): Promise<TranslationPlan> {
  const source: Source = {
    sourceLanguage: project.language,
    frameRate: project.timebase.frameRate,
    segments: await listSegments(transaction, project.id, project.language, ranges),
    cues: await listCues(transaction, project.id, project.language, ranges),
  };
  const passages = {
    segments: listSentencePassages(source.segments),
    cues: listCuePassages(source),
  };
  const key = { projectId: project.id, language };
  const fingerprints = listFingerprints([...passages.segments, ...passages.cues]);
  const state: TranslationState = {
    segments: await listSegments(transaction, project.id, language, ranges),
    cues: await listCues(transaction, project.id, language, ranges),
    editedIds: await listEditedRowIds(transaction, project.id, language),
    translatedFingerprints: ranges
      ? await findTranslatedFingerprints(transaction, key, fingerprints)
      : new Set(await listTranslatedFingerprints(transaction, key)),
  };
  return {
    language,
    sequence: project.sequence,
    source,
    passages,
    translatedFingerprints: state.translatedFingerprints,
    segments: planSegments(passages.segments, state),
    cues: planCues(passages.cues, state),
  };
}

/** Plans only the paragraphs around outdated rows: a refresh replaces no row outside them. */
export async function planOutdatedParagraphs(
  transaction: Transaction,
  project: ProjectRecord,
  language: string,
): Promise<TranslationPlan> {
  const { frameRate } = project.timebase;
  const outdatedRanges = await listOutdatedRanges(transaction, project.id, language);
  const searchRanges = getSearchRanges(outdatedRanges, frameRate);
  const paragraphs = await listSegments(transaction, project.id, project.language, searchRanges);
  const ranges = getSearchRanges([...outdatedRanges, ...paragraphs], frameRate);
  return planTranslation(transaction, project, language, ranges);
}
