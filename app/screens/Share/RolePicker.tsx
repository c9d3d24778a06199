import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INVITATION_ROLES, type InvitationRole } from '../../../core/invitations.ts';
import { AppText } from '../../components/AppText.tsx';
import { SelectableCard } from '../../components/Card.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useColors } from '../../hooks/useTheme.ts';

export const ICON_BY_ROLE = { viewer: Eye, editor: Pencil };
const ROLE_ICON_SIZE = 18;

interface RolePickerProps {
  selectedRole: InvitationRole;
  onSelect: (role: InvitationRole) => void;
}

export function RolePicker({ selectedRole, onSelect }: RolePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.row}>
      {INVITATION_ROLES.map((role) => {
        const Icon = ICON_BY_ROLE[role];
        const summary = t(`members.roleSummaries.${role}`);
        return (
          <SelectableCard
            key={role}
            role="radio"
            label={t(`members.roles.${role}`)}
            accessibilityHint={summary}
            isSelected={role === selectedRole}
            onPress={() => onSelect(role)}
            style={styles.card}
          >
            <View style={styles.title}>
              <Icon size={ROLE_ICON_SIZE} color={colors.accent} />
              <AppText variant="bodyStrong">{t(`members.roles.${role}`)}</AppText>
            </View>
            <AppText variant="caption" color="secondaryText">
              {summary}
            </AppText>
          </SelectableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, gap: SPACING.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
