import { isRestructuring, type RowChange } from '../../../core/sync/edits.ts';
import type { RowState } from './queries.ts';

export type EditOutcome = 'applied' | 'later_save_wins' | 'rows_changed';

interface Resolution {
  outcome: EditOutcome;
  /** The author of the concurrent save that the edit won or lost against by save time. */
  otherUserId?: string | null;
}

const TEXT_FIELD_NAMES = ['words', 'text', 'body', 'label'];

/** Text competes only with text, so renaming a speaker or shifting cues rejects no correction. */
function getCompetingSave(
  { fields }: RowChange<unknown>,
  state: RowState,
): { userId: string | null; savedAt: string | null } {
  return TEXT_FIELD_NAMES.some((name) => fields && name in fields)
    ? { userId: state.textSavedBy, savedAt: state.textSavedAt }
    : { userId: state.detailsSavedBy, savedAt: state.detailsSavedAt };
}

/** Decides whether an edit applies. `stateById` holds the states of the rows that exist. */
export function resolveConflicts(
  { changes, savedAt }: { changes: readonly RowChange<unknown>[]; savedAt: string },
  stateById: ReadonlyMap<string, RowState>,
): Resolution {
  const isCurrent = changes.every(({ id, base }) => stateById.get(id)?.revision === base?.revision);
  if (isCurrent) return { outcome: 'applied' };

  // Save times decide only between updates of one row that holds the same words as before.
  // Applying any other stale edit could duplicate or drop words.
  const [{ id, base }] = changes;
  const state = stateById.get(id);
  const isSingleUpdate = changes.length === 1 && !isRestructuring(changes);
  if (!isSingleUpdate || !state || state.structureRevision !== base?.structureRevision) {
    return { outcome: 'rows_changed' };
  }

  const otherSave = getCompetingSave(changes[0], state);
  const isLaterSave =
    otherSave.savedAt === null || Date.parse(savedAt) >= Date.parse(otherSave.savedAt);
  return { outcome: isLaterSave ? 'applied' : 'later_save_wins', otherUserId: otherSave.userId };
}
