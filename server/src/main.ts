import { buildServer } from './buildServer';
import { parseConfig, serverConfigSchema } from './config';
import { createDependencies } from './dependencies';
import { closeOnSignal, reportFatalError, tolerateDatabaseOutages } from './processLifecycle';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const dependencies = createDependencies(parseConfig(serverConfigSchema, process.env));
  const server = buildServer(dependencies);
  tolerateDatabaseOutages(dependencies.logger);
  await startServer(server, dependencies);
  closeOnSignal(() => server.close());
}

main().catch(reportFatalError);
