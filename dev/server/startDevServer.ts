import path from 'node:path';
import { parseConfig, serverConfigSchema } from '../../server/src/config';
import { buildServer } from '../../server/src/buildServer';
import { createDependencies } from '../../server/src/dependencies';
import { startServer } from '../../server/src/startServer';
import { createLocalEnvironment } from './createLocalEnvironment';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { DEV_EMAILS_PATH, type ReceivedEmail } from './devApi';
import { startFakeSmtpServer } from './FakeSmtpServer';
import { seedDemoData } from './seedDemoData';

export interface DevServerOptions {
  databaseName: string;
  host: string;
  port: number;
  previewPort: number;
  onEmail?: (email: ReceivedEmail) => void;
}

/** The production server with demo data, an SMTP sink and a route that lists the sink's emails. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<{ url: string; close: () => Promise<void> }> {
  const { databaseName, host, port, previewPort, onEmail } = options;
  await createDatabaseIfMissing(databaseName);

  const smtpServer = await startFakeSmtpServer(onEmail);
  const config = parseConfig(serverConfigSchema, {
    ...createLocalEnvironment({
      databaseUrl: getDatabaseUrl(databaseName),
      smtpUrl: smtpServer.url,
      port,
      mediaDirectory: path.join(__dirname, '..', '.data', databaseName),
    }),
    HOST: host,
    PUBLIC_URL: `http://${host}:${port}`,
    CORS_ORIGINS: ['localhost', '127.0.0.1', host].map((name) => `http://${name}:${previewPort}`).join(','),
    LOG_LEVEL: 'warn',
  });
  const dependencies = createDependencies(config);
  const server = buildServer(dependencies);
  server.get(DEV_EMAILS_PATH, () => smtpServer.emails);

  const close = async (): Promise<void> => {
    await server.close();
    await smtpServer.close();
  };
  try {
    await startServer(server, dependencies);
    await seedDemoData(dependencies.database);
  } catch (error) {
    await close();
    throw error;
  }
  return { url: config.PUBLIC_URL, close };
}
