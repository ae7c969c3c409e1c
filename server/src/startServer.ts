import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { closeUnusedConnectionsOnShutdown } from './http/closeUnusedConnections';
import { startWorker } from './tasks/worker';

/** Migrates, starts the task worker and listens. `server.close()` waits for running requests and tasks. */
export async function startServer(server: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  await migrateDatabase(config.DATABASE_URL, logger);

  const worker = await startWorker(dependencies);
  closeUnusedConnectionsOnShutdown(server);
  server.addHook('preClose', (done) => {
    // Otherwise the connection of each running request stays open for 72 s after its response.
    server.server.keepAliveTimeout = 1;
    done();
  });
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
