import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';

const MAX_REQUESTS_PER_MINUTE = 6000;

/** The client's address as a rate limit key. An IPv6 client owns a whole /64, which counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Stops a runaway client on every route. It counts in memory, per instance, so it adds no database write. */
export function registerRequestRateLimit(server: FastifyInstance): void {
  server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.userId ?? getClientAddress(request),
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('rate_limited', `Requests are limited to ${max} a minute`, Math.ceil(ttl / 1000)),
  });
}
