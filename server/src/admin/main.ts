import { databaseConfigSchema, parseConfig } from '../config';
import { createDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { reportFatalError } from '../processLifecycle';
import { createAdminProgram } from './createAdminProgram';
import type { RunAction } from './runAction';

/** Connects per action, so that `--help` and usage errors need no database. */
const runAction: RunAction = async (action) => {
  const { DATABASE_URL: url } = parseConfig(databaseConfigSchema, process.env);
  const logger = createLogger('error');
  await migrateDatabase(url, logger);
  const database = createDatabase({ url, poolSize: 1, logger });
  try {
    console.log(await action(database));
  } finally {
    await database.$client.end();
  }
};

createAdminProgram(runAction).parseAsync().catch(reportFatalError);
