import { promisify } from 'node:util';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import { authenticateRequest } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './api-error.ts';
import { binaryBodySchema, parseInput, type Route } from './route.ts';
import { SerializedJson } from './serialized-json.ts';

const DEFAULT_MAX_BODY_SIZE_BYTES = 1_000_000;
const MAX_DESCRIBED_BODY_SIZE_BYTES = 32_000;

/**
 * `parseInput` describes every invalid item, which for a large body can exhaust the memory.
 * `validate` stops at the first.
 */
function parseBody(schema: z.ZodType, request: Request): unknown {
  const isSmall = Number(request.get('content-length')) <= MAX_DESCRIBED_BODY_SIZE_BYTES;
  if (!isSmall && !schema.validate(request.body)) {
    throw new ApiError(400, 'invalid_request', "The body does not match the route's schema");
  }
  return parseInput(schema, request.body);
}

function sendJson(response: Response, result: unknown): void {
  const body =
    result instanceof SerializedJson ? Buffer.concat(result.chunks) : JSON.stringify(result);
  response.set('Cache-Control', 'no-store').type('json').send(body);
}

function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const options = { limit: route.maxBodySizeBytes ?? DEFAULT_MAX_BODY_SIZE_BYTES, inflate: false };
  const readBody = promisify(
    route.body === binaryBodySchema ? express.raw(options) : express.json(options),
  );

  return async (request, response) => {
    // Authentication comes first, so that only signed-in users can make the server read a large body.
    const session = route.requiresSession
      ? await authenticateRequest(dependencies.database, request.get('authorization'))
      : undefined;
    if (route.body) await readBody(request, response);

    const input = {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseBody(route.body, request),
    };
    const result = await route.handle({ ...input, session, request, response }, dependencies);

    if (route.response) sendJson(response, result);
    else if (!response.headersSent) response.status(204).end();
  };
}

export function createRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createRequestHandler(route, dependencies));
  }
  return router;
}
