import type { Queryable, Transaction } from '../database/database.ts';
import type { Checkpoint } from '../engines/speech/recognizer.ts';

/** A paid transcription that has not finished. */
export interface Transcription {
  id: string;
  projectId: string;
  chargeId: string | null;
  language: string;
  attempt: number;
}

const TRANSCRIPTION_COLUMNS = 'id, project_id, charge_id, language, attempt';

export async function insertTranscription(
  transaction: Transaction,
  { projectId, chargeId, language }: Omit<Transcription, 'id' | 'attempt'>,
): Promise<void> {
  await transaction.query(
    'INSERT INTO transcriptions (project_id, charge_id, language) VALUES ($1, $2, $3)',
    [projectId, chargeId, language],
  );
}

export async function findTranscription(
  database: Queryable,
  projectId: string,
): Promise<Transcription | undefined> {
  const sql = `SELECT ${TRANSCRIPTION_COLUMNS} FROM transcriptions WHERE project_id = $1`;
  return (await database.query<Transcription>(sql, [projectId])).at(0);
}

export async function getTranscription(
  database: Queryable,
  projectId: string,
): Promise<Transcription> {
  const transcription = await findTranscription(database, projectId);
  if (!transcription) throw new Error(`Project ${projectId} has no paid transcription`);
  return transcription;
}

/** Takes over the transcription from any earlier attempt. Returns undefined if it has ended. */
export async function incrementAttempt(
  transaction: Transaction,
  transcriptionId: string,
): Promise<Transcription | undefined> {
  const rows = await transaction.query<Transcription>(
    `UPDATE transcriptions SET attempt = attempt + 1
     WHERE id = $1 RETURNING ${TRANSCRIPTION_COLUMNS}`,
    [transcriptionId],
  );
  return rows.at(0);
}

/** Returns false if the transcription has ended or a later attempt has taken it over. */
export async function saveProgress(
  database: Queryable,
  { id, attempt }: Transcription,
  progress: number,
  remainingSec: number | null,
): Promise<boolean> {
  const rows = await database.query(
    `UPDATE transcriptions SET progress = greatest(progress, $3), remaining_sec = $4
     WHERE id = $1 AND attempt = $2 RETURNING id`,
    [id, attempt, progress, remainingSec],
  );
  return rows.length > 0;
}

export async function deleteTranscription(
  transaction: Transaction,
  transcriptionId: string,
): Promise<void> {
  await transaction.query('DELETE FROM transcriptions WHERE id = $1', [transcriptionId]);
}

export function listCheckpoints(
  database: Queryable,
  transcriptionId: string,
): Promise<Checkpoint[]> {
  return database.query(
    'SELECT index, data FROM transcription_checkpoints WHERE transcription_id = $1 ORDER BY index',
    [transcriptionId],
  );
}

export async function saveCheckpoint(
  database: Queryable,
  { id, attempt }: Transcription,
  { index, data }: Checkpoint,
): Promise<void> {
  await database.query(
    `INSERT INTO transcription_checkpoints (transcription_id, index, data)
     SELECT id, $3, $4 FROM transcriptions WHERE id = $1 AND attempt = $2
     ON CONFLICT (transcription_id, index) DO UPDATE SET data = excluded.data`,
    [id, attempt, index, JSON.stringify(data)],
  );
}
