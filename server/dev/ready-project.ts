import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { DEFAULT_FRAME_RATE } from '../../core/frames.ts';
import type { SegmentContent } from '../../core/model.ts';
import type { Role } from '../../core/roles.ts';
import type { Queryable } from '../src/database/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { getMediaTimebase, probeMedia } from '../src/ffmpeg/probe.ts';
import { enqueueMediaAnalysis } from '../src/media/analysis-jobs.ts';
import { getMediaKey } from '../src/media/storage-keys.ts';
import { lockAuthorizedProject } from '../src/projects/access.ts';
import { insertProject, updateProject } from '../src/projects/queries.ts';
import { draftInputSchema } from '../src/projects/schemas.ts';
import { replaceTranscript } from '../src/transcripts/replace-transcript.ts';

export interface ReadyProjectOptions {
  title: string;
  language: string;
  mediaPath: string;
  segments: SegmentContent[];
  /** Defaults to the media's duration. */
  durationSec?: number;
}

/** Creates a transcribed project without payment, upload or recognition, and returns its id. */
export async function insertReadyProject(
  { database, queue, storage }: Dependencies,
  ownerId: string,
  { title, language, mediaPath, segments, durationSec }: ReadyProjectOptions,
): Promise<string> {
  const mediaInfo = await probeMedia(mediaPath);
  const sizeBytes = (await stat(mediaPath)).size;
  const draft = draftInputSchema.parse({
    title,
    language,
    file: { name: basename(mediaPath), sizeBytes },
    durationSec: durationSec ?? mediaInfo.durationSec,
    timebase: getMediaTimebase(mediaInfo, DEFAULT_FRAME_RATE),
  });

  return database.runTransaction(async (transaction) => {
    const projectId = await insertProject(transaction, ownerId, draft);
    await storage.writeFile(getMediaKey(projectId, 'original'), mediaPath);
    const project = await lockAuthorizedProject(transaction, ownerId, projectId, 'manage');
    await updateProject(transaction, {
      ...project,
      mediaInfo,
      status: 'ready',
      hasTranscript: true,
      uploadedBytes: sizeBytes,
    });
    await replaceTranscript(transaction, project, language, segments);
    await enqueueMediaAnalysis(transaction, queue, project, mediaInfo);
    return projectId;
  });
}

/** Makes a user an active member without an invitation. */
export async function insertActiveMember(
  database: Queryable,
  projectId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await database.query(
    `INSERT INTO memberships (project_id, user_id, invite_email, role, status)
     SELECT $1, id, email, $3, 'active' FROM users WHERE id = $2`,
    [projectId, userId, role],
  );
}
