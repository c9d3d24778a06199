import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Mascot } from '../../components/Mascot.tsx';
import { RADIUS, SPACING } from '../../constants/layout.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { useHasBilling, useSession } from '../../hooks/useUser.ts';

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, serverUrl } = useSession();
  const hasBilling = useHasBilling();
  const planLabel = user.planExpiresAt
    ? t('account.planPaidUntil', {
        planName: user.plan.name,
        date: format(user.planExpiresAt, 'd MMM'),
      })
    : user.plan.name;
  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Mascot size={72} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {user.displayName}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {user.email}
      </AppText>
      <Badge tone="accent" label={hasBilling ? planLabel : new URL(serverUrl).host} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'center', gap: SPACING.xs },
  avatar: {
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.accentTint,
    backgroundColor: colors.card,
  },
}));
