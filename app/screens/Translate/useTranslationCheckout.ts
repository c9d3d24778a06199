import { useCheckout, type Checkout, type CheckoutOrder } from '../../hooks/useCheckout.ts';
import { useLocalProject } from '../../hooks/useOpenProject.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';

export function useTranslationCheckout(languages: string[], onPaid: () => void): Checkout {
  const { api } = useAccountScope();
  const { sync } = useLocalProject();
  const params = { projectId: sync.projectId };
  const order: CheckoutOrder = {
    key: ['translate', sync.projectId, ...languages].join(' '),
    fetchQuote: () =>
      api.post('/projects/{projectId}/translations/quote', { params, body: { languages } }),
    async submitOrder(payment) {
      const body = { languages, ...payment };
      await api.post('/projects/{projectId}/translations', { params, body });
      // Fetches the new tabs. If this fails, the order is still paid and the next poll fetches them.
      await sync.synchronize().catch(() => undefined);
    },
  };
  return useCheckout(languages.length > 0 ? order : null, onPaid);
}
