import type { Environment } from '../../../server/src/config';
import { startTestServer, type TestServer } from './startTestServer';

/** Runs one server for the calling test file. The returned object is filled before the first test. */
export function setUpTestServer(environmentOverrides?: Environment) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environmentOverrides));
  });
  afterAll(() => server.close());
  return server;
}
