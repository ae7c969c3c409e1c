import { z } from 'zod';
import { createApiClient } from './apiClient';

const schema = z.object({ name: z.string() });

function createClient(fetch, options = {}) {
  return createApiClient({
    apiUrl: 'http://api.invalid',
    fetch,
    signal: new AbortController().signal,
    ...options,
  });
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

it('sends the bearer token', async () => {
  const fetch = jest.fn().mockResolvedValue(Response.json({ name: '' }));

  await createClient(fetch, { token: 'abc' }).requestJson('GET /site', schema);

  expect(fetch.mock.calls[0][1].headers).toEqual({ authorization: 'Bearer abc' });
});

it("keeps the user's text within its query parameter", async () => {
  const fetch = jest.fn().mockResolvedValue(Response.json({ name: '' }));

  await createClient(fetch).requestJson('GET /search', schema, { query: { q: 'A&B #2' } });

  expect(fetch.mock.calls[0][0]).toBe('http://api.invalid/search?q=A%26B+%232');
});

it.each([
  ['unreachable', 'a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['invalid_response', 'a page of HTML', async () => new Response('<h1>Hotel Wi-Fi</h1>')],
  ['invalid_response', 'JSON of another shape', async () => Response.json({ name: 7 })],
  ['invalid_response', 'a 403 without an error body', async () => new Response('', { status: 403 })],
  ['payload_too_large', 'a 413 without an error body', async () => new Response('', { status: 413 })],
  [
    'seat_inactive',
    'that error body',
    async () => Response.json({ code: 'seat_inactive', message: '' }, { status: 403 }),
  ],
])('fails with %s for %s', async (code, _cause, fetch) => {
  await expect(createClient(fetch).requestJson('GET /site', schema)).rejects.toMatchObject({
    failure: { code },
  });
});

it('fails with timeout when the server does not answer', async () => {
  const request = createClient(waitForAbort).requestJson('GET /site', schema, { timeoutMs: 1 });

  await expect(request).rejects.toMatchObject({ failure: { code: 'timeout' } });
});

it("fails with aborted when the client's signal aborts", async () => {
  const abortController = new AbortController();
  const request = createClient(waitForAbort, { signal: abortController.signal }).requestJson(
    'GET /site',
    schema,
  );

  abortController.abort();

  await expect(request).rejects.toMatchObject({ failure: { code: 'aborted' } });
});

it("does not return a captive portal's page as a download", async () => {
  const request = createClient(async () => new Response('<h1>Hotel Wi-Fi</h1>')).requestBytes(
    'GET /photo',
    'image/jpeg',
  );

  await expect(request).rejects.toMatchObject({ failure: { code: 'invalid_response' } });
});

it('reports the failure of a download to onFailure', async () => {
  const errorBody = { code: 'unauthorized', message: '' };
  const onFailure = jest.fn();
  const client = createClient(async () => Response.json(errorBody, { status: 401 }), { onFailure });

  await expect(client.requestBytes('GET /photo', 'image/jpeg')).rejects.toThrow();

  expect(onFailure).toHaveBeenCalledWith(errorBody);
});

it('fails with unreachable for a download that is shorter than its content-length', async () => {
  const headers = { 'content-type': 'image/jpeg', 'content-length': '100' };
  const client = createClient(async () => new Response(new Uint8Array(60), { headers }));

  await expect(client.requestBytes('GET /photo', 'image/jpeg')).rejects.toMatchObject({
    failure: { code: 'unreachable' },
  });
});
