import { afterAll, expect, it } from 'vitest';
import { acquireProjectLock } from '../../src/projects/queries.ts';
import { runProjectTransaction } from '../../src/projects/transaction-queue.ts';
import { createDraft, createUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { database } = server.dependencies;
afterAll(() => server.stop());

/** Twice the size of the connection pool. */
const TRANSACTION_COUNT = 20;

it('answers a request while many transactions wait for one project', async () => {
  const user = await createUser(server);
  const projectId = await createDraft(user);
  const waitForLock = () =>
    runProjectTransaction(database, projectId, (transaction) =>
      acquireProjectLock(transaction, projectId),
    );

  const { response, pendingCalls } = await database.runTransaction(async (transaction) => {
    await acquireProjectLock(transaction, projectId);
    const pendingCalls = Array.from({ length: TRANSACTION_COUNT }, waitForLock);
    return { pendingCalls, response: await user.api.get(`/projects/${projectId}`) };
  });
  await Promise.all(pendingCalls);

  expect(response.status).toBe(200);
});
