import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import type { CueWithNeighbors } from './cueProblems.ts';

/** The props that `CueCard` and `EditableCueCard` share. */
export interface CueCardProps extends CueWithNeighbors {
  cue: SyncedRow<'cues'>;
  cueNumber: number;
  sourceText: string;
}

export const useCueCardStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.md,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  error: { borderColor: colors.errorTint, backgroundColor: colors.errorTint },
  warning: { borderColor: colors.warningTint, backgroundColor: colors.warningTint },
  selected: { borderColor: colors.accent },
  selectedError: { borderColor: colors.error },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headerTitle: { flexGrow: 1 },
}));
