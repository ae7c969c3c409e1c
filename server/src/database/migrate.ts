import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import type { Logger } from '../logger';
import { createWorkerLogger } from '../tasks/workerLogger';
import { createPool } from './database';
import { createConnectionError } from './errors';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies pending migrations. Instances that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  // This pool has no statement or lock timeout, and closing it releases the advisory lock.
  const pool = createPool({ connectionString: databaseUrl }, logger);
  const client = await pool.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('sightglass_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runWorkerMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    client.release();
    await pool.end();
  }
}
