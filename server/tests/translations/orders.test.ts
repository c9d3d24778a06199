import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { InvalidInputError } from '../../../core/errors.ts';
import { getSpan } from '../../../core/transcript/word-timing.ts';
import { translationJob } from '../../src/translations/job.ts';
import { listRuns } from '../../src/translations/run-queries.ts';
import { createFakeTranslator } from '../support/fake-translator.ts';
import { createMember, getAccount, waitUntil } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createInterceptingTranslator, TestProject } from './support.ts';

const translator = createInterceptingTranslator();
const server = await startTestServer({ translator });
afterAll(() => server.stop());

let project: TestProject;

beforeEach(async () => {
  project = await TestProject.create(server, { durationSec: 590 });
});

function requestQuote(languages: string[], user = project.owner) {
  return user.api.post(`${project.path}/translations/quote`).send({ languages });
}

function sendSpanishOrder(orderId = randomUUID()) {
  const order = { languages: ['es'], orderId, expectedTotalCents: 0 };
  return project.owner.api.post(`${project.path}/translations`).send(order);
}

function failNextRequest() {
  translator.interceptNextRequest(() => Promise.reject(new InvalidInputError('No model.')));
}

async function getJobData() {
  const [run] = await listRuns(server.dependencies.database, project.id);
  return { projectId: project.id, runId: run.id };
}

describe('a quote', () => {
  it('prices each language at the translation rate, after credit', async () => {
    const { body } = await requestQuote(['es', 'de']);
    expect(body).toMatchObject({
      minutes: 20,
      freeMinutesUsed: 15,
      ratePerMin: 15,
      totalCents: 75,
    });
  });

  it('counts a repeated language once', async () => {
    const { body } = await requestQuote(['es', 'es']);
    expect(body.minutes).toBe(10);
  });

  it.each([
    ['a language without an engine', 'cy'],
    ['the source language', 'en'],
  ])('is refused for %s', async (_name, language) => {
    const { body } = await requestQuote([language]);
    expect(body.error.code).toBe('language_unavailable');
  });

  it('is refused for an empty transcript', async () => {
    await project.editRows('segments', 'en', (rows) => ({
      savedRows: [],
      deletedIds: rows.map(({ id }) => id),
    }));
    const { body } = await requestQuote(['es']);
    expect(body.error.code).toBe('nothing_to_translate');
  });

  it('is refused for an editor', async () => {
    const { status } = await requestQuote(['es'], await createMember(server, project.id, 'editor'));
    expect(status).toBe(403);
  });
});

describe('an order', () => {
  afterEach(() => project.waitForTranslations());

  it('gives one segment for each source sentence', async () => {
    await project.translateInto('es');
    expect((await project.listRows('segments', 'es')).slice(2, 4)).toMatchObject([
      { sourceText: 'Does it ever stop?', speaker: 'Speaker 2', startFrame: 175, endFrame: 207 },
      { sourceText: 'Every day here sounds the same to me.', startFrame: 207, endFrame: 271 },
    ]);
  });

  it('gives cues with the times of the source cues', async () => {
    await project.translateInto('es');
    expect(await project.listCueTimes('es')).toEqual(await project.listCueTimes('en'));
  });

  it('is debited once when it is replayed', async () => {
    const orderId = randomUUID();
    await sendSpanishOrder(orderId);
    await sendSpanishOrder(orderId).expect(200);
    expect((await getAccount(project.owner)).creditMinutes).toBe(5);
  });

  it('is accepted once among concurrent orders of one language', async () => {
    const responses = await Promise.all([
      sendSpanishOrder(),
      sendSpanishOrder(),
      sendSpanishOrder(),
    ]);
    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
      'translation_exists',
      'translation_exists',
    ]);
  });

  it("runs another user's first language before one user's last", async () => {
    const otherProject = await TestProject.create(server);
    translator.interceptNextRequest(() => otherProject.orderTranslations('ja'));
    await project.translateInto('es', 'fr', 'de');
    const languages = translator.requests.slice(-4).map(({ targetLanguage }) => targetLanguage);
    expect(languages).toEqual(['es', 'ja', 'fr', 'de']);
  });
});

describe('a language that fails', () => {
  it('has a reason, and leaves the other languages ready', async () => {
    failNextRequest();
    expect(await project.translateInto('es', 'fr')).toMatchObject([
      { language: 'es', status: 'failed', failureReason: 'No model. 10 min returned.' },
      { language: 'fr', status: 'ready' },
    ]);
  });

  it('is refunded alone', async () => {
    failNextRequest();
    await project.translateInto('es', 'fr');
    expect((await getAccount(project.owner)).creditMinutes).toBe(10);
  });

  it('can be ordered again', async () => {
    failNextRequest();
    await project.translateInto('es');
    expect(await project.translateInto('es')).toMatchObject([
      { status: 'ready', failureReason: null },
    ]);
  });

  it('is refunded once when the failure handler runs twice', async () => {
    translator.interceptNextRequest(async () => {
      const data = await getJobData();
      await Promise.all(
        [1, 2].map(() => translationJob.handleFailure?.(data, server.dependencies)),
      );
    });
    await project.translateInto('es');
    expect((await getAccount(project.owner)).creditMinutes).toBe(15);
  });
});

describe('a running job', () => {
  it('reports its progress after the first of two batches', async () => {
    const words = Array.from({ length: 256 }, (_, index) => ({
      text: `Take${index}!`,
      startFrame: index * 50,
      endFrame: index * 50 + 25,
      confidence: 1,
    }));
    const segments = [{ speaker: 'Speaker 1', words, ...getSpan(words) }];
    const longProject = await TestProject.create(server, { durationSec: 590, segments });
    const report = waitUntil(
      () => longProject.listTranslations(),
      (translations) => translations.some(({ progress }) => progress > 0),
    );
    translator.interceptNextRequest(() => translator.interceptNextRequest(() => report));
    await longProject.translateInto('es');
    expect(await report).toMatchObject([{ status: 'translating', progress: 0.5 }]);
  });

  it('is retried after a temporary error', async () => {
    translator.interceptNextRequest(() => Promise.reject(new Error('Connection reset')));
    expect(await project.translateInto('es')).toMatchObject([{ status: 'ready' }]);
  });

  it('saves nothing after a later attempt has taken over', async () => {
    const laterTranslator = createFakeTranslator({ translateSentence: () => 'Hola.' });
    const dependencies = { ...server.dependencies, translator: laterTranslator };
    translator.interceptNextRequest(async () =>
      translationJob.run(await getJobData(), dependencies, new AbortController().signal),
    );
    // The French job starts only after the superseded Spanish attempt has ended.
    await project.translateInto('es', 'fr');
    expect(await project.listSpanishTexts('segments')).toEqual([
      'Hola.',
      'Hola.',
      'Hola.',
      'Hola.',
      'Hola.',
    ]);
  });

  it('returns credit as credit and money as balance when the project is deleted', async () => {
    const deletion = new Promise((resolve) => {
      translator.interceptNextRequest(() => project.owner.api.delete(project.path).then(resolve));
    });
    await project.orderTranslations('es', 'fr');
    await deletion;
    expect(await getAccount(project.owner)).toMatchObject({ creditMinutes: 15, balanceCents: 100 });
  });
});
