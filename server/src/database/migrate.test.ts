import { createTestDatabase } from '../../../tests/support/server/testDatabase';
import { createLogger } from '../logger';
import { migrateDatabase } from './migrate';

it('lets several instances migrate an empty database at once', async () => {
  const database = await createTestDatabase('template0');

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(database.url, createLogger('silent'))),
  );
  await database.drop();

  expect(results).toEqual(Array(3).fill({ status: 'fulfilled' }));
});
