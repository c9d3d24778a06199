import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createUser,
  getAccount,
  orderTranscription,
  payOrder,
  submitMedia,
  waitForTranscription,
  type TestUser,
} from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildTransaction,
  createTestAppStore,
  sendNotification,
  sendReceipt,
  sendRefund,
} from './support/app-store.ts';
import { createCertificateChain } from './support/certificate-chain.ts';

const DAY_MS = 86_400_000;

const testUserIds: string[] = [];
const server = await startTestServer({
  accountServices: { stores: [createTestAppStore(testUserIds)] },
});
afterAll(() => server.stop());

let user: TestUser;
beforeEach(async () => {
  user = await createUser(server);
});

function buildPeriod(remainingDays = 30) {
  const expiresDate = Date.now() + remainingDays * DAY_MS;
  return buildTransaction(user, {
    productId: 'pro_monthly',
    originalTransactionId: user.id,
    expiresDate,
  });
}

async function redeemTransaction(transaction = buildTransaction(user)) {
  expect((await sendReceipt(user, transaction)).status).toBe(204);
  return transaction;
}

async function getBalanceCents() {
  return (await getAccount(user)).balanceCents;
}

/** Uses the 15 free minutes and $2.00 of the balance. */
async function spendTwoDollars() {
  await orderTranscription(user, { durationSec: 23 * 60 });
}

describe('a receipt', () => {
  it("credits the signed product's value times its quantity", async () => {
    await redeemTransaction(buildTransaction(user, { quantity: 3 }));
    expect(await getBalanceCents()).toBe(1500);
  });

  it('is credited once when it is sent 20 times concurrently', async () => {
    const transaction = buildTransaction(user);
    await Promise.all(Array.from({ length: 20 }, () => redeemTransaction(transaction)));
    expect(await getBalanceCents()).toBe(500);
  });

  it('grants nothing if it is forged', async () => {
    await sendReceipt(user, buildTransaction(user), createCertificateChain());
    expect(await getBalanceCents()).toBe(0);
  });

  it("is refused if it is another user's", async () => {
    const response = await sendReceipt(user, buildTransaction(await createUser(server)));
    expect(response.body.error.code).toBe('invalid_receipt');
  });

  it.each([
    { bundleId: 'app.other' },
    { productId: 'balance_999' },
    { environment: 'Sandbox' },
    { appAccountToken: null },
    { revocationDate: 1 },
  ])('grants nothing with %j', async (overrides) => {
    await sendReceipt(user, buildTransaction(user, overrides));
    expect(await getBalanceCents()).toBe(0);
  });

  it('from the sandbox is credited to a test user', async () => {
    testUserIds.push(user.id);
    await redeemTransaction(buildTransaction(user, { environment: 'Sandbox' }));
    expect(await getBalanceCents()).toBe(500);
  });

  it('from the fake store is refused', async () => {
    const proof = JSON.stringify({ transactionId: '1', userId: user.id });
    const receipt = { store: 'fake', productId: 'balance_005', proof };
    const response = await user.api.post('/purchases').send(receipt);
    expect(response.body.error.code).toBe('store_unavailable');
  });
});

describe('a subscription', () => {
  it("grants the plan and a month's minutes once for its receipt and its notification", async () => {
    await sendNotification(server, 'SUBSCRIBED', await redeemTransaction(buildPeriod()));
    expect(await getAccount(user)).toMatchObject({ planId: 'pro', creditMinutes: 135 });
  });

  it('adds the minutes of a renewal to the unused ones', async () => {
    await redeemTransaction(buildPeriod(-1));
    await sendNotification(server, 'DID_RENEW', buildPeriod());
    expect(await getAccount(user)).toMatchObject({ planId: 'pro', creditMinutes: 255 });
  });

  it('ends with its period, and leaves its minutes', async () => {
    await redeemTransaction(buildPeriod(-1));
    expect(await getAccount(user)).toMatchObject({ planId: 'payg', creditMinutes: 135 });
  });

  it('continues in a grace period, even if its receipt is sent again', async () => {
    const period = await redeemTransaction(buildPeriod(-1));
    const renewal = { gracePeriodExpiresDate: Date.now() + DAY_MS };
    await sendNotification(server, 'DID_FAIL_TO_RENEW', period, { renewal });
    await redeemTransaction(period);
    expect((await getAccount(user)).planId).toBe('pro');
  });

  it('stays expired when an earlier notification arrives late', async () => {
    const period = buildPeriod();
    await sendNotification(server, 'EXPIRED', period, { signedDate: period.purchaseDate + 2 });
    await sendNotification(server, 'SUBSCRIBED', period, { signedDate: period.purchaseDate + 1 });
    expect((await getAccount(user)).planId).toBe('payg');
  });

  it('ends and loses its minutes when refunded', async () => {
    await sendRefund(server, await redeemTransaction(buildPeriod()));
    expect(await getAccount(user)).toMatchObject({ planId: 'payg', creditMinutes: 15 });
  });
});

describe('a store refund', () => {
  it('reverses its purchase once when it is delivered twice', async () => {
    const transaction = await redeemTransaction();
    await redeemTransaction();
    await Promise.all([sendRefund(server, transaction), sendRefund(server, transaction)]);
    expect(await getBalanceCents()).toBe(500);
  });

  it('records what was already spent as a shortfall', async () => {
    const transaction = await redeemTransaction();
    await spendTwoDollars();
    await sendRefund(server, transaction);
    const sql = 'SELECT shortfall_cents FROM purchases WHERE user_id = $1';
    expect(await server.dependencies.database.query(sql, [user.id])).toEqual([
      { shortfallCents: 200 },
    ]);
  });

  it('debits the credit minutes that the purchase paid for', async () => {
    const transaction = await redeemTransaction();
    await payOrder(user, '/credit', { minutes: 20 });
    await sendRefund(server, transaction);
    expect((await getAccount(user)).creditMinutes).toBe(15);
  });

  it('debits the credit minutes that a failed job returned for the purchase', async () => {
    const transaction = await redeemTransaction();
    const projectId = await submitMedia(user, Buffer.from('not media'), { durationSec: 35 * 60 });
    await waitForTranscription(user, projectId);
    await sendRefund(server, transaction);
    expect((await getAccount(user)).creditMinutes).toBe(15);
  });

  it('blocks a receipt that arrives after it', async () => {
    const transaction = buildTransaction(user);
    await sendRefund(server, transaction);
    await redeemTransaction(transaction);
    expect(await getBalanceCents()).toBe(0);
  });

  it('restores only what it debited when it is reversed', async () => {
    const transaction = await redeemTransaction();
    await spendTwoDollars();
    await sendRefund(server, transaction);
    await sendNotification(server, 'REFUND_REVERSED', transaction);
    expect(await getBalanceCents()).toBe(300);
  });

  it('is refused if its notification is forged', async () => {
    const chain = createCertificateChain();
    const response = await sendNotification(server, 'REFUND', buildTransaction(user), { chain });
    expect(response.body.error.code).toBe('invalid_notification');
  });
});
