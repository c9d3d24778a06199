import type { ApiClient } from '../../../app/services/api/apiClient.ts';
import { ApiError } from '../../../app/services/api/ApiError.ts';
import { OrderPayer, type CheckoutOrder } from '../../../app/services/billing/OrderPayer.ts';
import { StorePurchases } from '../../../app/services/billing/StorePurchases.ts';
import { KeyValueStorage } from '../../../app/services/storage/KeyValueStorage.ts';
import { createFakeReceipt } from '../../../dev/fakeBilling.ts';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';

interface NetworkFault {
  path: string;
  lostPart: 'request' | 'response';
}

/** Returns a client whose first POST to `fault.path` fails. */
function injectFault(api: ApiClient, fault?: NetworkFault): ApiClient {
  let hasFailed = false;
  return {
    ...api,
    async post(path, options) {
      if (hasFailed || path !== fault?.path) return api.post(path, options);
      hasFailed = true;
      if (fault.lostPart === 'response') await api.post(path, options);
      throw new ApiError(null, 'network_error');
    },
  };
}

/** Arranges an order of 20 credit minutes, which costs $5.00. */
async function createCheckout(fault?: NetworkFault) {
  const user = await server.createUser();
  const api = injectFault(user.api, fault);
  const device = createTestDevice();
  const billing = {
    ...device.billing,
    purchase: jest.fn(device.billing.purchase),
    finish: jest.fn(),
  };
  const createPurchases = () =>
    new StorePurchases(api, billing, new KeyValueStorage(device.storage, ''), user.id);
  const order: CheckoutOrder = {
    key: 'credit',
    fetchQuote: () => api.post('/credit/quote', { body: { minutes: 20 } }),
    submitOrder: (payment) => api.post('/credit', { body: { minutes: 20, ...payment } }),
  };
  const shownQuote = await order.fetchQuote();
  const payer = new OrderPayer(createPurchases());
  return { user, billing, createPurchases, payOrder: () => payer.payOrder(order, shownQuote) };
}

it.each<NetworkFault>([
  { path: '/purchases', lostPart: 'request' },
  { path: '/purchases', lostPart: 'response' },
  { path: '/credit', lostPart: 'request' },
  { path: '/credit', lostPart: 'response' },
])('buys once when Pay is repeated after a lost $lostPart of $path', async (fault) => {
  const { user, billing, payOrder } = await createCheckout(fault);
  await expect(payOrder()).rejects.toMatchObject({ code: 'network_error' });

  await payOrder();

  expect(billing.purchase).toHaveBeenCalledTimes(1);
  expect(await user.api.get('/me')).toMatchObject({ creditMinutes: 35, balanceCents: 0 });
});

it('credits a kept receipt after a restart', async () => {
  const checkout = await createCheckout({ path: '/purchases', lostPart: 'request' });
  await expect(checkout.payOrder()).rejects.toThrow();

  await checkout.createPurchases().restorePurchases();

  expect((await checkout.user.api.get('/me')).balanceCents).toBe(500);
});

it("leaves the store's transaction unfinished until the server has answered", async () => {
  const { billing, payOrder } = await createCheckout({ path: '/purchases', lostPart: 'response' });
  await expect(payOrder()).rejects.toThrow();
  expect(billing.finish).not.toHaveBeenCalled();
});

it('does not open the store when the total has changed', async () => {
  const { user, billing, payOrder } = await createCheckout();
  await user.api.post('/purchases', { body: createFakeReceipt('pro_monthly', user.id) });
  await expect(payOrder()).rejects.toMatchObject({ code: 'price_changed' });
  expect(billing.purchase).not.toHaveBeenCalled();
});
