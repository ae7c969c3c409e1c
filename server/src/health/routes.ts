import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { RoutesPlugin } from '../http/routesPlugin';

export const healthRoutes: RoutesPlugin = (server, { database }, done) => {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Check that this instance can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
  done();
};
