import type { Session } from '../auth/sessions.ts';
import type { Database, Transaction } from '../database/database.ts';
import { serializeObject, type SerializedJson } from '../http/serialized-json.ts';
import { authorizeProject } from '../projects/access.ts';
import { findMemberSequence } from '../projects/queries.ts';
import { serializeProject } from '../projects/serialization.ts';
import { listChangedRows, listConflictNotices } from './queries.ts';
import { serializeChangedRows } from './row-serialization.ts';
import type { ChangePage } from './schemas.ts';

/** The first page is small, so that a project's first paragraphs appear quickly. */
const FIRST_PAGE_ROW_COUNT = 100;
const PAGE_ROW_COUNT = 1000;

async function readChangePage(
  snapshot: Transaction,
  session: Session,
  projectId: string,
  since: number,
): Promise<SerializedJson> {
  const project = await authorizeProject(snapshot, session.userId, projectId, 'read');
  const limit = since === 0 ? FIRST_PAGE_ROW_COUNT : PAGE_ROW_COUNT;
  const changedRows = await listChangedRows(snapshot, projectId, since, limit);
  const hasMore =
    changedRows.length === limit && changedRows[limit - 1].sequence < project.sequence;
  const until = hasMore ? changedRows[limit - 1].sequence : project.sequence;

  const fields: Omit<ChangePage, 'rows'> = {
    sequence: until,
    hasMore,
    project: serializeProject(project, session),
    conflicts: await listConflictNotices(snapshot, projectId, session.userId, { since, until }),
    serverTime: new Date().toISOString(),
  };
  const rows = await serializeChangedRows(snapshot, projectId, changedRows);
  return serializeObject({ ...fields, rows });
}

/** Returns the next page of what changed in the project after sequence number `since`. */
export async function getChanges(
  database: Database,
  session: Session,
  projectId: string,
  since: number,
): Promise<ChangePage | SerializedJson> {
  const sequence = await findMemberSequence(database, session.userId, projectId);
  if (sequence === since) {
    const serverTime = new Date().toISOString();
    return { sequence, hasMore: false, rows: {}, conflicts: [], serverTime };
  }
  return database.readSnapshot((snapshot) => readChangePage(snapshot, session, projectId, since));
}
