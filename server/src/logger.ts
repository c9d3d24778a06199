import { pino, type DestinationStream, type Logger } from 'pino';
import { listStackFrames } from '../../core/error-redaction.ts';

interface LoggerOptions {
  includesErrorMessages?: boolean;
  destination?: DestinationStream;
}

/**
 * The messages and other properties of PostgreSQL, SMTP and parser errors quote users' data, so
 * an error's message is logged only on request.
 */
export function createLogger(
  level: string,
  { includesErrorMessages, destination }: LoggerOptions = {},
): Logger {
  const serializeError = (error: Error & { code?: unknown }): object => ({
    type: error.name,
    code: error.code,
    message: includesErrorMessages ? error.message : undefined,
    frames: listStackFrames(error).map((frame) => frame.trim()),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  });
  return pino({ level, serializers: { err: serializeError } }, destination);
}
