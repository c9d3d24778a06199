import { getLanguageName } from '../../../core/languages.ts';
import type { Translation } from '../../../core/model.ts';
import { debitOrder, quoteOrder, runOrderOnce, type Order } from '../billing/orders.ts';
import { calculateBillableMinutes } from '../billing/quote.ts';
import type { OrderResult, Payment, Quote } from '../billing/schemas.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import {
  assertProjectStatus,
  authorizeProject,
  lockAuthorizedProject,
} from '../projects/access.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { getMediaJobOptions } from '../queue/job.ts';
import type { Queue } from '../queue/queue.ts';
import { getCapability } from '../server-info/queries.ts';
import { writeRows } from '../sync/write-rows.ts';
import { getTranscribedDurationSec } from '../transcriptions/transcribed-ranges.ts';
import { hasSegments } from '../transcripts/queries.ts';
import { translationJob } from './job.ts';
import { planOutdatedParagraphs } from './plan.ts';
import { listReadyTranslations, listTranslations } from './queries.ts';
import { updateTranslation } from './rows.ts';
import { insertRun, type NewRun } from './run-queries.ts';
import type { RefreshRequest, TranslationOrder } from './schemas.ts';

export async function listTargetLanguages(
  database: Queryable,
  project: ProjectRecord,
): Promise<string[]> {
  return (await getCapability(database, 'translationPairs'))[project.language] ?? [];
}

async function assertLanguagesAvailable(
  database: Queryable,
  project: ProjectRecord,
  languages: readonly string[],
): Promise<void> {
  const targetLanguages = await listTargetLanguages(database, project);
  const language = languages.find((candidate) => !targetLanguages.includes(candidate));
  if (language) {
    const message = `No engine translates "${project.language}" to "${language}"`;
    throw new ApiError(422, 'language_unavailable', message);
  }
}

async function assertOrderable(
  database: Queryable,
  project: ProjectRecord,
  languages: readonly string[],
): Promise<void> {
  assertProjectStatus(project, ['ready']);
  if (!(await hasSegments(database, project.id))) {
    throw new ApiError(409, 'nothing_to_translate', `Project ${project.id} has no segments`);
  }
  await assertLanguagesAvailable(database, project, languages);
  for (const { language, status } of await listTranslations(database, project.id)) {
    if (status === 'failed' || !languages.includes(language)) continue;
    const message = `The translation into "${language}" has already been ordered`;
    throw new ApiError(409, 'translation_exists', message, {
      languageName: getLanguageName(language),
    });
  }
}

function buildOrder(project: ProjectRecord, languages: readonly string[]): Order {
  const minutes = calculateBillableMinutes(getTranscribedDurationSec(project));
  const items = languages.map((language) => ({
    projectId: project.id,
    description: `${project.title} (${getLanguageName(language)})`,
    minutes,
  }));
  return { userId: project.ownerId, kind: 'translate', items };
}

function createQueuedTranslation(language: string): Translation {
  return {
    id: language,
    language,
    status: 'queued',
    progress: 0,
    failureReason: null,
    isRefreshing: false,
    untranslatedFingerprints: [],
  };
}

async function enqueueRun(
  transaction: Transaction,
  queue: Queue,
  project: ProjectRecord,
  run: NewRun,
): Promise<void> {
  const options = getMediaJobOptions(project);
  const runId = await insertRun(transaction, project.id, run);
  await queue.enqueue(transaction, translationJob, { projectId: project.id, runId }, options);
}

export async function quoteTranslations(
  { database, edition }: Dependencies,
  userId: string,
  order: TranslationOrder,
): Promise<Quote> {
  const languages = [...new Set(order.languages)];
  const project = await authorizeProject(database, userId, order.projectId, 'translate');
  await assertOrderable(database, project, languages);
  return quoteOrder(database, edition, buildOrder(project, languages));
}

export function orderTranslations(
  { database, edition, queue }: Dependencies,
  userId: string,
  order: TranslationOrder & Payment,
): Promise<OrderResult> {
  const languages = [...new Set(order.languages)];
  return runOrderOnce(database, { userId, orderId: order.orderId }, async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, order.projectId, 'translate');
    await assertOrderable(transaction, project, languages);
    const chargeIds = await debitOrder(transaction, edition, buildOrder(project, languages), order);

    const savedRows = languages.map(createQueuedTranslation);
    await writeRows(transaction, project.id, 'translations', { savedRows, deletedIds: [] });
    for (const [index, language] of languages.entries()) {
      const run = { language, chargeId: chargeIds[index], keepsEditedText: false };
      await enqueueRun(transaction, queue, project, run);
    }
  });
}

async function assertNoEditedText(
  transaction: Transaction,
  project: ProjectRecord,
  language: string,
): Promise<void> {
  const plan = await planOutdatedParagraphs(transaction, project, language);
  const sentenceCount = plan.segments.filter(({ isHandEdited }) => isHandEdited).length;
  const cueCount = plan.cues.filter(({ isHandEdited }) => isHandEdited).length;
  if (sentenceCount + cueCount > 0) {
    const message = 'editedText is required, because outdated text was edited by hand';
    throw new ApiError(409, 'edited_text', message, { sentenceCount, cueCount });
  }
}

/** Has no effect while the translation is already being refreshed. */
export function refreshTranslation(
  { database, queue }: Dependencies,
  userId: string,
  { projectId, language, editedText }: RefreshRequest,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, 'edit');
    const translations = await listReadyTranslations(transaction, projectId);
    const translation = translations.find((candidate) => candidate.language === language);
    if (!translation) {
      const message = `The project has no ready translation into "${language}"`;
      throw new ApiError(422, 'language_not_in_project', message);
    }
    if (translation.isRefreshing) return;
    await assertLanguagesAvailable(transaction, project, [language]);
    if (!editedText) await assertNoEditedText(transaction, project, language);

    await updateTranslation(transaction, projectId, language, {
      isRefreshing: true,
      progress: 0,
      failureReason: null,
    });
    const run = { language, chargeId: null, keepsEditedText: editedText !== 'replace' };
    await enqueueRun(transaction, queue, project, run);
  });
}
