import type { Database, Transaction } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockAuthorizedProject } from '../../projects/access.ts';
import { listReadyTranslations } from '../queries.ts';
import { markChangedTerms } from './changed-terms.ts';
import { deleteGlossaryRow, listGlossaryEntries, upsertGlossaryRow } from './queries.ts';
import type { GlossaryEntry } from './schemas.ts';

const MAX_ENTRY_COUNT = 500;

function changeGlossary(
  database: Database,
  userId: string,
  projectId: string,
  applyChange: (transaction: Transaction, entries: GlossaryEntry[]) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, 'translate');
    const previous = await listGlossaryEntries(transaction, projectId);
    await applyChange(transaction, previous);
    const next = await listGlossaryEntries(transaction, projectId);

    const translations = await listReadyTranslations(transaction, projectId);
    const languages = translations.map(({ language }) => language);
    await markChangedTerms(transaction, project, languages, { previous, next });
  });
}

function assertSavable({ id, term, language }: GlossaryEntry, entries: GlossaryEntry[]): void {
  const otherEntries = entries.filter((entry) => entry.id !== id);
  if (otherEntries.some((entry) => entry.term === term && entry.language === language)) {
    const message = 'Another entry has the same term and language';
    throw new ApiError(409, 'glossary_term_exists', message, { term });
  }
  if (otherEntries.length >= MAX_ENTRY_COUNT) {
    const message = `A glossary has at most ${MAX_ENTRY_COUNT} entries`;
    throw new ApiError(409, 'glossary_full', message, { maxCount: MAX_ENTRY_COUNT });
  }
}

export function saveGlossaryEntry(
  database: Database,
  userId: string,
  projectId: string,
  entry: GlossaryEntry,
): Promise<void> {
  return changeGlossary(database, userId, projectId, async (transaction, entries) => {
    assertSavable(entry, entries);
    await upsertGlossaryRow(transaction, projectId, entry);
  });
}

export function deleteGlossaryEntry(
  database: Database,
  userId: string,
  projectId: string,
  entryId: string,
): Promise<void> {
  return changeGlossary(database, userId, projectId, (transaction) =>
    deleteGlossaryRow(transaction, projectId, entryId),
  );
}
