import { promisify } from 'node:util';
import express, { Router, type RequestHandler, type Response } from 'express';
import { authenticateRequest } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { binaryBodySchema, parseInput, type Route } from './route.ts';
import { SerializedJson } from './serialized-json.ts';

const DEFAULT_MAX_BODY_SIZE_BYTES = 1_000_000;

function sendJson(response: Response, result: unknown): void {
  const body =
    result instanceof SerializedJson ? Buffer.concat(result.chunks) : JSON.stringify(result);
  response.set('Cache-Control', 'no-store').type('json').send(body);
}

function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const limit = route.maxBodySizeBytes ?? DEFAULT_MAX_BODY_SIZE_BYTES;
  const readBody = promisify(
    route.body === binaryBodySchema ? express.raw({ limit }) : express.json({ limit }),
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
      body: route.body && parseInput(route.body, request.body),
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
