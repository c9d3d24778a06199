import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Session } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './api-error.ts';
import type { SerializedJson } from './serialized-json.ts';

/** Drives request validation, the handler's types and the OpenAPI operation. */
interface RouteDescription<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as /projects/{projectId}. */
  path: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** JSON, unless it is `binaryBodySchema`. */
  body?: z.ZodType<Body>;
  maxBodySizeBytes?: number;
  /** Without it the response is 204, unless the handler has sent one itself. */
  response?: z.ZodType<Result>;
  /** Documents a response that the handler sends itself, such as a file or a redirect. */
  rawResponse?: { status: number; description: string };
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type RouteHandler<Input, Result> = (
  input: Input,
  dependencies: Dependencies,
) => Promise<Result | SerializedJson>;

export interface Route extends RouteDescription<unknown, unknown, unknown, unknown> {
  requiresSession: boolean;
  handle: RouteHandler<RouteInput<unknown, unknown, unknown> & { session?: Session }, unknown>;
}

/** Marks a request body as application/octet-stream. */
export const binaryBodySchema = z
  .custom<Buffer>((body) => Buffer.isBuffer(body), 'Expected an application/octet-stream body')
  .meta({ type: 'string', format: 'binary' });

/** Defines a route that requires a bearer token. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDescription<Params, Query, Body, Result> & {
    handle: RouteHandler<RouteInput<Params, Query, Body> & { session: Session }, NoInfer<Result>>;
  },
): Route {
  return { ...definition, requiresSession: true } as Route;
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDescription<Params, Query, Body, Result> & {
    handle: RouteHandler<RouteInput<Params, Query, Body>, NoInfer<Result>>;
  },
): Route {
  return { ...definition, requiresSession: false } as Route;
}

/** Returns `value` as parsed by `schema`, or throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError(400, 'invalid_request', z.prettifyError(result.error));
  return result.data;
}
