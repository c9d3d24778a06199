import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import type { Role } from '../../../core/roles.ts';
import { insertActiveMember } from '../../dev/ready-project.ts';
import type { User } from '../../src/auth/schemas.ts';
import { createSession } from '../../src/auth/sessions.ts';
import { grantFreeTrial } from '../../src/billing/free-trial.ts';
import type { Quote } from '../../src/billing/schemas.ts';
import type { Database } from '../../src/database/database.ts';
import type { DraftInput, Project } from '../../src/projects/schemas.ts';

const WAIT_TIMEOUT_MS = 120_000;
const MIN_WAIT_INTERVAL_MS = 5;
const MAX_WAIT_INTERVAL_MS = 100;

interface ServerAccess {
  url: string;
  dependencies: { database: Database };
}

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends requests with the user's bearer token. */
  api: supertest.Agent;
}

/** Calls `readValue` until `isExpected` accepts its result, and returns that result. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  isExpected: (value: Value) => boolean,
): Promise<Value> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  for (let intervalMs = MIN_WAIT_INTERVAL_MS; ; intervalMs *= 2) {
    const value = await readValue();
    if (isExpected(value)) return value;
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms with value ${JSON.stringify(value)}`);
    }
    await sleep(Math.min(intervalMs, MAX_WAIT_INTERVAL_MS));
  }
}

export function createAuthorizedAgent(url: string, token: string): supertest.Agent {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Inserts a signed-in user with the free trial and no password, bypassing the rate limits. */
export async function createUser(
  { url, dependencies }: ServerAccess,
  displayName = 'Maya',
): Promise<TestUser> {
  const id = randomUUID();
  const email = `user-${id.slice(0, 8)}@example.test`;
  const token = await dependencies.database.runTransaction(async (transaction) => {
    await transaction.query('INSERT INTO users (id, email, display_name) VALUES ($1, $2, $3)', [
      id,
      email,
      displayName,
    ]);
    await grantFreeTrial(transaction, id);
    return createSession(transaction, id);
  });
  return { id, email, token, api: createAuthorizedAgent(url, token) };
}

export async function createMember(
  server: ServerAccess,
  projectId: string,
  role: Role,
  displayName = 'Jonas',
): Promise<TestUser> {
  const user = await createUser(server, displayName);
  await insertActiveMember(server.dependencies.database, projectId, user.id, role);
  return user;
}

export async function getAccount({ api }: TestUser): Promise<User> {
  return (await api.get('/me').expect(200)).body;
}

export async function getProject({ api }: TestUser, projectId: string): Promise<Project> {
  return (await api.get(`/projects/${projectId}`).expect(200)).body;
}

export function buildDraft(overrides: Partial<DraftInput> = {}): Partial<DraftInput> {
  return {
    title: 'Harbour interview',
    language: 'en',
    file: { name: 'Interview.m4a', sizeBytes: 1000 },
    durationSec: 20,
    timebase: { frameRate: DEFAULT_FRAME_RATE, isDropFrame: false, startTimecodeFrame: 0 },
    ...overrides,
  };
}

export async function createDraft(
  { api }: TestUser,
  overrides?: Partial<DraftInput>,
): Promise<string> {
  return (await api.post('/projects').send(buildDraft(overrides)).expect(200)).body.id;
}

export async function buyProduct({ api, id: userId }: TestUser, productId: string): Promise<void> {
  const proof = JSON.stringify({ transactionId: randomUUID(), userId });
  await api.post('/purchases').send({ store: 'fake', productId, proof }).expect(204);
}

/** Quotes the order at `path`, buys the store products that it needs, and pays. */
export async function payOrder(user: TestUser, path: string, order: object): Promise<void> {
  const quote: Quote = (await user.api.post(`${path}/quote`).send(order).expect(200)).body;
  for (const productId of quote.productIds) await buyProduct(user, productId);
  const payment = { orderId: randomUUID(), expectedTotalCents: quote.totalCents };
  await user.api
    .post(path)
    .send({ ...order, ...payment })
    .expect(200);
}

/** Creates and pays for a project, and returns its id. */
export async function orderTranscription(
  user: TestUser,
  overrides?: Partial<DraftInput>,
): Promise<string> {
  const projectId = await createDraft(user, overrides);
  await payOrder(user, '/transcriptions', { projectIds: [projectId] });
  return projectId;
}

export function sendChunk(
  { api }: TestUser,
  projectId: string,
  offsetBytes: number,
  data: Buffer,
): supertest.Test {
  return api
    .put('/media')
    .query({ projectId, offsetBytes })
    .type('application/octet-stream')
    .send(data);
}

/** Creates, pays for and uploads a project, and returns its id. */
export async function submitMedia(
  user: TestUser,
  media: string | Buffer,
  overrides?: Partial<DraftInput>,
): Promise<string> {
  const data = typeof media === 'string' ? await readFile(media) : media;
  const projectId = await orderTranscription(user, {
    file: { name: 'Interview.m4a', sizeBytes: data.length },
    ...overrides,
  });
  for (let offset = 0; offset < data.length; offset += UPLOAD_CHUNK_SIZE_BYTES) {
    await sendChunk(
      user,
      projectId,
      offset,
      data.subarray(offset, offset + UPLOAD_CHUNK_SIZE_BYTES),
    ).expect(200);
  }
  return projectId;
}

export function waitForTranscription(user: TestUser, projectId: string): Promise<Project> {
  return waitUntil(
    () => getProject(user, projectId),
    ({ status }) => status === 'ready' || status === 'failed',
  );
}

export async function translateIntoSpanish(user: TestUser, projectId: string): Promise<void> {
  const path = `/projects/${projectId}/translations`;
  await payOrder(user, path, { languages: ['es'] });
  await waitUntil(
    async () => (await user.api.get(path)).body.translations[0].status,
    (status) => status === 'ready',
  );
}
