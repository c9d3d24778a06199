import { setTimeout as sleep } from 'node:timers/promises';
import type { JobWithMetadata, PgBoss } from 'pg-boss';
import { DatabaseUnavailableError } from '../database/errors.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import { adaptDatabase } from './database-adapter.ts';
import { getDeadLetterName, type Job } from './job.ts';

type Attempt = JobWithMetadata<object>;
type JobHandler = Job['run'];

/** Notifications announce new jobs; polling only covers a lost notification. */
const POLLING_INTERVAL_SEC = 10;
const DATABASE_RETRY_DELAY_MS = 2000;
const STOP_TIMEOUT_MS = 5000;

/** A job aborts itself when a user cancels its work. The queue's own signal means a timeout. */
function isCancellation(error: unknown, { signal }: Attempt): boolean {
  return error instanceof Error && error.name === 'AbortError' && !signal.aborted;
}

/** Runs jobs in this process. A shutdown or a lost database connection is not a job's failure. */
export class JobWorkers {
  private readonly queueNames: string[] = [];
  private readonly runningAttempts = new Set<Attempt>();

  constructor(
    private readonly boss: PgBoss,
    private readonly dependencies: WorkerDependencies,
  ) {}

  async start(jobs: readonly Job[]): Promise<void> {
    for (const job of jobs) {
      await this.consumeQueue(job.name, job.run.bind(job), job.concurrency);
      if (job.handleFailure) {
        await this.consumeQueue(getDeadLetterName(job), job.handleFailure.bind(job));
      }
      if (job.cron) await this.boss.schedule(job.name, job.cron, {});
    }
  }

  /** Stops taking jobs, and requeues those that are still running after STOP_TIMEOUT_MS. */
  async stop(): Promise<void> {
    await Promise.race([
      Promise.all(this.queueNames.map((name) => this.boss.offWork(name))),
      sleep(STOP_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    for (const attempt of this.runningAttempts) await this.requeueAttempt(attempt);
  }

  private async consumeQueue(name: string, handleJob: JobHandler, concurrency = 1): Promise<void> {
    const options = {
      localConcurrency: concurrency,
      notifyPollingIntervalSeconds: POLLING_INTERVAL_SEC,
      burstWhenBatchFull: true,
      includeMetadata: true,
    } as const;
    this.queueNames.push(name);
    await this.boss.work(name, options, ([attempt]: Attempt[]) =>
      this.runAttempt(attempt, handleJob),
    );
  }

  private async runAttempt(attempt: Attempt, handleJob: JobHandler): Promise<void> {
    this.runningAttempts.add(attempt);
    try {
      await this.retryWhileDatabaseUnavailable(attempt, handleJob);
    } catch (error) {
      const { logger } = this.dependencies;
      const context = { queueName: attempt.name, jobId: attempt.id };
      if (isCancellation(error, attempt)) logger.info(context, 'Job attempt cancelled');
      else logger.error({ ...context, err: error }, 'Job attempt failed');
      throw error;
    } finally {
      this.runningAttempts.delete(attempt);
    }
  }

  private async retryWhileDatabaseUnavailable(
    { data, signal }: Attempt,
    handleJob: JobHandler,
  ): Promise<void> {
    for (;;) {
      try {
        return await handleJob(data, this.dependencies, signal);
      } catch (error) {
        if (!(error instanceof DatabaseUnavailableError)) throw error;
        await sleep(DATABASE_RETRY_DELAY_MS, undefined, { signal });
      }
    }
  }

  /** Replaces the job with a copy that has all its retries and precedes the jobs queued after it. */
  private requeueAttempt(attempt: Attempt): Promise<void> {
    const { name, data, priority, expireInSeconds, groupId } = attempt;
    const group = groupId ? { id: groupId } : undefined;
    return this.dependencies.database.runTransaction(async (transaction) => {
      const db = adaptDatabase(transaction);
      await this.boss.deleteJob(name, attempt, { db });
      await this.boss.send(name, data, { priority: priority + 1, expireInSeconds, group, db });
    });
  }
}
