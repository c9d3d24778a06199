import { randomUUID } from 'node:crypto';
import { InvalidInputError } from '../../../core/errors.ts';
import { MAX_PROJECTS_PER_ORDER, MAX_TITLE_LENGTH } from '../../../core/limits.ts';
import type { Authorship } from '../../../core/model.ts';
import type { Session } from '../auth/sessions.ts';
import { getUser } from '../auth/user-queries.ts';
import type { Database, Transaction } from '../database/database.ts';
import type { EditPackageClip } from '../formats/edit-package/read-edit-package.ts';
import { toSingleLine, truncateText } from '../formats/text.ts';
import { authorizeProjects } from '../projects/access.ts';
import { insertProject } from '../projects/queries.ts';
import { serializeProject } from '../projects/serialization.ts';
import { writeRows } from '../sync/write-rows.ts';
import type { ClipImport, ProjectBatch } from './schemas.ts';

const DEFAULT_TITLE = 'Untitled clip';

function getClipTitle({ sourceClipRef }: EditPackageClip): string {
  return toSingleLine(truncateText(sourceClipRef.clipName, MAX_TITLE_LENGTH)) || DEFAULT_TITLE;
}

async function saveAnnotations(
  transaction: Transaction,
  projectId: string,
  { selects, markers }: EditPackageClip,
  authorship: Authorship,
): Promise<void> {
  await writeRows(transaction, projectId, 'ranges', {
    savedRows: selects.map((select, position) => ({
      ...select,
      ...authorship,
      id: randomUUID(),
      position,
    })),
    deletedIds: [],
  });
  await writeRows(transaction, projectId, 'bookmarks', {
    savedRows: markers.map((marker) => ({ ...marker, ...authorship, id: randomUUID() })),
    deletedIds: [],
  });
}

export async function getProjectBatch(
  database: Database,
  session: Session,
  projectIds: readonly string[],
): Promise<ProjectBatch> {
  const projects = await authorizeProjects(database, session.userId, projectIds, 'read');
  return { projects: projects.map((project) => serializeProject(project, session)) };
}

/** Creates a draft without media for every clip, or none if one of them fails. */
export async function createClipDrafts(
  database: Database,
  session: Session,
  { clips, ...options }: ClipImport,
): Promise<ProjectBatch> {
  if (clips.length > MAX_PROJECTS_PER_ORDER) {
    throw new InvalidInputError(`You can import up to ${MAX_PROJECTS_PER_ORDER} clips at a time.`);
  }
  const { id: userId, displayName: authorName } = await getUser(database, session.userId);
  const authorship = { userId, authorName, createdAt: new Date().toISOString() };

  const projectIds: string[] = [];
  await database.runTransaction(async (transaction) => {
    for (const clip of clips) {
      const projectId = await insertProject(transaction, userId, {
        ...options,
        title: getClipTitle(clip),
        file: null,
        durationSec: clip.mediaDurationSec ?? 0,
        timebase: clip.sourceClipRef.timebase,
        sourceClipRef: clip.sourceClipRef,
      });
      await saveAnnotations(transaction, projectId, clip, authorship);
      projectIds.push(projectId);
    }
  });
  return getProjectBatch(database, session, projectIds);
}
