import type { SendOptions } from 'pg-boss';
import type { WorkerDependencies } from '../dependencies.ts';

/**
 * A kind of background work, with a queue of its own so that it never waits for another kind.
 * `Data` holds ids, not content. A job can run more than once, so `run` must be idempotent.
 */
export interface Job<Data extends object = object> {
  name: string;
  /** The number that one worker process runs at a time. Defaults to 1. */
  concurrency?: number;
  /** Enqueues the job on this schedule, with empty data. */
  cron?: string;
  /** `signal` aborts when the attempt expires or the worker stops. */
  run(data: Data, dependencies: WorkerDependencies, signal: AbortSignal): Promise<void>;
  /** Runs after the last attempt has thrown or lost its worker. */
  handleFailure?(data: Data, dependencies: WorkerDependencies): Promise<void>;
}

export interface EnqueueOptions extends Pick<SendOptions, 'expireInSeconds' | 'startAfter'> {
  /** Every user's first job runs before anyone's second, so that a batch starves nobody. */
  userId?: string;
}

export function getDeadLetterName(job: Job): string {
  return `${job.name}-failed`;
}

const BASE_TIMEOUT_SEC = 1800;
const TIMEOUT_SEC_PER_MEDIA_SEC = 10;

/** Heartbeats detect a lost worker; this limit ends an attempt that hangs. */
export function getMediaJobTimeoutSec(mediaDurationSec: number): number {
  return BASE_TIMEOUT_SEC + Math.ceil(mediaDurationSec * TIMEOUT_SEC_PER_MEDIA_SEC);
}

/** Returns the options of a job whose work grows with the project's duration. */
export function getMediaJobOptions(project: {
  ownerId: string;
  durationSec: number;
}): EnqueueOptions {
  return { userId: project.ownerId, expireInSeconds: getMediaJobTimeoutSec(project.durationSec) };
}
