import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { z } from 'zod';
import { parseConfig } from '../../server/src/config';
import { createConnectionError } from '../../server/src/database/errors';

const localConfigSchema = z.object({ DATABASE_URL: z.url().default('postgres://localhost:5432') });

const CONNECTION_TIMEOUT_MS = 10_000;

/** The URL of `databaseName` on the PostgreSQL server at DATABASE_URL or, without it, the local one. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(parseConfig(localConfigSchema, process.env).DATABASE_URL);
  url.username ||= userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<QueryResult> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(connectionString, error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // WITH (FORCE) fails for a role that is not a superuser while autovacuum works on the database.
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runMaintenanceQuery(`drop database if exists ${escapeIdentifier(databaseName)}`);
}
