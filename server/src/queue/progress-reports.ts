import type { Logger } from 'pino';

const REPORT_INTERVAL_MS = 1000;

/**
 * Calls `saveProgress` every second while `operation` runs. A result of false means that the work
 * has been cancelled, and aborts the signal that `operation` receives.
 */
export async function runWithProgressReports<Result>(
  logger: Logger,
  saveProgress: () => Promise<boolean>,
  operation: (cancellationSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const cancellation = new AbortController();
  const reportProgress = async (): Promise<void> => {
    if (!(await saveProgress())) cancellation.abort();
  };
  const timer = setInterval(() => {
    reportProgress().catch((error: unknown) => logger.warn({ err: error }, 'Progress not saved'));
  }, REPORT_INTERVAL_MS);

  try {
    return await operation(cancellation.signal);
  } finally {
    clearInterval(timer);
  }
}
