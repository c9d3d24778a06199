import { hash } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { rethrowDriverError } from './errors.ts';

export interface Queryable {
  /** Returns the result's rows, with snake_case column names converted to camelCase. */
  query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  /**
   * `query` for a frequent statement, which each connection parses once. PostgreSQL may then reuse
   * one plan for all `values`, so it suits inserts and lookups by key, but not ranges or filters.
   */
  queryPrepared<Row>(sql: string, values: unknown[]): Promise<Row[]>;
}

/** A function that takes this type must run inside a transaction. */
export interface Transaction extends Queryable {
  readonly isTransaction: true;
}

export interface Database extends Queryable {
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a read-only transaction, all of whose queries see one snapshot. */
  readSnapshot<Result>(operation: (snapshot: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 20_000;

/** Parses bigint as a number and timestamptz as an ISO 8601 string, as the API returns them. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

function convertRows<Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] {
  const keys = fields.map((field) => convertToCamelCase(field.name));
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  });
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  const runQuery = <Row>(config: pg.QueryConfig): Promise<Row[]> =>
    client.query({ rowMode: 'array', ...config }).then(convertRows<Row>, rethrowDriverError);
  return {
    query: (text, values) => runQuery({ text, values }),
    queryPrepared: (text, values) => runQuery({ text, values, name: hash('sha1', text) }),
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // Queries that a transaction starts together run in order, and cost one round trip.
    pipeline: true,
  });
  // Without these listeners, a lost connection is an unhandled error that ends the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runTransaction<Result>(
    beginSql: string,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrowDriverError);
    const transaction: Transaction = { ...createQueryable(client), isTransaction: true };
    try {
      await transaction.query(beginSql);
      const result = await operation(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await transaction.query('ROLLBACK').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return {
    ...createQueryable(pool),
    runTransaction: (operation) => runTransaction('BEGIN', operation),
    readSnapshot: (operation) =>
      runTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY', operation),
    close: () => pool.end(),
  };
}
