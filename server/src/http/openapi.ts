import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { binaryBodySchema, type Route } from './route.ts';

const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
    }),
  })
  .meta({ id: 'ErrorResponse' });

function describeSuccess({ response, rawResponse }: Route): RouteConfig['responses'] {
  if (rawResponse) return { [rawResponse.status]: { description: rawResponse.description } };
  if (!response) return { 204: { description: 'Success' } };
  return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, params, query, body } = route;
  const bodyType = body === binaryBodySchema ? 'application/octet-stream' : 'application/json';
  return {
    method,
    path,
    summary,
    security: route.requiresSession ? [{ session: [] }] : [],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyType]: { schema: body } } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: readonly Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Cuefinch API', version: '1.0.0' },
  });
}
