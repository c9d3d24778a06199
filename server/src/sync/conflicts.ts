import { getEditKind, type Edit, type RowChange } from '../../../core/sync/edits.ts';
import { getChangedAspect, VERSION_KEYS } from '../../../core/sync/versions.ts';
import type { RowState } from './queries.ts';

export type EditOutcome = 'applied' | 'later_save_wins' | 'rows_changed';

export interface Resolution {
  outcome: EditOutcome;
  /** The author of the concurrent save that the edit won or lost against by save time. */
  otherUserId?: string | null;
}

/** Text competes only with text, so renaming a speaker or shifting cues rejects no correction. */
function resolveUpdate(
  { base, fields }: RowChange<object>,
  savedAt: string,
  state: RowState | undefined,
): Resolution {
  // Applying an update to a row that has been split or merged could duplicate or drop words.
  if (!state || state.structureRevision !== base?.structureRevision) {
    return { outcome: 'rows_changed' };
  }
  const aspect = getChangedAspect(fields);
  if (state[`${aspect}Revision`] === base[`${aspect}Revision`]) return { outcome: 'applied' };

  const otherSavedAt = state[`${aspect}SavedAt`];
  const isLaterSave = otherSavedAt === null || Date.parse(savedAt) >= Date.parse(otherSavedAt);
  return {
    outcome: isLaterSave ? 'applied' : 'later_save_wins',
    otherUserId: state[`${aspect}SavedBy`],
  };
}

/** Decides whether an edit applies. `stateById` holds the states of the rows that exist. */
export function resolveConflicts(
  { changes, savedAt }: Edit,
  stateById: ReadonlyMap<string, RowState>,
): Resolution {
  if (changes.length === 1 && getEditKind(changes) === 'update') {
    return resolveUpdate(changes[0], savedAt, stateById.get(changes[0].id));
  }
  const isCurrent = changes.every(({ id, base }) =>
    VERSION_KEYS.every((key) => stateById.get(id)?.[key] === base?.[key]),
  );
  return { outcome: isCurrent ? 'applied' : 'rows_changed' };
}
