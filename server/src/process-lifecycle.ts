type StopFunction = () => Promise<void>;

/** Below the 30 s after which container orchestrators send SIGKILL. */
const STOP_TIMEOUT_MS = 25_000;

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

/** Runs `start`, and the function that it returns on SIGINT or SIGTERM. */
export async function runUntilSignal(start: () => Promise<StopFunction>): Promise<void> {
  const stop = await start().catch(exitWithError);
  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  setTimeout(() => exitWithError(`Shutdown exceeded ${STOP_TIMEOUT_MS} ms`), STOP_TIMEOUT_MS);
  await stop().catch(exitWithError);
  process.exit(0);
}
