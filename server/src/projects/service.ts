import type { Session } from '../auth/sessions.ts';
import type { Database } from '../database/database.ts';
import { timebaseSchema } from '../http/common-schemas.ts';
import { parseInput } from '../http/route.ts';
import { assertProjectStatus, authorizeProject, lockAuthorizedProject } from './access.ts';
import { insertProject, listMemberProjects, updateProject } from './queries.ts';
import type {
  DraftInput,
  Project,
  ProjectListQuery,
  ProjectPage,
  ProjectUpdate,
} from './schemas.ts';
import { serializeProject } from './serialization.ts';

const PAGE_SIZE = 30;

export async function getProject(
  database: Database,
  session: Session,
  projectId: string,
): Promise<Project> {
  const project = await authorizeProject(database, session.userId, projectId, 'read');
  return serializeProject(project, session);
}

export async function listProjects(
  database: Database,
  session: Session,
  { status, search, cursor }: ProjectListQuery,
): Promise<ProjectPage> {
  const records = await listMemberProjects(database, session.userId, {
    statuses: status,
    titleText: search,
    after: cursor && { updatedAt: cursor[0], id: cursor[1] },
    limit: PAGE_SIZE + 1,
  });
  const lastRecord = records.length > PAGE_SIZE ? records[PAGE_SIZE - 1] : null;
  return {
    projects: records.slice(0, PAGE_SIZE).map((record) => serializeProject(record, session)),
    nextCursor: lastRecord && `${lastRecord.updatedAt}_${lastRecord.id}`,
  };
}

export async function createDraft(
  database: Database,
  session: Session,
  draft: DraftInput,
): Promise<Project> {
  return getProject(database, session, await insertProject(database, session.userId, draft));
}

export async function changeProject(
  database: Database,
  session: Session,
  projectId: string,
  { file, startTimecodeFrame, isDropFrame, ...fields }: ProjectUpdate,
): Promise<Project> {
  await database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, session.userId, projectId, 'manage');
    // These fields determine the price, also of translations, so they are fixed once it is paid.
    if (file) assertProjectStatus(project, ['draft']);
    if (fields.transcribesWholeFile !== undefined) {
      assertProjectStatus(project, ['draft', 'failed']);
    }
    await updateProject(transaction, {
      ...project,
      ...fields,
      ...(file && {
        fileName: file.name,
        sizeBytes: file.sizeBytes,
        durationSec: file.durationSec,
      }),
      timebase: parseInput(timebaseSchema, {
        frameRate: project.timebase.frameRate,
        isDropFrame: isDropFrame ?? project.timebase.isDropFrame,
        startTimecodeFrame: startTimecodeFrame ?? project.timebase.startTimecodeFrame,
      }),
    });
  });
  return getProject(database, session, projectId);
}
