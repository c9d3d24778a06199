import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { deleteAccount, renameUser } from './account.ts';
import { requestEmailCode, verifyEmail } from './email-codes.ts';
import { changePassword } from './passwords.ts';
import {
  displayNameSchema,
  passwordChangeSchema,
  passwordSchema,
  sessionSummarySchema,
  userSchema,
} from './schemas.ts';
import { deleteSession, listSessions } from './session-queries.ts';
import { getUser } from './user-queries.ts';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
    handle: ({ session }, { database }) => getUser(database, session.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the display name',
    body: z.object({ displayName: displayNameSchema }),
    response: userSchema,
    handle: ({ session, body }, { database }) =>
      renameUser(database, session.userId, body.displayName),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    summary: 'Change the password and end all other sessions',
    body: passwordChangeSchema,
    handle: ({ session, body }, { database }) => changePassword(database, session, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/verification',
    summary: 'Email a verification code',
    async handle({ session }, dependencies) {
      const { email } = await getUser(dependencies.database, session.userId);
      await requestEmailCode(dependencies, 'verification', email);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/verification/confirm',
    summary: 'Verify the email with a code',
    body: z.object({ code: z.string() }),
    async handle({ session, body }, { database }) {
      const { email } = await getUser(database, session.userId);
      await verifyEmail(database, email, body.code);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    summary: 'Delete the account with its projects and annotations',
    body: z.object({
      password: passwordSchema
        .default('')
        .meta({ description: 'Required if the account has one.' }),
    }),
    handle: ({ session, body }, dependencies) =>
      deleteAccount(dependencies, session.userId, body.password),
  }),
  defineRoute({
    method: 'get',
    path: '/me/sessions',
    summary: 'List the active sessions',
    response: z.array(sessionSummarySchema),
    handle: ({ session }, { database }) => listSessions(database, session),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/sessions/{sessionId}',
    summary: 'Revoke a session',
    params: z.object({ sessionId: z.uuid() }),
    handle: ({ session, params }, { database }) =>
      deleteSession(database, session.userId, params.sessionId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    handle: ({ session }, { database }) => deleteSession(database, session.userId, session.id),
  }),
];
