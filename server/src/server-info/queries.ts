import type { Queryable } from '../database/database.ts';

interface Capabilities {
  transcriptionLanguages: string[];
  /** Target language codes by source language code. */
  translationPairs: Record<string, string[] | undefined>;
}

const EMPTY_CAPABILITIES: Capabilities = { transcriptionLanguages: [], translationPairs: {} };

export async function saveCapability<Name extends keyof Capabilities>(
  database: Queryable,
  name: Name,
  value: Capabilities[Name],
): Promise<void> {
  await database.query(
    `INSERT INTO engine_capabilities (name, value) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
    [name, JSON.stringify(value)],
  );
}

/** Returns an empty value until a worker has started. */
export async function getCapability<Name extends keyof Capabilities>(
  database: Queryable,
  name: Name,
): Promise<Capabilities[Name]> {
  const rows = await database.query<{ value: Capabilities[Name] }>(
    'SELECT value FROM engine_capabilities WHERE name = $1',
    [name],
  );
  return rows.at(0)?.value ?? EMPTY_CAPABILITIES[name];
}
