import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.tsx';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useMembers } from '../../hooks/useMembers.ts';
import { useCanPerform, useProject } from '../../hooks/useOpenProject.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { InvitationForm } from './InvitationForm.tsx';
import { MemberList } from './MemberList.tsx';

function ShareContent(): ReactNode {
  const { t } = useTranslation();
  const { ownerName } = useProject();
  const canShare = useCanPerform('share');
  const isOnline = useIsOnline();
  const membersQuery = useMembers();
  return (
    <ScrollScreen title={t('members.title')}>
      {canShare ? (
        <InvitationForm />
      ) : (
        <Notice tone="accent" message={t('members.ownerOnly', { ownerName })} />
      )}
      {isOnline || membersQuery.data ? (
        <QueryResult query={membersQuery}>
          {(members) => <MemberList members={members} />}
        </QueryResult>
      ) : (
        <Notice tone="info" message={t('members.offline')} />
      )}
    </ScrollScreen>
  );
}

export function ShareScreen({ route }: MainScreenProps<'Share'>): ReactNode {
  return (
    <OpenProjectGate projectId={route.params.projectId}>
      <ShareContent />
    </OpenProjectGate>
  );
}
