import { randomUUID } from 'expo-crypto';
import { setCueText } from '../../../core/cues/editing.ts';
import { listReadyLanguages } from '../../../core/languages.ts';
import { getLanguageRows } from '../../../core/sync/language-rows.ts';
import { restoreSegmentVersion } from '../../../core/transcript/history.ts';
import { useProject, useRows } from '../../hooks/useOpenProject.ts';
import { useSaveChanges } from '../../hooks/useProjectEditing.ts';
import type { HistoryEntry } from '../../services/api/schema.ts';

/**
 * Returns a function that restores `entry`, or null if its text can only be copied: a paragraph
 * needs its language to be in the project, and any other text needs its row to exist.
 */
export function useRestoreEntry(entry: HistoryEntry): (() => Promise<boolean>) | null {
  const { collection, rowId, segment, text } = entry;
  const languages = listReadyLanguages(useProject(), useRows('translations'));
  const row = useRows(collection).find(({ id }) => id === rowId);
  const saveChanges = useSaveChanges();

  if (segment) {
    if (!languages.includes(segment.language)) return null;
    return () =>
      saveChanges('segments', ({ rows }) =>
        restoreSegmentVersion(
          getLanguageRows(rows.segments, segment.language),
          segment,
          randomUUID,
        ),
      );
  }
  if (!row) return null;
  if ('text' in row) return () => saveChanges('cues', () => setCueText(row, text));
  const savedRow = 'body' in row ? { ...row, body: text } : { ...row, label: text };
  return () => saveChanges(collection, () => ({ savedRows: [savedRow], deletedIds: [] }));
}
