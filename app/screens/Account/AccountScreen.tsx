import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { ActionRow } from '../../components/ListRow.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useHasBilling, useUser } from '../../hooks/useUser.ts';
import { CreditSummary } from './CreditSummary.tsx';
import { EmailVerification } from './EmailVerification.tsx';
import { ProfileHeader } from './ProfileHeader.tsx';
import { PurchaseHistory } from './PurchaseHistory.tsx';
import { SignOutRow } from './SignOutRow.tsx';
import { StoreActions } from './StoreActions.tsx';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isEmailVerified } = useUser();
  const hasBilling = useHasBilling();
  const isOnline = useIsOnline();

  // Failed jobs and renewals change the balances while this tab is hidden.
  useFocusEffect(
    useCallback(
      () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user }),
      [queryClient],
    ),
  );

  return (
    <ScrollScreen>
      <ProfileHeader />
      {!isEmailVerified && <EmailVerification />}
      {hasBilling && (
        <>
          <CreditSummary />
          <Button
            label={t('account.openPlans')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Plans')}
          />
          <SectionTitle>{t('account.purchases')}</SectionTitle>
          <PurchaseHistory />
        </>
      )}
      <Card style={styles.actions}>
        <ActionRow
          label={t('account.settings')}
          icon={Settings}
          onPress={() => navigation.navigate('AccountSettings')}
        />
        <ActionRow
          label={t('members.joinTitle')}
          icon={Ticket}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('JoinProject')}
        />
        {hasBilling && <StoreActions />}
        <SignOutRow />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The margin clears the tab bar's raised import button.
  actions: { paddingVertical: SPACING.sm, marginBottom: SPACING.lg },
});
