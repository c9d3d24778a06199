import { z } from 'zod';
import { emailSchema } from '../http/common-schemas.ts';
import { definePublicRoute, type Route } from '../http/route.ts';
import { accountRoutes } from './account-routes.ts';
import { requestEmailCode } from './email-codes.ts';
import { googleRoutes } from './google/routes.ts';
import { resetPassword } from './passwords.ts';
import { addAddressRateLimit } from './rate-limits.ts';
import { passwordResetSchema, signInResultSchema, signInSchema, signUpSchema } from './schemas.ts';
import { signIn, signUp } from './service.ts';

const passwordRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    body: signUpSchema,
    response: signInResultSchema,
    handle: ({ body }, dependencies) => signUp(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an email and password',
    body: signInSchema,
    response: signInResultSchema,
    handle: ({ body }, dependencies) => signIn(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset',
    summary: 'Email a password reset code, if the email has an account',
    body: z.object({ email: emailSchema }),
    handle: ({ body }, dependencies) =>
      requestEmailCode(dependencies, 'password_reset', body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Set a password with a reset code, end every session and sign in',
    body: passwordResetSchema,
    response: signInResultSchema,
    handle: ({ body }, dependencies) => resetPassword(dependencies, body),
  }),
];

export const authRoutes: Route[] = [
  ...[...passwordRoutes, ...googleRoutes].map(addAddressRateLimit),
  ...accountRoutes,
];
