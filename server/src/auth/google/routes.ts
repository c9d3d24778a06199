import { z } from 'zod';
import { definePublicRoute, type Route } from '../../http/route.ts';
import { signInResultSchema } from '../schemas.ts';
import { completeAuthorization, startAuthorization } from './authorization.ts';
import { CALLBACK_PATH } from './client.ts';
import { googleSignInSchema, signInWithGoogle } from './sign-in.ts';

const S256_CHALLENGE_LENGTH = 43;

export const googleRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/google/start',
    summary: 'Start a Google sign-in for an S256 code challenge',
    body: z.object({ codeChallenge: z.base64url().length(S256_CHALLENGE_LENGTH) }),
    response: z.object({ authorizationUrl: z.string() }),
    handle: async ({ body }, dependencies) => ({
      authorizationUrl: await startAuthorization(dependencies, body.codeChallenge),
    }),
  }),
  definePublicRoute({
    method: 'get',
    path: CALLBACK_PATH,
    summary: "Exchange Google's authorization code",
    query: z.object({
      state: z.string(),
      code: z.string().optional(),
      error: z.string().optional(),
    }),
    rawResponse: { status: 302, description: 'A redirect to the app, with a code or an error' },
    handle: async ({ query, response }, dependencies) =>
      response.redirect(await completeAuthorization(dependencies, query)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/google',
    summary: 'Sign in with the code from the Google callback',
    body: googleSignInSchema,
    response: signInResultSchema,
    handle: ({ body }, dependencies) => signInWithGoogle(dependencies, body),
  }),
];
