import type { Bookmark, Note, TranscriptRange } from '../../../core/model.ts';
import type { Queryable } from '../database/database.ts';
import type { RowStore } from '../sync/row-store.ts';

const AUTHORSHIP_COLUMNS = `
  user_id, (SELECT display_name FROM users WHERE users.id = user_id) AS author_name, created_at`;

const SELECT_BOOKMARKS = `
  SELECT id, frame, label, ${AUTHORSHIP_COLUMNS} FROM bookmarks WHERE project_id = $1`;
const SELECT_NOTES = `
  SELECT id, start_frame, end_frame, body, ${AUTHORSHIP_COLUMNS} FROM notes WHERE project_id = $1`;
const SELECT_RANGES = `
  SELECT id, start_frame, end_frame, label, position, ${AUTHORSHIP_COLUMNS}
  FROM transcript_ranges WHERE project_id = $1`;

export function listBookmarks(database: Queryable, projectId: string): Promise<Bookmark[]> {
  return database.query(`${SELECT_BOOKMARKS} ORDER BY frame, id`, [projectId]);
}

export function listNotes(database: Queryable, projectId: string): Promise<Note[]> {
  return database.query(`${SELECT_NOTES} ORDER BY start_frame, id`, [projectId]);
}

export function listRanges(database: Queryable, projectId: string): Promise<TranscriptRange[]> {
  return database.query(`${SELECT_RANGES} ORDER BY position, id`, [projectId]);
}

export const bookmarkStore: RowStore<Bookmark> = {
  findRows: (database, projectId, ids) =>
    database.query(`${SELECT_BOOKMARKS} AND id = ANY($2)`, [projectId, ids]),

  saveRows: (transaction, projectId, rows) =>
    transaction.query(
      `INSERT INTO bookmarks (project_id, id, frame, label, user_id, created_at)
       SELECT $1, * FROM json_to_recordset($2) AS rows (
         id text, frame integer, label text, "userId" uuid, "createdAt" timestamptz)
       ON CONFLICT (project_id, id) DO UPDATE SET frame = excluded.frame, label = excluded.label`,
      [projectId, JSON.stringify(rows)],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query('DELETE FROM bookmarks WHERE project_id = $1 AND id = ANY($2)', [
      projectId,
      ids,
    ]),

  summarizeRow: ({ frame, label }) => ({
    language: null,
    startFrame: frame,
    endFrame: frame + 1,
    text: label,
  }),
};

export const noteStore: RowStore<Note> = {
  findRows: (database, projectId, ids) =>
    database.query(`${SELECT_NOTES} AND id = ANY($2)`, [projectId, ids]),

  saveRows: (transaction, projectId, rows) =>
    transaction.query(
      `INSERT INTO notes (project_id, id, start_frame, end_frame, body, user_id, created_at)
       SELECT $1, * FROM json_to_recordset($2) AS rows (
         id text, "startFrame" integer, "endFrame" integer, body text,
         "userId" uuid, "createdAt" timestamptz)
       ON CONFLICT (project_id, id) DO UPDATE SET
         start_frame = excluded.start_frame, end_frame = excluded.end_frame, body = excluded.body`,
      [projectId, JSON.stringify(rows)],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query('DELETE FROM notes WHERE project_id = $1 AND id = ANY($2)', [projectId, ids]),

  summarizeRow: ({ startFrame, endFrame, body }) => ({
    language: null,
    startFrame,
    endFrame,
    text: body,
  }),
};

export const rangeStore: RowStore<TranscriptRange> = {
  findRows: (database, projectId, ids) =>
    database.query(`${SELECT_RANGES} AND id = ANY($2)`, [projectId, ids]),

  saveRows: (transaction, projectId, rows) =>
    transaction.query(
      `INSERT INTO transcript_ranges
         (project_id, id, start_frame, end_frame, label, position, user_id, created_at)
       SELECT $1, * FROM json_to_recordset($2) AS rows (
         id text, "startFrame" integer, "endFrame" integer, label text,
         position double precision, "userId" uuid, "createdAt" timestamptz)
       ON CONFLICT (project_id, id) DO UPDATE SET
         start_frame = excluded.start_frame, end_frame = excluded.end_frame,
         label = excluded.label, position = excluded.position`,
      [projectId, JSON.stringify(rows)],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query('DELETE FROM transcript_ranges WHERE project_id = $1 AND id = ANY($2)', [
      projectId,
      ids,
    ]),

  summarizeRow: ({ startFrame, endFrame, label }) => ({
    language: null,
    startFrame,
    endFrame,
    text: label,
  }),
};
