import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import { DEFAULT_CONNECTION_TIMEOUT_MS } from '../config';
import type { Logger } from '../logger';
import { memoizeByObject } from './memoizeByObject';

export type Database = NodePgDatabase & { $client: Pool };

/** A database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const LOCK_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

/** Limits how long a frozen instance can hold a company's lock. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 15_000;

export function createPool(poolConfig: PoolConfig, logger: Logger): Pool {
  const pool = new Pool({
    connectionTimeoutMillis: DEFAULT_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolConfig,
  });
  // An 'error' event without a listener ends the process. The pool replaces a lost connection by itself.
  pool.on('error', () => logger.debug('Removed a lost connection from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Lost a database connection'));
  });
  return pool;
}

export function createDatabase(options: {
  url: string;
  poolSize: number;
  connectionTimeoutMs?: number;
  logger: Logger;
}): Database {
  const poolConfig = {
    connectionString: options.url,
    max: options.poolSize,
    connectionTimeoutMillis: options.connectionTimeoutMs ?? DEFAULT_CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  };
  return drizzle(createPool(poolConfig, options.logger));
}

const getClientDatabase = memoizeByObject((client: PoolClient) => drizzle(client));

/** Use this instead of `database.transaction`, which never releases its connection if BEGIN fails. */
export async function runTransaction<TResult>(
  database: Database,
  callback: (transaction: Queryable) => Promise<TResult>,
): Promise<TResult> {
  const client = await database.$client.connect();
  try {
    return await getClientDatabase(client).transaction(callback, { isolationLevel: 'read committed' });
  } finally {
    client.release();
  }
}
