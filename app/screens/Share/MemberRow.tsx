import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useCanPerform } from '../../hooks/useOpenProject.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import { useUser } from '../../hooks/useUser.ts';
import type { Membership } from '../../services/api/schema.ts';
import { MemberMenu } from './MemberMenu.tsx';

const TONE_BY_ROLE = { owner: 'accent', editor: 'success', viewer: 'info' } as const;
const AVATAR_SIZE = 40;

function MemberAvatar({ displayName }: Pick<Membership, 'displayName'>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      {displayName ? (
        <AppText variant="bodyStrong" color="accentText">
          {Array.from(displayName)[0].toUpperCase()}
        </AppText>
      ) : (
        <Mail size={AVATAR_SIZE / 2} color={colors.accentText} />
      )}
    </View>
  );
}

/** The badge goes beside the shorter text, so that the email has a whole line. */
function MemberText({ member }: { member: Membership }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrentUser = useUser().id === member.userId;
  const { displayName, inviteEmail, role, invitationStatus } = member;
  const roleBadge = <Badge label={t(`members.roles.${role}`)} tone={TONE_BY_ROLE[role]} />;

  if (invitationStatus) {
    const needsResending = invitationStatus === 'failed' || invitationStatus === 'expired';
    return (
      <View style={styles.text}>
        <AppText variant="label">{inviteEmail}</AppText>
        <View style={styles.badgeLine}>
          <AppText
            variant="caption"
            color={needsResending ? 'errorText' : 'secondaryText'}
            style={styles.shrinking}
          >
            {t(`members.invitationStatuses.${invitationStatus}`)}
          </AppText>
          {roleBadge}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.text}>
      <View style={styles.badgeLine}>
        <AppText variant="label" numberOfLines={1} style={styles.shrinking}>
          {isCurrentUser ? t('members.you', { name: displayName }) : displayName}
        </AppText>
        {roleBadge}
      </View>
      {inviteEmail !== null && (
        <AppText variant="caption" color="secondaryText">
          {inviteEmail}
        </AppText>
      )}
    </View>
  );
}

export function MemberRow({ member }: { member: Membership }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const canShare = useCanPerform('share');
  return (
    <View style={styles.row}>
      <MemberAvatar displayName={member.displayName} />
      <MemberText member={member} />
      {canShare && isOnline && member.role !== 'owner' && (
        <View style={styles.menu}>
          <MemberMenu member={member} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 2 },
  badgeLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  menu: { marginHorizontal: -SPACING.md },
}));
