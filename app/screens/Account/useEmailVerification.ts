import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';

interface EmailVerificationActions {
  requestCode(): Promise<void>;
  verifyEmail(code: string): Promise<void>;
}

export function useEmailVerification(onVerified: () => void): EmailVerificationActions {
  const { api } = useAccountScope();
  const queryClient = useQueryClient();

  return {
    requestCode: () => api.post('/me/verification'),

    async verifyEmail(code) {
      await api.post('/me/verification/confirm', { body: { code } });
      onVerified();
      // Verification activates pending invitations.
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.projects });
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user });
    },
  };
}
