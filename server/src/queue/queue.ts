import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Queryable } from '../database/database.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import { adaptDatabase } from './database-adapter.ts';
import { getDeadLetterName, type EnqueueOptions, type Job } from './job.ts';
import { countUnfinishedJobs } from './queries.ts';
import { JobWorkers } from './workers.ts';

export interface Queue {
  /** Given a transaction, the job exists only if that transaction commits. */
  enqueue<Data extends object>(
    database: Queryable,
    job: Job<Data>,
    data: Data,
    options?: EnqueueOptions,
  ): Promise<void>;
  startWorkers(dependencies: WorkerDependencies): Promise<void>;
  /** Waits briefly for running jobs, then returns them to the queue for another worker. */
  stop(): Promise<void>;
}

const SUPERVISE_INTERVAL_SEC = 5;
/** pg-boss deletes a job that has waited this long, without running its failure handler. */
const RETENTION_SEC = 365 * 24 * 60 * 60;
const JOB_OPTIONS = {
  notify: true,
  heartbeatSeconds: 15,
  retryDelay: 2,
  retryBackoff: true,
  retentionSeconds: RETENTION_SEC,
};
const JOB_RETRY_LIMIT = 3;
/** Failure handlers refund money, so they are retried until they succeed. */
const FAILURE_RETRY_OPTIONS = { retryLimit: 1000, retryDelayMax: 30 };

async function createJobQueues(boss: PgBoss, job: Job): Promise<void> {
  const deadLetter = job.handleFailure ? getDeadLetterName(job) : undefined;
  if (deadLetter) await boss.createQueue(deadLetter, { ...JOB_OPTIONS, ...FAILURE_RETRY_OPTIONS });
  await boss.createQueue(job.name, {
    ...JOB_OPTIONS,
    retryLimit: JOB_RETRY_LIMIT,
    ...(deadLetter && { deadLetter }),
  });
}

export async function startQueue(
  databaseUrl: string,
  jobs: readonly Job[],
  logger: Logger,
): Promise<Queue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 4,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SEC,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SEC,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'Queue error'));
  await boss.start();
  for (const job of jobs) await createJobQueues(boss, job);

  let workers: JobWorkers | undefined;
  return {
    async enqueue(database, job, data, { userId, ...options } = {}) {
      const ordering = userId && {
        group: { id: userId },
        priority: -(await countUnfinishedJobs(database, job.name, userId)),
      };
      await boss.send(job.name, data, { ...options, ...ordering, db: adaptDatabase(database) });
    },
    async startWorkers(dependencies) {
      workers = new JobWorkers(boss, dependencies);
      await workers.start(jobs);
    },
    async stop() {
      await workers?.stop();
      await boss.stop({ graceful: false });
    },
  };
}
