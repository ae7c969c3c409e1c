import path from 'node:path';
import { buildServer } from '../../server/src/buildServer';
import { parseConfig, serverConfigSchema } from '../../server/src/config';
import { createDependencies } from '../../server/src/dependencies';
import { startServer } from '../../server/src/startServer';
import { createLocalEnvironment } from './createLocalEnvironment';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { DEV_EMAILS_PATH, type ReceivedEmail } from './devApi';
import { startFakePhotonServer } from './fakePhotonServer';
import { startFakeSmtpServer } from './fakeSmtpServer';
import { seedDemoData } from './seedDemoData';

export interface DevServerOptions {
  databaseName: string;
  host: string;
  port: number;
  previewPort: number;
  onEmail?: (email: ReceivedEmail) => void;
}

/** The production server with demo data, a stand-in geocoder, an SMTP sink and a route that lists its emails. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<{ url: string; close: () => Promise<void> }> {
  const { databaseName, host, port, previewPort, onEmail } = options;
  await createDatabaseIfMissing(databaseName);

  const smtpServer = await startFakeSmtpServer(onEmail);
  const photonServer = await startFakePhotonServer();
  const config = parseConfig(serverConfigSchema, {
    ...createLocalEnvironment({
      databaseUrl: getDatabaseUrl(databaseName),
      smtpUrl: smtpServer.url,
      port,
      mediaDirectory: path.join(__dirname, '..', '.data', databaseName),
    }),
    PHOTON_URL: photonServer.url,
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
    await photonServer.close();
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
