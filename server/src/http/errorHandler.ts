import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody } from '../../../common/api/errors';
import { isUnavailableError } from '../database/errors';
import { ApiError } from './ApiError';

function createErrorBody(error: FastifyError, request: FastifyRequest): ErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds };
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = `${error.validationContext}${issue.instancePath}`.split('/').filter(Boolean).join('.');
    return { code: 'invalid_request', message: `${field}: ${issue.message}` };
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return {
      code: 'payload_too_large',
      message: `body: the limit is ${request.routeOptions.bodyLimit} bytes`,
    };
  }
  if (error.statusCode === 413) {
    return { code: 'payload_too_large', message: error.message };
  }
  if (error.statusCode === 415) {
    return { code: 'unsupported_media_type', message: 'Content-Type is not supported by this route' };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { code: 'invalid_request', message: error.message };
  }
  return isUnavailableError(error)
    ? { code: 'unavailable', message: 'The service is temporarily unavailable. Retry the request.' }
    : { code: 'internal_error', message: `Request ${request.id} failed. The server log has the cause.` };
}

/** Sets the status and Retry-After of `reply`, logs a server error, and returns the JSON body. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorBody {
  const body = createErrorBody(error, request);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[body.code];
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (body.retryAfterSeconds !== undefined) {
    reply.header('retry-after', body.retryAfterSeconds);
  }
  reply.status(statusCode);
  return body;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = prepareErrorReply(error, request, reply);
  reply.type('application/json').send(body);
}

/** Replaces Fastify's handler, which writes the URL to the log. */
export function handleNotFound(): never {
  throw new ApiError('not_found', 'No route matches the method and path');
}
