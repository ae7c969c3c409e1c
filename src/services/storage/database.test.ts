import { createNodeDatabaseFiles } from '../../../dev/device/nodeDatabaseFiles';
import { createTemporaryDirectory, registerCleanup } from '../../../tests/support/cleanup';
import { createDatabase } from './database';
import { migrateDatabase } from './openDatabase';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)';

async function openEmptyDatabase() {
  const database = createDatabase(await createNodeDatabaseFiles(createTemporaryDirectory()).open('test.db'));
  registerCleanup(database.close);
  return database;
}

describe('runTransaction', () => {
  async function insertAndFail(transaction) {
    await transaction.run("INSERT INTO items VALUES ('inside')");
    throw new Error('callback failed');
  }

  it('rolls back when the callback throws', async () => {
    const database = await openEmptyDatabase();
    await database.runScript(CREATE_TABLE);

    await expect(database.runTransaction(insertAndFail)).rejects.toThrow('callback failed');

    expect(await database.getAll('SELECT name FROM items')).toEqual([]);
  });

  it("does not roll back another caller's concurrent write", async () => {
    const database = await openEmptyDatabase();
    await database.runScript(CREATE_TABLE);

    await Promise.allSettled([
      database.runTransaction(insertAndFail),
      database.run("INSERT INTO items VALUES ('outside')"),
    ]);

    expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
  });
});

describe('migrateDatabase', () => {
  const INSERT_ROW = "INSERT INTO items VALUES ('first')";

  it('applies each migration once', async () => {
    const database = await openEmptyDatabase();
    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

    expect(await database.getAll('SELECT name FROM items')).toHaveLength(1);
  });

  it('repeats a migration that failed halfway from its start', async () => {
    const database = await openEmptyDatabase();
    await expect(migrateDatabase(database, [CREATE_TABLE, `${INSERT_ROW}; INVALID SQL`])).rejects.toThrow();

    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

    expect(await database.getAll('SELECT name FROM items')).toHaveLength(1);
  });

  it('refuses a file from a later version of the app', async () => {
    const database = await openEmptyDatabase();
    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

    await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow(
      'user_version must be at most 1, received 2',
    );
  });
});
