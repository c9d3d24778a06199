import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buyProduct,
  createUser,
  getAccount,
  orderTranscription,
  type TestUser,
} from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let user: TestUser;
beforeEach(async () => {
  user = await createUser(server);
});

function sendCreditOrder(orderId = randomUUID()) {
  return user.api.post('/credit').send({ minutes: 20, expectedTotalCents: 500, orderId });
}

async function fetchLedger(query = {}) {
  return (await user.api.get('/me/ledger').query(query).expect(200)).body;
}

describe('a credit order', () => {
  it("costs the plan's transcription rate, and uses no existing credit", async () => {
    await buyProduct(user, 'pro_monthly');
    const response = await user.api.post('/credit/quote').send({ minutes: 60 });
    expect(response.body).toMatchObject({ totalCents: 900, productIds: ['balance_009'] });
  });

  it('is debited once when it is paid 50 times concurrently', async () => {
    await buyProduct(user, 'balance_100');
    const orderId = randomUUID();
    await Promise.all(Array.from({ length: 50 }, () => sendCreditOrder(orderId).expect(200)));
    expect(await getAccount(user)).toMatchObject({ creditMinutes: 35, balanceCents: 9500 });
  });

  it('cannot spend the same balance as a concurrent one', async () => {
    await buyProduct(user, 'balance_005');
    const responses = await Promise.all([sendCreditOrder(), sendCreditOrder(), sendCreditOrder()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 402, 402]);
  });
});

it('rejects a malformed receipt of the fake store', async () => {
  const receipt = { store: 'fake', productId: 'balance_001', proof: 'forged' };
  expect((await user.api.post('/purchases').send(receipt)).body.error.code).toBe('invalid_receipt');
});

describe('the ledger', () => {
  it("lists a deleted project's charge and refund, newest first", async () => {
    const projectId = await orderTranscription(user, { durationSec: 19 * 60 });
    await user.api.delete(`/projects/${projectId}`).expect(204);
    const charge = { kind: 'transcribe', description: 'Harbour interview', minutes: 19 };
    expect((await fetchLedger()).entries).toMatchObject([
      { kind: 'refund', creditMinutes: 15, balanceCents: 100, charge },
      { kind: 'charge', creditMinutes: -15, balanceCents: -100, charge },
      { kind: 'purchase', balanceCents: 100, charge: null, planName: null },
      { kind: 'free_trial', creditMinutes: 15 },
    ]);
  });

  it('reports that more entries follow a full page', async () => {
    await buyProduct(user, 'pro_monthly');
    expect(await fetchLedger({ limit: 1 })).toMatchObject({
      entries: [{ planName: 'Pro' }],
      hasMore: true,
    });
  });

  it('continues at beforeId', async () => {
    await buyProduct(user, 'pro_monthly');
    const [{ id: beforeId }] = (await fetchLedger()).entries;
    expect(await fetchLedger({ limit: 1, beforeId })).toMatchObject({
      entries: [{ kind: 'free_trial' }],
      hasMore: false,
    });
  });
});
