import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CurrentMember } from '../../../common/api/auth';
import { requireActiveSeat, requireCurrentMember } from '../companies/membership';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { authenticateToken } from './sessions';

/** Who can call a route: anyone, a current member of a company, or a current member with an active seat. */
export type RouteAccess = 'public' | 'member' | 'active_seat';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    caller: CurrentMember | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  }
  return token;
}

/** The member who sent `request`. Take the company from here, never from a parameter or body. */
export function getCaller(request: FastifyRequest): CurrentMember {
  if (!request.caller) {
    throw new Error(`Route ${request.routeOptions.url} is public, so it has no caller`);
  }
  return request.caller;
}

/** Checks each route's `config.access` before the body is read. A route without it fails the server's start. */
export function enforceRouteAccess(server: FastifyInstance, database: Database): void {
  server.decorateRequest('caller', null);

  server.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) {
      throw new Error(`Route ${url} must declare config.access`);
    }
  });

  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    const membership = await authenticateToken(database, getBearerToken(request));
    if (!membership) {
      throw new ApiError('unauthorized', 'The bearer token is unknown, revoked or expired');
    }
    request.caller = access === 'member' ? requireCurrentMember(membership) : requireActiveSeat(membership);
  });
}
