import type { ProjectStatus, Timebase } from '../../../core/model.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { MemberProject, ProjectRecord } from './project-record.ts';
import type { DraftInput } from './schemas.ts';

const PROJECT_COLUMNS = `
  projects.id, owner_id, owners.display_name AS owner_name, title, projects.language,
  projects.status, failure_reason, file_name, size_bytes, duration_sec, media_info, upload_id,
  uploaded_bytes, derived_file_kinds, source_clip_ref, transcribes_whole_file, speaker_count, terms,
  has_proxy_failed, has_transcript, progress, remaining_sec, sequence, projects.created_at,
  updated_at,
  json_build_object(
    'frameRate',
    json_build_object('numerator', frame_rate_numerator, 'denominator', frame_rate_denominator),
    'isDropFrame', is_drop_frame,
    'startTimecodeFrame', start_timecode_frame
  ) AS timebase`;

const PROJECT_TABLES = `
  projects
  JOIN users AS owners ON owners.id = projects.owner_id
  LEFT JOIN transcriptions ON transcriptions.project_id = projects.id`;

/** Selects the projects of which user $1 is an active member. */
const SELECT_MEMBER_PROJECTS = `
  SELECT ${PROJECT_COLUMNS}, role FROM ${PROJECT_TABLES}
  JOIN memberships ON memberships.project_id = projects.id AND memberships.user_id = $1`;

interface ProjectFilter {
  statuses?: ProjectStatus[];
  titleText?: string;
  /** The last project of the previous page. */
  after?: { updatedAt: string; id: string };
  limit: number;
}

function getTimebaseValues({ frameRate, isDropFrame, startTimecodeFrame }: Timebase): unknown[] {
  return [frameRate.numerator, frameRate.denominator, isDropFrame, startTimecodeFrame];
}

export async function findProjectById(
  database: Queryable,
  projectId: string,
): Promise<ProjectRecord | undefined> {
  const sql = `SELECT ${PROJECT_COLUMNS} FROM ${PROJECT_TABLES} WHERE projects.id = $1`;
  return (await database.query<ProjectRecord>(sql, [projectId])).at(0);
}

export async function findMemberProject(
  database: Queryable,
  userId: string,
  projectId: string,
): Promise<MemberProject | undefined> {
  const sql = `${SELECT_MEMBER_PROJECTS} WHERE projects.id = $2`;
  return (await database.queryPrepared<MemberProject>(sql, [userId, projectId])).at(0);
}

/** Returns undefined unless the user is a member of the project. */
export async function findMemberSequence(
  database: Queryable,
  userId: string,
  projectId: string,
): Promise<number | undefined> {
  const rows = await database.queryPrepared<{ sequence: number }>(
    `SELECT sequence FROM projects JOIN memberships ON project_id = projects.id
     WHERE user_id = $1 AND projects.id = $2`,
    [userId, projectId],
  );
  return rows.at(0)?.sequence;
}

export function findMemberProjects(
  database: Queryable,
  userId: string,
  projectIds: readonly string[],
): Promise<MemberProject[]> {
  return database.query(`${SELECT_MEMBER_PROJECTS} WHERE projects.id = ANY($2)`, [
    userId,
    projectIds,
  ]);
}

/** Returns the most recently edited projects first. */
export function listMemberProjects(
  database: Queryable,
  userId: string,
  { statuses, titleText = '', after, limit }: ProjectFilter,
): Promise<MemberProject[]> {
  // Selecting the page's ids first keeps the other joins and the wide columns out of the sort.
  // Titles come from file names, in which Apple's systems store accents as separate characters.
  return database.query(
    `${SELECT_MEMBER_PROJECTS} WHERE projects.id IN (
       SELECT projects.id FROM projects JOIN memberships ON project_id = projects.id
       WHERE user_id = $1
         AND ($2::text[] IS NULL OR projects.status = ANY($2))
         AND ($3 = '' OR strpos(lower(normalize(title)), lower(normalize($3))) > 0)
         AND ($4::timestamptz IS NULL OR (updated_at, projects.id) < ($4, $5::uuid))
       ORDER BY updated_at DESC, projects.id DESC LIMIT $6)
     ORDER BY updated_at DESC, projects.id DESC`,
    [userId, statuses, titleText, after?.updatedAt, after?.id, limit],
  );
}

/** Every change to a project or to its content holds this lock. */
export async function acquireProjectLock(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.queryPrepared('SELECT FROM projects WHERE id = $1 FOR NO KEY UPDATE', [
    projectId,
  ]);
}

export async function lockProject(
  transaction: Transaction,
  projectId: string,
): Promise<ProjectRecord | undefined> {
  await acquireProjectLock(transaction, projectId);
  return findProjectById(transaction, projectId);
}

/** Inserts a draft with its owner's membership, and returns its id. */
export async function insertProject(
  database: Queryable,
  ownerId: string,
  draft: DraftInput,
): Promise<string> {
  const [{ projectId }] = await database.queryPrepared<{ projectId: string }>(
    `WITH project AS (
       INSERT INTO projects (
         owner_id, title, language, file_name, size_bytes, duration_sec, source_clip_ref,
         transcribes_whole_file, speaker_count, terms,
         frame_rate_numerator, frame_rate_denominator, is_drop_frame, start_timecode_frame)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14) RETURNING id
     )
     INSERT INTO memberships (project_id, user_id, invite_email, role, status)
     SELECT project.id, users.id, users.email, 'owner', 'active'
     FROM project, users WHERE users.id = $1 RETURNING project_id`,
    [
      ownerId,
      draft.title,
      draft.language,
      draft.file?.name,
      draft.file?.sizeBytes,
      draft.durationSec,
      draft.sourceClipRef,
      draft.transcribesWholeFile,
      draft.speakerCount,
      draft.terms,
      ...getTimebaseValues(draft.timebase),
    ],
  );
  return projectId;
}

/** Writes the mutable fields of `project`, which must have been read under its lock. */
export async function updateProject(
  transaction: Transaction,
  project: ProjectRecord,
): Promise<void> {
  await transaction.queryPrepared(
    `UPDATE projects SET
       title = $2, language = $3, status = $4, failure_reason = $5, file_name = $6,
       size_bytes = $7, duration_sec = $8, media_info = $9, upload_id = $10, uploaded_bytes = $11,
       derived_file_kinds = $12, transcribes_whole_file = $13, speaker_count = $14, terms = $15,
       frame_rate_numerator = $16, frame_rate_denominator = $17, is_drop_frame = $18,
       start_timecode_frame = $19, has_proxy_failed = $20, has_transcript = $21,
       sequence = sequence + 1, updated_at = now()
     WHERE id = $1`,
    [
      project.id,
      project.title,
      project.language,
      project.status,
      project.failureReason,
      project.fileName,
      project.sizeBytes,
      project.durationSec,
      project.mediaInfo,
      project.uploadId,
      project.uploadedBytes,
      project.derivedFileKinds,
      project.transcribesWholeFile,
      project.speakerCount,
      project.terms,
      ...getTimebaseValues(project.timebase),
      project.hasProxyFailed,
      project.hasTranscript,
    ],
  );
}

/**
 * Reserves `count` sequence numbers and returns the last. Polling clients then fetch the project
 * again, so call this also after a change to a member's role.
 */
export async function advanceSequence(
  transaction: Transaction,
  projectId: string,
  count: number,
): Promise<number> {
  const [{ sequence }] = await transaction.queryPrepared<{ sequence: number }>(
    `UPDATE projects SET sequence = sequence + $2, updated_at = now()
     WHERE id = $1 RETURNING sequence`,
    [projectId, count],
  );
  return sequence;
}

export async function deleteProjectRow(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.query('DELETE FROM projects WHERE id = $1', [projectId]);
  await transaction.query('INSERT INTO project_tombstones (project_id) VALUES ($1)', [projectId]);
}
