import type { Db } from 'pg-boss';
import type { Queryable } from '../database/database.ts';

/** Makes pg-boss run a statement on `database`, which may be a transaction. */
export function adaptDatabase(database: Queryable): Db {
  return { executeSql: async (sql, values) => ({ rows: await database.query(sql, values) }) };
}
