import { z } from 'zod';
import { MAX_INVITATION_CODE_LENGTH } from '../../../core/invitations.ts';
import { projectParamsSchema } from '../http/common-schemas.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { INVITATION_PAGE_PATH, buildInvitationPage } from './invitation-texts.ts';
import { acceptInvitation, inviteMember, resendInvitation } from './invitations.ts';
import {
  invitationSchema,
  membershipParamsSchema,
  membershipSchema,
  roleUpdateSchema,
} from './schemas.ts';
import { changeRole, listMembers, removeMember } from './service.ts';

export const memberRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/members',
    summary: "List a project's members and, for its owner, its pending invitations",
    params: projectParamsSchema,
    response: z.object({ members: z.array(membershipSchema) }),
    handle: async ({ session, params }, { database }) => ({
      members: await listMembers(database, session.userId, params.projectId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/members',
    summary: 'Invite a person by email',
    params: projectParamsSchema,
    body: invitationSchema,
    handle: ({ session, params, body }, dependencies) =>
      inviteMember(dependencies, session.userId, params.projectId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/projects/{projectId}/members/{membershipId}',
    summary: "Change a member's role",
    params: membershipParamsSchema,
    body: roleUpdateSchema,
    handle: ({ session, params, body }, { database }) =>
      changeRole(database, session.userId, params, body.role),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}/members/{membershipId}',
    summary: 'Revoke access, cancel an invitation or leave a project',
    params: membershipParamsSchema,
    handle: ({ session, params }, { database }) => removeMember(database, session.userId, params),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/members/{membershipId}/invitation',
    summary: 'Send a pending invitation again, with a new code',
    params: membershipParamsSchema,
    handle: ({ session, params }, dependencies) =>
      resendInvitation(dependencies, session.userId, params),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/accept',
    summary: 'Join a project with an emailed code',
    body: z.object({ code: z.string().max(MAX_INVITATION_CODE_LENGTH) }),
    response: z.object({ projectId: z.uuid() }),
    handle: async ({ session, body }, { database }) => ({
      projectId: await acceptInvitation(database, session.userId, body.code),
    }),
  }),
  definePublicRoute({
    method: 'get',
    path: INVITATION_PAGE_PATH,
    summary: "Show the page behind an invitation's link. It neither checks nor uses up the code.",
    query: z.object({
      code: z
        .string()
        .max(MAX_INVITATION_CODE_LENGTH)
        .regex(/^[A-Za-z\d-]+$/),
    }),
    rawResponse: { status: 200, description: 'An HTML page that links to the app' },
    handle({ query, response }) {
      response.set('Cache-Control', 'no-store').send(buildInvitationPage(query.code));
      return Promise.resolve();
    },
  }),
];
