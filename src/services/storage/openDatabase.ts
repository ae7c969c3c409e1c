import { createDatabase, type Database, type DatabaseFiles } from './database';
import { MIGRATIONS } from './migrations';

/** Applies the pending migrations. Each commits with its `user_version`, so an interrupted run resumes. */
export async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const [row] = await database.getAll<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${storedVersion}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      await database.runTransaction(async (transaction) => {
        await transaction.runScript(migration);
        await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}

export async function openDatabase(databaseFiles: DatabaseFiles, fileName: string): Promise<Database> {
  const database = createDatabase(await databaseFiles.open(fileName));
  try {
    // A page of 16 KiB holds four reading sets, which makes bulk writes about a quarter faster than 4 KiB.
    // With synchronous = FULL a committed save survives a power loss.
    await database.runScript(
      'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
    );
    await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
