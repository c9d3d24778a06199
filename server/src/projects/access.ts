import type { ProjectStatus } from '../../../core/model.ts';
import { canPerformAction, type ProjectAction } from '../../../core/roles.ts';
import { indexById } from '../../../core/sync/edits.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { MemberProject, ProjectRecord } from './project-record.ts';
import { acquireProjectLock, findMemberProject, findMemberProjects } from './queries.ts';

export function assertActionAllowed({ role }: MemberProject, action: ProjectAction): void {
  if (!canPerformAction(role, action)) {
    throw new ApiError(403, 'forbidden', `Role "${role}" does not permit action "${action}"`);
  }
}

function requireAccess(
  projectId: string,
  project: MemberProject | undefined,
  action: ProjectAction,
): MemberProject {
  if (!project) throw new ApiError(404, 'project_not_found', `Project ${projectId} was not found`);
  assertActionAllowed(project, action);
  return project;
}

/** Returns the project, or throws 404 for a non-member and 403 for a member without the right. */
export async function authorizeProject(
  database: Queryable,
  userId: string,
  projectId: string,
  action: ProjectAction,
): Promise<MemberProject> {
  return requireAccess(projectId, await findMemberProject(database, userId, projectId), action);
}

/** `authorizeProject` for many projects in one query. Keeps the order of `projectIds`. */
export async function authorizeProjects(
  database: Queryable,
  userId: string,
  projectIds: readonly string[],
  action: ProjectAction,
): Promise<MemberProject[]> {
  const projectById = indexById(await findMemberProjects(database, userId, projectIds));
  return projectIds.map((id) => requireAccess(id, projectById.get(id), action));
}

/** `authorizeProject` for a transaction that changes the project or its content. */
export async function lockAuthorizedProject(
  transaction: Transaction,
  userId: string,
  projectId: string,
  action: ProjectAction,
): Promise<MemberProject> {
  await acquireProjectLock(transaction, projectId);
  return authorizeProject(transaction, userId, projectId, action);
}

export function assertProjectStatus(
  { id, status }: ProjectRecord,
  expectedStatuses: readonly ProjectStatus[],
): void {
  if (!expectedStatuses.includes(status)) {
    const message = `Project ${id} has status "${status}"; expected ${expectedStatuses.join(' or ')}`;
    throw new ApiError(409, 'invalid_project_status', message, { status });
  }
}
