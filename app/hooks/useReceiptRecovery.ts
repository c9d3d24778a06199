import { useQuery, useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../config/queryClient.ts';
import { useStorePurchases } from './useStorePurchases.ts';
import { useHasBilling } from './useUser.ts';

/** Sends the receipts that the server has not acknowledged, at launch and on reconnection. */
export function useReceiptRecovery(): void {
  const purchases = useStorePurchases();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['receiptRecovery'],
    enabled: useHasBilling(),
    async queryFn() {
      const acceptedCount = await purchases.restorePurchases();
      if (acceptedCount > 0) {
        // Invalidation alone would reuse a first fetch that started before the purchase was credited.
        await queryClient.cancelQueries({ queryKey: QUERY_KEYS.user });
        await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user });
      }
      return acceptedCount;
    },
  });
}
