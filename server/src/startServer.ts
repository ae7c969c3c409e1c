import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { closeConnectionsOnShutdown } from './http/closeConnectionsOnShutdown';
import { startWorker } from './tasks/worker';

/** Migrates, starts the task worker and listens. `server.close()` waits for running requests and tasks. */
export async function startServer(server: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  await migrateDatabase(config.DATABASE_URL, logger);

  const worker = await startWorker(dependencies);
  closeConnectionsOnShutdown(server);
  server.addHook('onClose', async () => {
    await worker.stop();
    await database.$client.end();
  });
  try {
    await server.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await server.close();
    throw error;
  }
}
