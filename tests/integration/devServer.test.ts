import { DEV_EMAILS_PATH, devEmailsResponseSchema } from '../../dev/server/devApi';
import { startDevServer } from '../../dev/server/startDevServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createProtocolClient } from '../support/server/createProtocolClient';
import { findFreePort } from '../support/server/findFreePort';
import { createTestDatabase } from '../support/server/testDatabase';
import { waitUntil } from '../support/server/waitUntil';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: Awaited<ReturnType<typeof startDevServer>>;

async function startServer() {
  server = await startDevServer({
    databaseName: database.name,
    host: '127.0.0.1',
    port: await findFreePort(),
    previewPort: 8081,
  });
}

async function signIn(email: string) {
  const { sendRequest } = createProtocolClient(server, 'none');
  await sendRequest('/auth/code', { email });
  const code = await waitUntil(
    async () => devEmailsResponseSchema.parse(await sendRequest(DEV_EMAILS_PATH))[0]?.signInCode,
  );
  const { token } = await sendRequest('/auth/verify', { email, code });
  return token;
}

beforeEach(async () => {
  database = await createTestDatabase();
  await startServer();
});

afterEach(async () => {
  await server.close();
  await database.drop();
});

it('gives a test login the demo sites', async () => {
  const token = await signIn(TEST_LOGINS.activeSeat.email);

  const sites = await createProtocolClient(server, token).pull('site');

  expect(sites).toContainEqual(expect.objectContaining({ name: 'Harbor Dental' }));
});

it('adds no demo data at a restart', async () => {
  const token = await signIn(TEST_LOGINS.activeSeat.email);
  const { changes } = await createProtocolClient(server, token).pullPage();

  await server.close();
  await startServer();

  expect(await createProtocolClient(server, token).pullPage()).toMatchObject({ changes });
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://other.example', null],
])('answers the origin %s with the allowed origin %s', async (origin, expected) => {
  const response = await fetch(`${server.url}${DEV_EMAILS_PATH}`, { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});
