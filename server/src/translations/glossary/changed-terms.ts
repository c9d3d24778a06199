import { isDeepStrictEqual } from 'node:util';
import { indexById } from '../../../../core/sync/edits.ts';
import type { Transaction } from '../../database/database.ts';
import { createMasker, listTermReplacements } from '../../engines/translation/placeholders.ts';
import type { ProjectRecord } from '../../projects/project-record.ts';
import { cueStore } from '../../subtitles/queries.ts';
import {
  deleteTranslatedPassages,
  searchTranslatedPassages,
  type TranslatedPassage,
} from '../fingerprint-queries.ts';
import { markOutdatedRows } from '../outdated-rows.ts';
import { listFingerprints, TEXT_COLLECTION_NAMES, type PassageRange } from '../passages.ts';
import { getTranslation } from '../queries.ts';
import type { GlossaryEntry } from './schemas.ts';

interface GlossaryChange {
  previous: GlossaryEntry[];
  next: GlossaryEntry[];
}

/** Returns the entries that apply to `language`. Of two with one term, the engine uses the later. */
export function selectEntries(
  glossary: readonly GlossaryEntry[],
  language: string,
): GlossaryEntry[] {
  return glossary.filter((entry) => entry.language === null || entry.language === language);
}

/** Returns the spellings of terms whose replacement is added, removed or changed. */
function listChangedSpellings({ previous, next }: GlossaryChange): string[] {
  const previousReplacements = listTermReplacements(previous);
  const nextReplacements = listTermReplacements(next);
  return [...new Set([...previousReplacements.keys(), ...nextReplacements.keys()])].filter(
    (spelling) => previousReplacements.get(spelling) !== nextReplacements.get(spelling),
  );
}

async function findAffectedPassages(
  transaction: Transaction,
  project: ProjectRecord,
  language: string,
  change: GlossaryChange,
): Promise<TranslatedPassage[]> {
  const previous = selectEntries(change.previous, language);
  const next = selectEntries(change.next, language);
  const spellings = listChangedSpellings({ previous, next });
  if (spellings.length === 0) return [];

  const key = { projectId: project.id, language };
  const candidates = await searchTranslatedPassages(transaction, key, spellings);
  const maskPreviousTerms = createMasker(previous, project.language);
  const maskNextTerms = createMasker(next, project.language);
  return candidates.filter(
    ({ text }) => !isDeepStrictEqual(maskPreviousTerms(text), maskNextTerms(text)),
  );
}

/** Returns the current range of each cue of `passages`, because retiming keeps the fingerprint. */
async function loadCueRanges(
  transaction: Transaction,
  projectId: string,
  passages: readonly TranslatedPassage[],
): Promise<PassageRange[]> {
  const ids = passages.flatMap(({ cueIds }) => cueIds ?? []);
  const cueById = indexById(await cueStore.findRows(transaction, projectId, ids));
  return passages.flatMap(({ fingerprint, cueIds }) =>
    (cueIds ?? [])
      .flatMap((id) => cueById.get(id) ?? [])
      .map(({ startFrame, endFrame }) => ({ fingerprint, startFrame, endFrame })),
  );
}

/** Marks outdated the text in `languages` that `change.next` translates differently. */
export async function markChangedTerms(
  transaction: Transaction,
  project: ProjectRecord,
  languages: readonly string[],
  change: GlossaryChange,
): Promise<void> {
  for (const language of languages) {
    const passages = await findAffectedPassages(transaction, project, language, change);
    if (passages.length === 0) continue;

    // An affected passage counts as text that has just been added and was never translated.
    const key = { projectId: project.id, language };
    await deleteTranslatedPassages(transaction, key, listFingerprints(passages));
    const rangesByCollection = {
      segments: passages.filter(({ cueIds }) => cueIds === null),
      cues: await loadCueRanges(transaction, project.id, passages),
    };
    for (const collection of TEXT_COLLECTION_NAMES) {
      const translation = await getTranslation(transaction, project.id, language);
      await markOutdatedRows(transaction, project.id, [translation], {
        collection,
        previous: [],
        next: rangesByCollection[collection],
      });
    }
  }
}
