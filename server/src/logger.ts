import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { ServerConfig } from './config';
import { getErrorCode, unwrapQueryError } from './database/errors';

export type Logger = FastifyBaseLogger;

/** A URL can hold a token or a searched address, so the log gets the route pattern instead. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** A database error's other properties hold query parameters and row contents. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  return cause instanceof Error
    ? { type: cause.name, code: getErrorCode(cause), message: cause.message, stack: cause.stack }
    : { message: String(cause) };
}

export function createLogger(level: ServerConfig['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
