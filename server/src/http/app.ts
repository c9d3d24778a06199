import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from '../dependencies.ts';
import { routes } from '../routes.ts';
import { ApiError } from './api-error.ts';
import { createErrorHandler } from './error-handler.ts';
import { createRouter } from './router.ts';

const PREFLIGHT_MAX_AGE_SEC = 7200;
/** Each chunk of output costs a thread-pool task and a socket write. Most responses fit in one. */
const COMPRESSION_CHUNK_SIZE_BYTES = 64 * 1024;

/** Query strings and headers are left out: they carry search text, signatures and tokens. */
const requestLogSerializers = {
  req: ({ method, url }: Request): object => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }: Response): object => ({ statusCode }),
};

/** Stored files are sent unchanged, because byte ranges and download progress need their length. */
function isCompressible(request: Request, response: Response): boolean {
  return !response.hasHeader('Accept-Ranges') && compression.filter(request, response);
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('etag', false);
  app.use(pinoHttp({ logger: dependencies.logger, serializers: requestLogSerializers }));
  // Credentials are bearer tokens and URL signatures, never cookies, so any origin may call.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SEC }));
  app.use(
    compression({
      filter: isCompressible,
      level: zlibConstants.Z_BEST_SPEED,
      chunkSize: COMPRESSION_CHUNK_SIZE_BYTES,
      brotli: {
        chunkSize: COMPRESSION_CHUNK_SIZE_BYTES,
        params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
      },
    }),
  );
  app.use(createRouter(routes, dependencies));
  app.use((request) => {
    throw new ApiError(404, 'route_not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
