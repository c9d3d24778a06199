import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { pollSubscriptionsJob, pollVoidedPurchasesJob } from '../../src/billing/jobs.ts';
import { createUser, getAccount, waitUntil, type TestUser } from '../support/test-client.ts';
import { runJob, startTestServer } from '../support/test-server.ts';
import { startGooglePlayMock } from './support/google-play-mock.ts';

const MINUTES_PER_MONTH = 43_200;

const googlePlay = await startGooglePlayMock();
const server = await startTestServer({ accountServices: { stores: [googlePlay.store] } });
afterAll(async () => {
  await server.stop();
  await googlePlay.stop();
});

let user: TestUser;
let token: string;
beforeEach(async () => {
  user = await createUser(server);
  token = randomUUID();
});

function setConsumable(overrides = {}) {
  const purchase = { purchaseState: 0, obfuscatedExternalAccountId: user.id, ...overrides };
  googlePlay.responseByUrl.set(`/products/balance_005/tokens/${token}`, purchase);
}

function setSubscription(
  { periodIndex = 0, remainingMinutes = 30, state = 'ACTIVE' } = {},
  overrides = {},
) {
  const expiryTime = new Date(Date.now() + remainingMinutes * 60_000).toISOString();
  googlePlay.responseByUrl.set(`/subscriptionsv2/tokens/${token}`, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [
      {
        productId: 'pro_monthly',
        expiryTime,
        latestSuccessfulOrderId: `GPA.${token}..${periodIndex}`,
      },
    ],
    ...overrides,
  });
}

function sendReceipt(productId: string, proof = token) {
  return user.api.post('/purchases').send({ store: 'google_play', productId, proof });
}

async function buyConsumable() {
  setConsumable();
  await sendReceipt('balance_005').expect(204);
}

async function buySubscription() {
  setSubscription();
  await sendReceipt('pro_monthly').expect(204);
}

/** Lists the purchase on the second page of voided purchases. */
function voidPurchase() {
  const voidedPurchases = [{ purchaseToken: token, orderId: `GPA.${token}..0` }];
  googlePlay.responseByUrl
    .set('/voidedpurchases?type=1', { tokenPagination: { nextPageToken: 'next' } })
    .set('/voidedpurchases?type=1&token=next', { voidedPurchases });
  return runJob(server, pollVoidedPurchasesJob);
}

function waitForPostedUrl() {
  return waitUntil(() => googlePlay.postedUrls.find((url) => url.includes(token)), Boolean);
}

describe('a consumable', () => {
  it('is credited once when it is replayed', async () => {
    await buyConsumable();
    await sendReceipt('balance_005').expect(204);
    expect((await getAccount(user)).balanceCents).toBe(500);
  });

  it('is consumed after it is credited', async () => {
    await buyConsumable();
    expect(await waitForPostedUrl()).toBe(`/products/balance_005/tokens/${token}:consume`);
  });

  it.each([
    ['cancelled', { purchaseState: 1 }],
    ['a test purchase', { purchaseType: 0 }],
    ["another user's", { obfuscatedExternalAccountId: randomUUID() }],
  ])('is refused if it is %s', async (_description, overrides) => {
    setConsumable(overrides);
    expect((await sendReceipt('balance_005')).body.error.code).toBe('invalid_receipt');
  });

  it('is refused under the id of a higher-priced product', async () => {
    setConsumable();
    expect((await sendReceipt('balance_100')).body.error.code).toBe('invalid_receipt');
  });

  it('is not credited again for a token with a URL fragment appended', async () => {
    await buyConsumable();
    await sendReceipt('balance_005', `${token}#2`);
    expect((await getAccount(user)).balanceCents).toBe(500);
  });

  it('is reported as pending until it is paid', async () => {
    setConsumable({ purchaseState: 2 });
    expect((await sendReceipt('balance_005')).body.error.code).toBe('purchase_pending');
  });

  it('gets a retryable error while Google is unavailable', async () => {
    googlePlay.responseByUrl.set(`/products/balance_005/tokens/${token}`, 503);
    expect((await sendReceipt('balance_005')).status).toBe(500);
  });

  it('stays reversed if its receipt is replayed after it was voided', async () => {
    await buyConsumable();
    await voidPurchase();
    await sendReceipt('balance_005').expect(204);
    expect((await getAccount(user)).balanceCents).toBe(0);
  });
});

describe('a subscription', () => {
  it('is acknowledged after it is credited', async () => {
    await buySubscription();
    expect(await waitForPostedUrl()).toBe(`/subscriptions/pro_monthly/tokens/${token}:acknowledge`);
  });

  it("grants a period's minutes once however often it is polled", async () => {
    await buySubscription();
    await runJob(server, pollSubscriptionsJob);
    expect(await getAccount(user)).toMatchObject({ planId: 'pro', creditMinutes: 135 });
  });

  it('grants the minutes of a renewal', async () => {
    await buySubscription();
    setSubscription({ periodIndex: 1, remainingMinutes: MINUTES_PER_MONTH });
    await runJob(server, pollSubscriptionsJob);
    expect((await getAccount(user)).creditMinutes).toBe(255);
  });

  it.each([
    ['CANCELED', 'pro'],
    ['IN_GRACE_PERIOD', 'pro'],
    ['ON_HOLD', 'payg'],
    ['EXPIRED', 'payg'],
  ])('in state %s gives the plan %s', async (state, expectedPlanId) => {
    await buySubscription();
    setSubscription({ state });
    await runJob(server, pollSubscriptionsJob);
    expect((await getAccount(user)).planId).toBe(expectedPlanId);
  });

  it('ends when another subscription replaces it', async () => {
    await buySubscription();
    const linkedPurchaseToken = token;
    token = randomUUID();
    setSubscription({ state: 'EXPIRED' }, { linkedPurchaseToken });
    await sendReceipt('pro_monthly').expect(204);
    expect((await getAccount(user)).planId).toBe('payg');
  });

  it('grants nothing if it was voided before its receipt arrived', async () => {
    await voidPurchase();
    await buySubscription();
    expect(await getAccount(user)).toMatchObject({ planId: 'payg', creditMinutes: 15 });
  });
});
