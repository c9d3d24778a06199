import { z } from 'zod';
import { definePublicRoute, type Route } from '../http/route.ts';
import { assertReady } from './readiness.ts';

const statusSchema = z.object({ status: z.literal('ok') });
const OK_STATUS = { status: 'ok' } as const;

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the API process responds',
    response: statusSchema,
    handle: () => Promise.resolve(OK_STATUS),
  }),
  definePublicRoute({
    method: 'get',
    path: '/ready',
    summary: 'Check that the API process can reach the database and the storage',
    response: statusSchema,
    async handle(_input, dependencies) {
      await assertReady(dependencies);
      return OK_STATUS;
    },
  }),
];
