import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';

const MAX_REQUESTS_PER_MINUTE = 6000;

/** The client's address as a rate limit key. An IPv6 client owns a whole /64, which counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function createRateLimitError({ max, ttl }: { max: number; ttl: number }): ApiError {
  return new ApiError('rate_limited', `Requests are limited to ${max} a minute`, Math.ceil(ttl / 1000));
}

/** Limits each client on every route. It counts in memory, per instance, so it adds no database write. */
export function registerRequestRateLimit(server: FastifyInstance): void {
  server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.userId ?? getClientAddress(request),
    errorResponseBuilder: (_request, context) => createRateLimitError(context),
  });
}

/** An invalid token costs a database query and fails before the request limit. Call before enforceRouteAccess. */
export function limitUnauthorizedRequests(server: FastifyInstance): void {
  const applyLimit = server.createRateLimit({ keyGenerator: getClientAddress });

  server.addHook('onRequest', async (request) => {
    const status = await applyLimit(request, { increment: false });
    if (!status.isAllowed && status.isExceeded) {
      throw createRateLimitError(status);
    }
  });
  server.addHook('onResponse', async (request, reply) => {
    if (reply.statusCode === 401) {
      await applyLimit(request);
    }
  });
}
