import { dropDatabase } from '../../../dev/server/databases';

/** Jest's globalTeardown. */
export default async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEST_TEMPLATE_DATABASE!);
}
