import pg from 'pg';

/** SQLSTATE class 08 is a connection exception; 57P is a shutdown, crash or start-up. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|57P)/;

/** PostgreSQL could not be reached, so the same operation may succeed later. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
}

function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  // pg's connection errors have no class or code. Its other errors come from converting values.
  return !(error instanceof TypeError || error instanceof RangeError);
}

/** Rethrows an error of pg, as `DatabaseUnavailableError` if the connection failed. */
export function rethrowDriverError(error: unknown): never {
  if (!isConnectionError(error)) throw error;
  throw new DatabaseUnavailableError('PostgreSQL is unavailable', { cause: error });
}
