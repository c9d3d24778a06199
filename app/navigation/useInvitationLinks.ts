import { useNavigation } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { t } from 'i18next';
import { useEffect } from 'react';
import { create } from 'zustand';
import { parseInvitationLink } from '../../core/invitations.ts';
import { showToast } from '../components/toasts.ts';
import { useSessionStore } from '../hooks/useScopes.ts';

/** Holds the code of an opened link until a signed-in user's navigator takes it. */
const usePendingInvitation = create<{ code: string | null }>(() => ({ code: null }));

function receiveLink(url: string | null): void {
  const code = url && parseInvitationLink(url);
  if (!code) return;
  clearInitialURL();
  usePendingInvitation.setState({ code });
}

/** Runs at the root, because a link can arrive while nobody is signed in. */
export function useInvitationLinkListener(): void {
  const code = usePendingInvitation((state) => state.code);
  const isSignedOut = useSessionStore(({ isRestored, session }) => isRestored && !session);

  useEffect(() => {
    receiveLink(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => receiveLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!code || !isSignedOut) return;
    showToast('info', t('members.signInTitle'), { description: t('members.signInMessage') });
  }, [code, isSignedOut]);
}

/** Opens the pending invitation, and each later one. */
export function useInvitationLinks(): void {
  const navigation = useNavigation();
  const code = usePendingInvitation((state) => state.code);
  useEffect(() => {
    if (!code) return;
    usePendingInvitation.setState({ code: null });
    navigation.navigate('JoinProject', { code });
  }, [code, navigation]);
}
