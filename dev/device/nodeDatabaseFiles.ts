import { rmSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { DatabaseFiles, SqliteConnection, SqlValue } from '../../src/services/storage/database';

/** Turns the driver's synchronous results and exceptions into a promise, as expo-sqlite returns. */
function runAsPromise<TResult>(operation: () => TResult): Promise<TResult> {
  return Promise.resolve().then(operation);
}

function openConnection(filePath: string): SqliteConnection {
  const database = new Database(filePath);
  // This driver has no shared memory, so it supports WAL only with exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: (sql) => runAsPromise(() => database.exec(sql)),
    runAsync: (sql, parameters) => runAsPromise(() => database.run(sql, parameters)),
    getAllAsync: <TRow>(sql: string, parameters: SqlValue[]) =>
      runAsPromise(() => database.all(sql, parameters) as TRow[]),
    closeAsync: () => runAsPromise(() => database.close()),
  };
}

/** Real SQLite files in `directory`, for tests and benchmarks on Node. */
export function createNodeDatabaseFiles(directory: string): DatabaseFiles {
  return {
    open: (fileName) => runAsPromise(() => openConnection(path.join(directory, fileName))),
    remove: (fileName) => runAsPromise(() => rmSync(path.join(directory, fileName))),
  };
}
