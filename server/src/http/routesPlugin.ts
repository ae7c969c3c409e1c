import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { ServerDependencies } from '../dependencies';

/** The routes of one feature. Each route declares `config.access` and zod schemas. */
export type RoutesPlugin = FastifyPluginCallbackZod<ServerDependencies>;
