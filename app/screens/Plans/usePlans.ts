import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useCheckout, type Checkout } from '../../hooks/useCheckout.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import { useStorePurchases } from '../../hooks/useStorePurchases.ts';
import type { Plan } from '../../services/api/schema.ts';

export function usePlans(): UseQueryResult<Plan[]> {
  const { api } = useAccountScope();
  return useQuery({ queryKey: ['plans'], queryFn: () => api.get('/plans') });
}

export function useCreditCheckout(minutes: number, onPaid: () => void): Checkout {
  const { api } = useAccountScope();
  return useCheckout(
    {
      key: `credit/${minutes}`,
      fetchQuote: () => api.post('/credit/quote', { body: { minutes } }),
      submitOrder: (payment) => api.post('/credit', { body: { minutes, ...payment } }),
    },
    onPaid,
  );
}

export function useSubscriptionPurchase(
  planId: string,
  productId: string,
  onSubscribed: () => void,
): UseMutationResult<void, Error, void> {
  const { api } = useAccountScope();
  const purchases = useStorePurchases();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      // An interrupted attempt may already have bought the plan.
      await purchases.restorePurchases();
      const user = await api.get('/me');
      if (user.planId === planId || (await purchases.buyProduct(productId))) onSubscribed();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user }),
  });
}
