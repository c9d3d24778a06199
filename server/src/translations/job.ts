import { InvalidInputError } from '../../../core/errors.ts';
import { getLanguageName } from '../../../core/languages.ts';
import type { SubtitleStyle } from '../../../core/model.ts';
import type { Database, Queryable, Transaction } from '../database/database.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import {
  translateTranscript,
  type SourceSelection,
} from '../engines/translation/translate-transcript.ts';
import {
  hasLanguagePair,
  type LanguagePair,
  type Translator,
} from '../engines/translation/translator.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { acquireProjectLock, findProjectById, lockProject } from '../projects/queries.ts';
import type { Job } from '../queue/job.ts';
import { runWithProgressReports } from '../queue/progress-reports.ts';
import { loadCueContext } from '../subtitles/cue-context.ts';
import { selectEntries } from './glossary/changed-terms.ts';
import { listGlossaryEntries } from './glossary/queries.ts';
import type { GlossaryEntry } from './glossary/schemas.ts';
import { completeRun, failRun } from './outcomes.ts';
import { planTranslation, type TranslationPlan } from './plan.ts';
import { getTranslation } from './queries.ts';
import { updateTranslation } from './rows.ts';
import { findRun, incrementRunAttempt, type TranslationRun } from './run-queries.ts';

interface TranslationJobData {
  projectId: string;
  runId: string;
}

/** The project as it was when an attempt started. */
interface Attempt {
  run: TranslationRun;
  plan: TranslationPlan;
  glossary: GlossaryEntry[];
  style: SubtitleStyle;
}

/** Each saved progress value is a change that every client of the project fetches. */
const MIN_PROGRESS_STEP = 0.1;
const INTERNAL_FAILURE_REASON = 'Translation failed because of a problem on the server.';

/** Takes over the run from any earlier attempt. Returns undefined if it has ended. */
function claimRun(
  database: Database,
  { projectId, runId }: TranslationJobData,
): Promise<TranslationRun | undefined> {
  return database.runTransaction(async (transaction) => {
    await acquireProjectLock(transaction, projectId);
    const run = await incrementRunAttempt(transaction, runId);
    if (run && (await getTranslation(transaction, projectId, run.language)).status === 'queued') {
      await updateTranslation(transaction, projectId, run.language, { status: 'translating' });
    }
    return run;
  });
}

/** Reads the whole project, so it uses a snapshot: the project's lock would block every edit. */
function loadAttempt(database: Database, run: TranslationRun): Promise<Attempt | undefined> {
  return database.readSnapshot(async (snapshot) => {
    const project = await findProjectById(snapshot, run.projectId);
    if (!project) return undefined;
    return {
      run,
      plan: await planTranslation(snapshot, project, run.language),
      glossary: await listGlossaryEntries(snapshot, project.id),
      style: (await loadCueContext(snapshot, project, run.language)).style,
    };
  });
}

async function isCurrentAttempt(database: Queryable, run: TranslationRun): Promise<boolean> {
  return (await findRun(database, run.id))?.attempt === run.attempt;
}

/** Runs `operation` under the project's lock, unless `run` has ended or has been taken over. */
function commitIfCurrent(
  database: Database,
  run: TranslationRun,
  operation: (transaction: Transaction, project: ProjectRecord) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const project = await lockProject(transaction, run.projectId);
    if (project && (await isCurrentAttempt(transaction, run)))
      await operation(transaction, project);
  });
}

/** Saves the progress that `operation` reports, and aborts it once `run` is no longer current. */
function trackProgress<Result>(
  { database, logger }: WorkerDependencies,
  run: TranslationRun,
  operation: (onProgress: (fraction: number) => void, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  let progress = 0;
  let savedProgress = 0;
  const saveProgress = async (): Promise<boolean> => {
    if (progress - savedProgress >= MIN_PROGRESS_STEP) {
      savedProgress = progress;
      await commitIfCurrent(database, run, (transaction) =>
        updateTranslation(transaction, run.projectId, run.language, { progress }),
      );
    }
    return isCurrentAttempt(database, run);
  };
  return runWithProgressReports(logger, saveProgress, (signal) =>
    operation((fraction) => (progress = fraction), signal),
  );
}

async function assertPairAvailable(translator: Translator, pair: LanguagePair): Promise<void> {
  if (hasLanguagePair(await translator.listLanguagePairs(), pair)) return;
  const [sourceName, targetName] = [pair.sourceLanguage, pair.targetLanguage].map(getLanguageName);
  throw new InvalidInputError(
    `The server can’t translate ${sourceName} to ${targetName} right now.`,
  );
}

function getSourceSelection({ segments, cues }: TranslationPlan): SourceSelection {
  const sentenceUnits = segments.flatMap(({ sources }) => sources);
  const cueUnits = cues.flatMap(({ sources }) => sources);
  return {
    sentenceStartFrames: new Set(sentenceUnits.map(({ startFrame }) => startFrame)),
    cueIds: new Set(cueUnits.map(({ key }) => key)),
  };
}

async function runAttempt(
  dependencies: WorkerDependencies,
  attempt: Attempt,
  signal: AbortSignal,
): Promise<void> {
  const { database, translator } = dependencies;
  const { run, plan, glossary } = attempt;
  const pair = { sourceLanguage: plan.source.sourceLanguage, targetLanguage: run.language };
  await assertPairAvailable(translator, pair);

  const result = await trackProgress(dependencies, run, (onProgress, cancellationSignal) =>
    translateTranscript({
      ...plan.source,
      ...pair,
      translator,
      style: attempt.style,
      glossary: selectEntries(glossary, run.language),
      selection: getSourceSelection(plan),
      signal: AbortSignal.any([signal, cancellationSignal]),
      onProgress,
    }),
  );
  await commitIfCurrent(database, run, (transaction, project) =>
    completeRun(transaction, project, run, { plan, glossary, result }),
  );
}

export const translationJob: Job<TranslationJobData> = {
  name: 'translation',

  async run(data, dependencies, signal) {
    const run = await claimRun(dependencies.database, data);
    const attempt = run && (await loadAttempt(dependencies.database, run));
    if (!attempt) return;
    try {
      await runAttempt(dependencies, attempt, signal);
    } catch (error) {
      // Any other error may be temporary, so the queue retries the job.
      if (!(error instanceof InvalidInputError)) throw error;
      await commitIfCurrent(dependencies.database, attempt.run, (transaction) =>
        failRun(transaction, attempt.run, error.message),
      );
    }
  },

  handleFailure: ({ projectId, runId }, { database }) =>
    database.runTransaction(async (transaction) => {
      await acquireProjectLock(transaction, projectId);
      const run = await findRun(transaction, runId);
      if (run) await failRun(transaction, run, INTERNAL_FAILURE_REASON);
    }),
};
