import { migrateDatabase } from '../../../server/src/database/migrate';
import { createLogger } from '../../../server/src/logger';
import { createTestDatabase } from './testDatabase';

/** Jest's globalSetup. Each test file copies this migrated database. */
export default async function createTemplateDatabase() {
  const template = await createTestDatabase();
  try {
    await migrateDatabase(template.url, createLogger('error'));
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = template.name;
}
