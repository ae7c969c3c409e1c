import { sql } from 'drizzle-orm';
import { setUpTestServer } from '../../tests/support/server/setUpTestServer';
import { buildServer } from './buildServer';
import { createLogger } from './logger';

const server = setUpTestServer({ TRUSTED_PROXIES: '127.0.0.0/8' });

const JSON_HEADERS = { 'content-type': 'application/json' };

it('reports its health', async () => {
  expect((await server.request('GET /health')).json()).toEqual({ status: 'ok' });
});

it.each([
  ['a missing field', { body: {} }, 'invalid_request', 'body.email'],
  ['malformed JSON', { body: '{"email"', headers: JSON_HEADERS }, 'invalid_request', 'JSON'],
  ['an oversized body', { body: { email: 'x'.repeat(70_000) } }, 'payload_too_large', '65536 bytes'],
  [
    'an XML body',
    { body: '<a/>', headers: { 'content-type': 'text/xml' } },
    'unsupported_media_type',
    'Content-Type',
  ],
])('names the cause when it refuses %s', async (_case, request, code, cause) => {
  const response = await server.request('POST /auth/code', request);

  expect(response.json()).toEqual({ code, message: expect.stringContaining(cause) });
});

it('limits the requests without a valid token from one address', async () => {
  const remoteAddress = '192.0.2.9';
  for (let index = 0; index < 6000; index += 1) {
    await server.request('GET /auth/member', { remoteAddress });
  }

  const response = await server.request('GET /auth/member', { remoteAddress, token: 'unknown' });

  expect(response.json().code).toBe('rate_limited');
});

describe('the log', () => {
  function buildLoggedServer() {
    const lines: string[] = [];
    const logger = createLogger('debug', { write: (line) => lines.push(line) });
    const instance = buildServer({ ...server.dependencies, logger });
    instance.get('/failing/:token', async () => {
      await server.database.execute(sql`select ${'SECRET'} from missing_table`);
    });
    return { instance, getLog: () => lines.join('') };
  }

  it.each(['/sync/pull?since=SECRET', '/unknown/SECRET', '/failing/SECRET', '/failing/SECRET%zz'])(
    'holds no token or query parameter of a request for %s',
    async (url) => {
      const { instance, getLog } = buildLoggedServer();

      await instance.inject({ url, headers: { authorization: 'Bearer SECRET' } });

      expect(getLog()).toContain('incoming request');
      expect(getLog()).not.toContain('SECRET');
    },
  );

  it('holds the cause of an internal error, and the response does not', async () => {
    const { instance, getLog } = buildLoggedServer();

    const response = await instance.inject('/failing/token');

    expect(getLog()).toContain('missing_table');
    expect(response.json()).toEqual({
      code: 'internal_error',
      message: expect.not.stringContaining('missing_table'),
    });
  });

  it('holds the client address that a trusted proxy forwards', async () => {
    const { instance, getLog } = buildLoggedServer();

    await instance.inject({ url: '/auth/member', headers: { 'x-forwarded-for': '192.0.2.1' } });

    expect(getLog()).toContain('"ip":"192.0.2.1"');
  });
});
