import { startFakePhotonServer } from '../../../dev/server/fakePhotonServer';
import { startTestServer } from '../../../tests/support/server/startTestServer';
import { ADDRESS_SEARCH_LIMIT } from './routes';
import { searchPhoton } from './searchPhoton';

let photon;
let server;
let token;

beforeAll(async () => {
  photon = await startFakePhotonServer();
  server = await startTestServer({ PHOTON_URL: photon.url });
});

beforeEach(async () => {
  ({ token } = await server.addMember());
});

afterAll(async () => {
  await server.close();
  await photon.close();
});

function searchAddress(query, headers = {}) {
  return server.request('GET /geo/search', { token, query, headers });
}

it('returns the matching addresses with their attribution', async () => {
  const response = await searchAddress({ q: '10 avenue Gambetta' });

  expect(response.json()).toEqual({
    results: [
      { label: '10 Avenue Gambetta, Paris, France', lat: 48.8632, lng: 2.3891, precision: 'address' },
    ],
    attribution: '© OpenStreetMap contributors',
  });
});

it('returns an empty list when nothing matches', async () => {
  const response = await searchAddress({ q: 'Unknown Lane' });

  expect(response.json().results).toEqual([]);
});

it.each(['Smith & Sons&limit=50', '東京', 'Café 100% #2'])('sends %s to Photon unchanged', async (q) => {
  await searchAddress({ q });

  expect(photon.requests.at(-1).query).toEqual({ q, limit: '5' });
});

it('does not forward an unknown parameter', async () => {
  await searchAddress({ q: 'Paris', debug: 'true' });

  expect(photon.requests.at(-1).query).not.toHaveProperty('debug');
});

it('rounds the location bias to two decimals', async () => {
  await searchAddress({ q: 'Dock Road', lat: '43.657149', lng: '-70.249712' });

  expect(photon.requests.at(-1).query).toMatchObject({ lat: '43.66', lon: '-70.25' });
});

it("forwards the caller's language", async () => {
  await searchAddress({ q: 'Paris' }, { 'accept-language': 'es-MX' });

  expect(photon.requests.at(-1).headers['accept-language']).toBe('es-MX');
});

it("does not send the caller's token to Photon", async () => {
  await searchAddress({ q: 'Paris' });

  expect(JSON.stringify(photon.requests.at(-1))).not.toContain(token);
});

it.each([
  ['a one-character query', { q: ' a ' }, 'q'],
  ['a query of 201 characters', { q: 'a'.repeat(201) }, 'q'],
  ['a latitude without a longitude', { q: 'Paris', lat: '48' }, 'lat'],
  ['a latitude above 90', { q: 'Paris', lat: '91', lng: '2' }, 'lat'],
])('refuses %s and names the parameter', async (_description, query, parameter) => {
  const response = await searchAddress(query);

  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(`querystring.${parameter}:`),
  });
});

it.each([
  ['a 400', { statusCode: 400, body: { message: 'Index failure' } }],
  ['a 401', { statusCode: 401, body: { code: 'unauthorized' } }],
  ['an HTML 403', { statusCode: 403, body: '<html>Forbidden</html>' }],
  ['an HTML 200', { statusCode: 200, body: '<html>Maintenance</html>' }],
  ['JSON of another shape', { statusCode: 200, body: { hits: [] } }],
  ['a timeout', 'no_response'],
])('reports %s from Photon as geocoder_unavailable', async (_description, photonResponse) => {
  photon.setNextResponse(photonResponse);

  const response = await searchAddress({ q: 'Paris' });

  expect([response.statusCode, response.json().code]).toEqual([503, 'geocoder_unavailable']);
});

it('reports geocoder_unavailable when PHOTON_URL is not set', async () => {
  await expect(searchPhoton({ PUBLIC_URL: server.url }, { q: 'Paris' })).rejects.toMatchObject({
    code: 'geocoder_unavailable',
  });
});

it('refuses a search past the rate limit', async () => {
  for (let index = 0; index < ADDRESS_SEARCH_LIMIT.maxCount; index += 1) {
    await searchAddress({ q: 'Paris' });
  }

  const response = await searchAddress({ q: 'Paris' });

  expect(response.json().code).toBe('rate_limited');
});
