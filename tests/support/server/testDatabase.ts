import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../../dev/server/databases';

/** Creates a database with a random name, so that concurrent test runs can share one PostgreSQL server. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const name = `sightglass_test_${randomBytes(8).toString('hex')}`;
  await createDatabaseIfMissing(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
