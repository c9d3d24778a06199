import { projectParamsSchema } from '../http/common-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { deleteProject } from './deletion.ts';
import {
  draftInputSchema,
  projectListQuerySchema,
  projectPageSchema,
  projectSchema,
  projectUpdateSchema,
} from './schemas.ts';
import { changeProject, createDraft, getProject, listProjects } from './service.ts';

export const projectRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects',
    summary: "List the user's own and shared projects, most recently edited first",
    query: projectListQuerySchema,
    response: projectPageSchema,
    handle: ({ session, query }, { database }) => listProjects(database, session, query),
  }),
  defineRoute({
    method: 'post',
    path: '/projects',
    summary: 'Create a draft',
    body: draftInputSchema,
    response: projectSchema,
    handle: ({ session, body }, { database }) => createDraft(database, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}',
    summary: 'Get a project',
    params: projectParamsSchema,
    response: projectSchema,
    handle: ({ session, params }, { database }) => getProject(database, session, params.projectId),
  }),
  defineRoute({
    method: 'patch',
    path: '/projects/{projectId}',
    summary: "Change a project's title, start timecode, file or recognition options",
    params: projectParamsSchema,
    body: projectUpdateSchema,
    response: projectSchema,
    handle: ({ session, params, body }, { database }) =>
      changeProject(database, session, params.projectId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}',
    summary: 'Delete a project with its media and content, and refund its unfinished work',
    params: projectParamsSchema,
    handle: ({ session, params }, dependencies) =>
      deleteProject(dependencies, session.userId, params.projectId),
  }),
];
