import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { InvalidInputError } from '../../../core/errors.ts';
import { DatabaseUnavailableError } from '../database/errors.ts';
import { isStorageFullError } from '../storage/errors.ts';
import { ApiError } from './api-error.ts';

/** Express and its body parsers report malformed requests as errors with a 4xx `status`. */
function isMalformedRequestError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof InvalidInputError) {
    return new ApiError(422, 'invalid_input', error.message, { reason: error.message });
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable; retry later');
  }
  if (isStorageFullError(error)) {
    return new ApiError(507, 'storage_full', 'The media storage is full; retry later');
  }
  if (isMalformedRequestError(error)) {
    const code = error.status === 413 ? 'request_too_large' : 'invalid_request';
    return new ApiError(error.status, code, error.message);
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.destroyed) return;
    if (response.headersSent) return next(error);

    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    response.status(status).json({ error: { code, message, details } });
  };
}
