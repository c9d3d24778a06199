import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import {
  buyProduct,
  createDraft,
  createUser,
  getAccount,
  getProject,
  payOrder,
  type TestUser,
} from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function createUserWithDraft(minutes: number) {
  const user = await createUser(server);
  return { user, projectId: await createDraft(user, { durationSec: minutes * 60 }) };
}

function requestQuote(user: TestUser, projectId: string, language?: string) {
  return user.api.post('/transcriptions/quote').send({ projectIds: [projectId], language });
}

function sendOrder(
  user: TestUser,
  projectId: string,
  expectedTotalCents: number,
  orderId = randomUUID(),
) {
  return user.api
    .post('/transcriptions')
    .send({ projectIds: [projectId], orderId, expectedTotalCents });
}

describe('a quote', () => {
  it('rounds a partial minute up', async () => {
    const { user, projectId } = await createUserWithDraft(2.01);
    const response = await requestQuote(user, projectId);
    expect(response.body.minutes).toBe(3);
  });

  it('applies credit before the plan rate', async () => {
    const { user, projectId } = await createUserWithDraft(19);
    const response = await requestQuote(user, projectId);
    expect(response.body).toMatchObject({
      freeMinutesUsed: 15,
      billableMinutes: 4,
      totalCents: 100,
    });
  });

  it('rounds the store charge up to a whole dollar', async () => {
    const { user, projectId } = await createUserWithDraft(16);
    const response = await requestQuote(user, projectId);
    expect(response.body).toMatchObject({
      totalCents: 25,
      productIds: ['balance_001'],
      remainderCents: 75,
    });
  });

  it('is refused for a language that no engine transcribes', async () => {
    const { user, projectId } = await createUserWithDraft(1);
    const response = await requestQuote(user, projectId, 'yo');
    expect(response.body.error.code).toBe('language_unavailable');
  });

  it('is refused for a draft without media', async () => {
    const user = await createUser(server);
    const projectId = await createDraft(user, { file: null });
    const response = await requestQuote(user, projectId);
    expect(response.body.error.code).toBe('media_missing');
  });
});

describe('an order', () => {
  it('records the minutes, the credit used and the amount', async () => {
    const { user, projectId } = await createUserWithDraft(19);
    await buyProduct(user, 'balance_001');
    const response = await sendOrder(user, projectId, 100);
    expect(response.body.charges).toMatchObject([
      { kind: 'transcribe', minutes: 19, freeMinutesUsed: 15, amountCents: 100, status: 'paid' },
    ]);
  });

  it('moves the draft to uploading', async () => {
    const { user, projectId } = await createUserWithDraft(9);
    await sendOrder(user, projectId, 0);
    expect((await getProject(user, projectId)).status).toBe('uploading');
  });

  it('is refused when the total differs from the one that the user saw', async () => {
    const { user, projectId } = await createUserWithDraft(19);
    await buyProduct(user, 'balance_001');
    expect((await sendOrder(user, projectId, 0)).body.error.code).toBe('price_changed');
  });

  it('keeps the draft when the balance is insufficient', async () => {
    const { user, projectId } = await createUserWithDraft(19);
    await sendOrder(user, projectId, 100).expect(402);
    expect((await getProject(user, projectId)).status).toBe('draft');
  });

  it('is debited once when it is sent 50 times concurrently', async () => {
    const { user, projectId } = await createUserWithDraft(2);
    const orderId = randomUUID();
    await Promise.all(
      Array.from({ length: 50 }, () => sendOrder(user, projectId, 0, orderId).expect(200)),
    );
    expect((await getAccount(user)).creditMinutes).toBe(13);
  });

  it('cannot pay for a project that is already paid', async () => {
    const { user, projectId } = await createUserWithDraft(2);
    await sendOrder(user, projectId, 0);
    expect((await sendOrder(user, projectId, 0)).body.error.code).toBe('invalid_project_status');
  });

  it('cannot replace a transcript without replacesTranscript', async () => {
    const user = await createUser(server);
    const response = await sendOrder(user, await server.createReadyProject(user.id), 0);
    expect(response.body.error.code).toBe('invalid_project_status');
  });

  it('cannot spend a minute that a concurrent order spends', async () => {
    const user = await createUser(server);
    const projectIds = await Promise.all(
      [1, 2, 3, 4].map(() => createDraft(user, { durationSec: 600 })),
    );
    const responses = await Promise.all(
      projectIds.map((projectId) => sendOrder(user, projectId, 0)),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
  });
});

it('returns credit as credit and money to the balance when an unfinished project is deleted', async () => {
  const { user, projectId } = await createUserWithDraft(19);
  await payOrder(user, '/transcriptions', { projectIds: [projectId] });
  await user.api.delete(`/projects/${projectId}`).expect(204);
  expect(await getAccount(user)).toMatchObject({ creditMinutes: 15, balanceCents: 100 });
});
