import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { QUERY_KEYS } from '../config/queryClient.ts';
import type { Quote } from '../services/api/schema.ts';
import { OrderPayer, type CheckoutOrder } from '../services/billing/OrderPayer.ts';
import { useStorePurchases } from './useStorePurchases.ts';

export type { CheckoutOrder };

export interface Checkout {
  quoteQuery: UseQueryResult<Quote>;
  isPaying: boolean;
  paymentError: unknown;
  payOrder(): void;
}

/** Quotes and pays any kind of order. `order` is null while there is nothing to buy. */
export function useCheckout(order: CheckoutOrder | null, onPaid: () => void): Checkout {
  const purchases = useStorePurchases();
  const queryClient = useQueryClient();
  const [payer] = useState(() => new OrderPayer(purchases));

  const quoteQuery = useQuery({
    queryKey: ['quote', order?.key],
    queryFn: order ? () => order.fetchQuote() : skipToken,
    placeholderData: order ? keepPreviousData : undefined,
    gcTime: 0,
  });

  const payment = useMutation({
    async mutationFn() {
      const quote = quoteQuery.data;
      if (!order || !quote || !(await payer.payOrder(order, quote))) return;
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.projects });
      onPaid();
    },
    onError: () => quoteQuery.refetch(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user }),
  });

  return {
    quoteQuery,
    isPaying: payment.isPending,
    paymentError: payment.error,
    payOrder: payment.mutate,
  };
}
