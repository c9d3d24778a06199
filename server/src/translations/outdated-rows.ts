import { isSimultaneous } from '../../../core/frames.ts';
import type { Cue, Segment, Translation } from '../../../core/model.ts';
import type { RowByCollection } from '../../../core/sync/collections.ts';
import type { Transaction } from '../database/database.ts';
import { writeRows } from '../sync/write-rows.ts';
import { findTranslatedFingerprints } from './fingerprint-queries.ts';
import { listFingerprints, type PassageRange, type TextCollectionName } from './passages.ts';
import { ROW_LISTERS, updateTranslation } from './rows.ts';
import { groupByTime, type TimeGroup } from './time-matching.ts';

/** Returns the `passages` that `otherPassages` lacks. */
function subtractPassages(
  passages: readonly PassageRange[],
  otherPassages: readonly PassageRange[],
): PassageRange[] {
  const otherFingerprints = new Set(listFingerprints(otherPassages));
  return passages.filter(({ fingerprint }) => !otherFingerprints.has(fingerprint));
}

/** False in the common case, in which up-to-date rows become outdated whatever was translated. */
function needsFingerprints({ rows }: TimeGroup<Segment | Cue, PassageRange>): boolean {
  return rows.length === 0 || rows.some(({ isOutdated }) => isOutdated);
}

/** Returns the rows whose flag changes. It is cleared when the source is again as translated. */
function updateFlags<Row extends Segment | Cue>(
  { rows, sources }: TimeGroup<Row, PassageRange>,
  removedFingerprints: ReadonlySet<string>,
  translatedFingerprints: ReadonlySet<string>,
): Row[] {
  const isAdded = ({ fingerprint }: PassageRange): boolean => !removedFingerprints.has(fingerprint);
  const isSourceRestored = sources.every(
    (passage) => isAdded(passage) === translatedFingerprints.has(passage.fingerprint),
  );
  return rows.flatMap((row) => {
    if (!row.isOutdated) return { ...row, isOutdated: true };
    const isRestored =
      isSourceRestored &&
      sources.some((passage) => isAdded(passage) && isSimultaneous(passage, row));
    return isRestored ? { ...row, isOutdated: false } : [];
  });
}

async function updateUntranslatedFingerprints(
  transaction: Transaction,
  projectId: string,
  { language, untranslatedFingerprints }: Translation,
  { added, removed }: { added: readonly string[]; removed: ReadonlySet<string> },
): Promise<void> {
  if (added.length === 0 && !untranslatedFingerprints.some((value) => removed.has(value))) return;
  const fingerprints = [...new Set([...untranslatedFingerprints, ...added])];
  await updateTranslation(transaction, projectId, language, {
    untranslatedFingerprints: fingerprints.filter((value) => !removed.has(value)),
  });
}

/**
 * Flags the translated rows whose source differs between `previous` and `next`, and records added
 * source text that has no translated row to flag.
 */
export async function markOutdatedRows<Name extends TextCollectionName>(
  transaction: Transaction,
  projectId: string,
  translations: readonly Translation[],
  {
    collection,
    previous,
    next,
  }: { collection: Name; previous: PassageRange[]; next: PassageRange[] },
): Promise<void> {
  const removedPassages = subtractPassages(previous, next);
  const changedPassages = [...removedPassages, ...subtractPassages(next, previous)];
  if (changedPassages.length === 0) return;
  const removed = new Set(listFingerprints(removedPassages));
  const nearbyRows = await ROW_LISTERS[collection](transaction, {
    projectId,
    languages: translations.map(({ language }) => language),
    ranges: changedPassages,
  });

  const savedRows: RowByCollection[Name][] = [];
  for (const translation of translations) {
    const { language } = translation;
    const rows = nearbyRows.filter((row) => row.language === language);
    const groups = groupByTime(rows, changedPassages).filter(({ sources }) => sources.length > 0);
    const translated = await findTranslatedFingerprints(
      transaction,
      { projectId, language },
      listFingerprints(groups.filter(needsFingerprints).flatMap(({ sources }) => sources)),
    );
    savedRows.push(...groups.flatMap((group) => updateFlags(group, removed, translated)));

    const uncoveredPassages = groups.flatMap((group) =>
      group.rows.length === 0 ? group.sources : [],
    );
    await updateUntranslatedFingerprints(transaction, projectId, translation, {
      added: listFingerprints(uncoveredPassages).filter((value) => !translated.has(value)),
      removed,
    });
  }
  await writeRows(transaction, projectId, collection, { savedRows, deletedIds: [] });
}
