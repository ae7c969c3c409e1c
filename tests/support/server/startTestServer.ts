import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { InjectOptions } from 'fastify';
import { currentMemberSchema } from '../../../common/api/auth';
import { createLocalEnvironment } from '../../../dev/server/createLocalEnvironment';
import { startFakeSmtpServer } from '../../../dev/server/fakeSmtpServer';
import { createSession } from '../../../server/src/auth/sessions';
import { buildServer } from '../../../server/src/buildServer';
import { createCompany } from '../../../server/src/companies/companies';
import { addMember, type NewMember } from '../../../server/src/companies/members';
import { findMembershipByEmail } from '../../../server/src/companies/membership';
import { parseConfig, serverConfigSchema, type Environment } from '../../../server/src/config';
import type { Database } from '../../../server/src/database/database';
import { createDependencies } from '../../../server/src/dependencies';
import { startServer } from '../../../server/src/startServer';
import { findFreePort } from './findFreePort';
import { createTestDatabase } from './testDatabase';
import { waitUntil } from './waitUntil';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Returns a signed-in technician with an active seat, in a new company unless `companyId` is given. */
export async function addTestMember(database: Database, overrides: Partial<NewMember> = {}) {
  const companyId = overrides.companyId ?? (await createCompany(database, 'Test Heating & Air'));
  const { email = `${randomUUID()}@shop.example` } = overrides;
  const defaults = { name: 'Sam Rivera', role: 'tech', seatActive: true } as const;
  await addMember(database, { ...defaults, ...overrides, companyId, email });
  const member = currentMemberSchema.parse(await findMembershipByEmail(database, email));
  return { token: await createSession(database, member), member };
}

/** Starts the production server on loopback with its own database and SMTP sink. It does not need Jest. */
export async function startTestServer(environmentOverrides: Environment = {}) {
  const testDatabase = await createTestDatabase();
  const smtpServer = await startFakeSmtpServer();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sightglass-media-'));
  const environment = {
    ...createLocalEnvironment({
      databaseUrl: testDatabase.url,
      smtpUrl: smtpServer.url,
      port: await findFreePort(),
      mediaDirectory,
    }),
    DATABASE_POOL_SIZE: '5',
    // The timeout also runs while Jest blocks the event loop to load a module, which is slow on a busy machine.
    DATABASE_CONNECTION_TIMEOUT_MS: '90000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environmentOverrides,
  };
  const dependencies = createDependencies(parseConfig(serverConfigSchema, environment));
  const { config, database } = dependencies;
  const server = buildServer(dependencies);

  async function close() {
    await server.close();
    await smtpServer.close();
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  await startServer(server, dependencies).catch(async (error) => {
    await close();
    throw error;
  });

  return {
    url: config.PUBLIC_URL,
    environment,
    dependencies,
    database,
    smtpServer,
    close,
    addMember: (overrides?: Partial<NewMember>) => addTestMember(database, overrides),

    /** Injects a request. `route` is a method and a path, such as 'GET /health'. */
    request(route: string, { token, headers, ...options }: InjectOptions & { token?: string } = {}) {
      const [method, url] = route.split(' ') as [InjectOptions['method'], string];
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      return server.inject({ method, url, headers: { ...authorization, ...headers }, ...options });
    },

    /** Waits for an email to `address`, and removes it from the sink. */
    async takeEmail(address: string) {
      const { emails } = smtpServer;
      const email = await waitUntil(() => emails.find(({ to }) => to === address));
      emails.splice(emails.indexOf(email), 1);
      return email;
    },
  };
}
