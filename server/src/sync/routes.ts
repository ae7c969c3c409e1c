import { MAX_PUSH_BODY_BYTES } from '../../../common/sync/limits';
import { pullQuerySchema, pullResponseSchema, type PullQuery } from '../../../common/sync/pull';
import { pushRequestSchema, pushResponseSchema } from '../../../common/sync/push';
import { getCaller } from '../auth/access';
import type { RoutesPlugin } from '../http/routesPlugin';
import { pullChanges } from './pull';
import { pushItems } from './push';

export const syncRoutes: RoutesPlugin = (server, { database }, done) => {
  server.post(
    '/sync/push',
    {
      config: { access: 'active_seat' },
      bodyLimit: MAX_PUSH_BODY_BYTES,
      // Validating the response would let one outdated stored record fail a batch that has committed.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: 'Apply Outbox items and return an outcome for each',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    (request, reply) => {
      // The upload time of a large batch must not count as clock skew.
      const receivedAt = new Date(Date.now() - reply.elapsedTime);
      return pushItems(database, getCaller(request), request.body, receivedAt);
    },
  );

  server.get<{ Querystring: PullQuery; Reply: Buffer }>(
    '/sync/pull',
    {
      config: { access: 'active_seat' },
      schema: {
        summary: "List the company's records that changed after a cursor",
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    async (request, reply) => {
      const json = await pullChanges(database, getCaller(request).companyId, request.query);
      return reply.type('application/json').send(Buffer.from(json));
    },
  );
  done();
};
