import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { lockCharge } from '../../src/billing/charge-queries.ts';
import { reduceCharge } from '../../src/billing/refunds.ts';
import { lockProject } from '../../src/projects/queries.ts';
import { failTranscription } from '../../src/transcriptions/outcomes.ts';
import { findTranscription } from '../../src/transcriptions/queries.ts';
import { createDraft, createUser, getAccount, type TestUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildTransaction,
  createTestAppStore,
  sendNotification,
  sendReceipt,
  sendRefund,
} from './support/app-store.ts';

const server = await startTestServer({ accountServices: { stores: [createTestAppStore()] } });
afterAll(() => server.stop());
const { database } = server.dependencies;

const PRODUCTS = [
  { productId: 'balance_003' },
  { productId: 'balance_020' },
  { productId: 'pro_monthly', expiresDate: Date.parse('2080-01-01') },
];
const PROJECT_MINUTES = [4, 17, 45];

interface Operands {
  user: TestUser;
  transaction: object;
  projectId: string;
  minutes: number;
}

/** Pays from the balance alone, so the server may refuse the order. */
async function attemptOrder({ api }: TestUser, path: string, order: object) {
  const { body: quote } = await api.post(`${path}/quote`).send(order);
  return api
    .post(path)
    .send({ ...order, orderId: randomUUID(), expectedTotalCents: quote.totalCents });
}

/** Does what a worker does when it finds the media shorter, or unreadable if `minutes` is null. */
function measureMedia(projectId: string, minutes: number | null) {
  return database.runTransaction(async (transaction) => {
    const project = await lockProject(transaction, projectId);
    const transcription = await findTranscription(transaction, projectId);
    if (!project || !transcription?.chargeId) return;
    if (minutes === null) return failTranscription(transaction, project, transcription, 'Failed.');
    await reduceCharge(transaction, await lockCharge(transaction, transcription.chargeId), minutes);
  });
}

const OPERATIONS: Record<string, (operands: Operands) => Promise<{ status: number } | void>> = {
  redeemReceipt: ({ user, transaction }) => sendReceipt(user, transaction),
  refundPurchase: ({ transaction }) => sendRefund(server, transaction),
  reverseRefund: ({ transaction }) => sendNotification(server, 'REFUND_REVERSED', transaction),
  orderCredit: ({ user, minutes }) => attemptOrder(user, '/credit', { minutes }),
  orderTranscription: ({ user, projectId }) =>
    attemptOrder(user, '/transcriptions', { projectIds: [projectId] }),
  shortenMedia: ({ projectId, minutes }) => measureMedia(projectId, minutes),
  failJob: ({ projectId }) => measureMedia(projectId, null),
  deleteProject: ({ user, projectId }) => user.api.delete(`/projects/${projectId}`),
};

const stepArbitrary = fc.record({
  // Most operations have an effect only after a purchase or an order, so those are more frequent.
  name: fc.oneof(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom('redeemReceipt', 'orderTranscription'),
  ),
  index: fc.nat({ max: 2 }),
  minutes: fc.integer({ min: 1, max: 30 }),
});

async function sumLedger({ api }: TestUser) {
  const sums = { creditMinutes: 0, balanceCents: 0 };
  for (const entry of (await api.get('/me/ledger').expect(200)).body.entries) {
    sums.creditMinutes += entry.creditMinutes;
    sums.balanceCents += entry.balanceCents;
  }
  return sums;
}

it('keeps each balance equal to the sum of its ledger entries', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const user = await createUser(server);
    const transactions = PRODUCTS.map((product) => buildTransaction(user, product));
    const projectIds = await Promise.all(
      PROJECT_MINUTES.map((minutes) => createDraft(user, { durationSec: minutes * 60 })),
    );

    for (const { name, index, minutes } of steps) {
      const operands = {
        user,
        transaction: transactions[index],
        projectId: projectIds[index],
        minutes,
      };
      // A negative balance would violate a constraint, and so give status 500.
      expect(await OPERATIONS[name](operands)).not.toMatchObject({ status: 500 });
    }
    expect(await getAccount(user)).toMatchObject(await sumLedger(user));
  });
  await fc.assert(property, { seed: 2027, numRuns: 25 });

  const coveredKinds = await database.query('SELECT DISTINCT kind FROM ledger_entries');
  expect(coveredKinds).toHaveLength(6);
});
