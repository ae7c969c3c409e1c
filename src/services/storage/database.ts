import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's connection that the app uses. */
export interface SqliteConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <TRow>(sql: string, parameters: SqlValue[]) => Promise<TRow[]>;
  closeAsync: () => Promise<void>;
}

export interface DatabaseFiles {
  open: (fileName: string) => Promise<SqliteConnection>;
  remove: (fileName: string) => Promise<void>;
}

export interface SqlExecutor {
  /** Runs several statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
  run: (sql: string, parameters?: SqlValue[]) => Promise<unknown>;
  getAll: <TRow>(sql: string, parameters?: SqlValue[]) => Promise<TRow[]>;
}

export interface Database extends SqlExecutor {
  /** `callback` must use only `transaction`: a call on the database would wait for the commit forever. */
  runTransaction: <TResult>(callback: (transaction: SqlExecutor) => Promise<TResult>) => Promise<TResult>;
  close: () => Promise<void>;
}

/** Serializes all access to `connection`, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    runScript: (sql) => connection.execAsync(sql),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  async function runTransaction<TResult>(
    callback: (transaction: SqlExecutor) => Promise<TResult>,
  ): Promise<TResult> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await callback(executor);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await Promise.allSettled([connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }

  return {
    runScript: (sql) => mutex.runExclusive(() => executor.runScript(sql)),
    run: (sql, parameters) => mutex.runExclusive(() => executor.run(sql, parameters)),
    getAll: (sql, parameters) => mutex.runExclusive(() => executor.getAll(sql, parameters)),
    runTransaction: (callback) => mutex.runExclusive(() => runTransaction(callback)),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
