import { useCheckout, type Checkout } from '../../hooks/useCheckout.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import type { MainStackParams } from '../../navigation/routeParams.ts';

/** Quotes and pays for transcriptions, and starts their uploads. */
export function useTranscriptionCheckout(
  order: MainStackParams['Checkout'],
  onPaid: () => void,
): Checkout {
  const { api, uploadManager } = useAccountScope();
  return useCheckout(
    {
      key: JSON.stringify(order),
      fetchQuote: () => api.post('/transcriptions/quote', { body: order }),
      submitOrder: (payment) => api.post('/transcriptions', { body: { ...order, ...payment } }),
    },
    () => {
      uploadManager.resumeUploads();
      onPaid();
    },
  );
}
