import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useUser } from '../../hooks/useUser.ts';
import type { Membership } from '../../services/api/schema.ts';
import { LeaveProjectButton } from './LeaveProjectButton.tsx';
import { MemberRow } from './MemberRow.tsx';

function MemberSection({ title, members }: { title: string; members: Membership[] }): ReactNode {
  if (members.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </Card>
    </>
  );
}

export function MemberList({ members }: { members: Membership[] }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const ownMembership = members.find(({ userId }) => userId === user.id);
  return (
    <>
      <MemberSection
        title={t('members.activeHeading')}
        members={members.filter(({ status }) => status === 'active')}
      />
      <MemberSection
        title={t('members.pendingHeading')}
        members={members.filter(({ status }) => status === 'pending')}
      />
      {members.length === 1 && <Notice tone="accent" message={t('members.invitationTip')} />}
      {ownMembership && ownMembership.role !== 'owner' && (
        <LeaveProjectButton membershipId={ownMembership.id} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
