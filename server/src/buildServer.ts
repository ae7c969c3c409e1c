import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { enforceRouteAccess } from './auth/access';
import { authRoutes } from './auth/routes';
import type { ServerDependencies } from './dependencies';
import { geoRoutes } from './geo/routes';
import { healthRoutes } from './health/routes';
import { handleError, handleNotFound } from './http/errorHandler';
import { registerOpenApi } from './http/openApi';
import type { RoutesPlugin } from './http/routesPlugin';
import { fontRoutes } from './pages/routes';
import { photoRoutes } from './photos/routes';
import { limitUnauthorizedRequests, registerRequestRateLimit } from './rateLimits/requestRateLimit';
import { reportPageRoutes } from './reports/pageRoutes';
import { reportRoutes } from './reports/routes';
import { sharePageRoutes } from './shares/pageRoutes';
import { shareRoutes } from './shares/routes';
import { syncRoutes } from './sync/routes';

const FEATURE_ROUTES: RoutesPlugin[] = [
  healthRoutes,
  authRoutes,
  syncRoutes,
  geoRoutes,
  photoRoutes,
  reportRoutes,
  reportPageRoutes,
  shareRoutes,
  sharePageRoutes,
  fontRoutes,
];

/** A route that needs more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

/** The time allowed to receive a whole request, sized for a full batch on a weak cellular link. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;

export function buildServer(dependencies: ServerDependencies): FastifyInstance {
  const { config, logger, database } = dependencies;
  const server = fastify({
    loggerInstance: logger,
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  server.register(helmet);
  server.register(cors, { origin: config.CORS_ORIGINS, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  registerRequestRateLimit(server);
  registerOpenApi(server);

  server.register(async (api) => {
    limitUnauthorizedRequests(api);
    enforceRouteAccess(api, database);
    for (const routes of FEATURE_ROUTES) {
      await api.register(routes, dependencies);
    }
  });
  return server;
}
