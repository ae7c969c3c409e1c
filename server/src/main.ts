import { parseConfig, serverConfigSchema } from './config';
import { createDependencies } from './dependencies';
import { closeOnSignal, reportFatalError } from './processLifecycle';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await startServer(createDependencies(config));
  closeOnSignal(() => server.close());
}

main().catch(reportFatalError);
