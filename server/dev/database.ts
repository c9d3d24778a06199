import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://cuefinch:cuefinch@localhost:5432/cuefinch';

const DUPLICATE_DATABASE_CODE = '42P04';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${message || code}). Start it and create the role as the README shows, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  await client.query(sql).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const name = getQuotedDatabaseName(databaseUrl);
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    if ((error as pg.DatabaseError).code !== DUPLICATE_DATABASE_CODE) throw error;
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
