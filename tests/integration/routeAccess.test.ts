import type { InjectOptions } from 'fastify';
import type { VerifyResponse } from '../../common/api/auth';
import type { RouteAccess } from '../../server/src/auth/access';
import { buildServer } from '../../server/src/buildServer';
import { removeMember } from '../../server/src/companies/members';
import { buildSite } from '../support/buildCompanyRecords';
import { buildShareFrame } from '../support/buildShareFrame';
import {
  buildPushItem,
  buildPushRequest,
  createProtocolClient,
} from '../support/server/createProtocolClient';
import { buildUploadRequest, uploadTestPhoto } from '../support/server/photoRequests';
import { readCompanyRows } from '../support/server/readCompanyRows';
import { arrangeReportRequest, sendTestReport } from '../support/server/reportRequests';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { startTestShare } from '../support/server/shareRequests';

/** Text in the owner's records that no response to another company may contain. */
const PRIVATE_TEXT = 'Private to the owner';

type RouteCase =
  | { access: 'public' }
  | {
      access: Exclude<RouteAccess, 'public'>;
      /** Stores the records of `owner` that the route works on, and returns a valid request that names them. */
      arrangeRequest?: (owner: VerifyResponse) => Promise<InjectOptions>;
      /** The status of that request with another company's token. */
      outsiderStatus: number;
    };

const server = setUpTestServer();

function savePrivateSite(owner: VerifyResponse) {
  return createProtocolClient(server, owner.token).save('site', buildSite({ name: PRIVATE_TEXT }));
}

async function arrangePhotoRequest(owner: VerifyResponse) {
  const site = await savePrivateSite(owner);
  const photo = await uploadTestPhoto(server, owner.token, { siteId: site.id });
  return { url: `/photos/${photo.id}` };
}

async function getPrivateReportPath(owner: VerifyResponse) {
  return `/reports/${(await sendTestReport(server, owner.token, { text: PRIVATE_TEXT })).id}`;
}

async function getOwnSharePath(owner: VerifyResponse) {
  return `/shares/${(await startTestShare(server, owner.token)).id}`;
}

const ROUTE_CASES: Record<string, RouteCase> = {
  'GET /health': { access: 'public' },
  'GET /fonts/:fileName': { access: 'public' },
  'POST /auth/code': { access: 'public' },
  'POST /auth/verify': { access: 'public' },
  'GET /auth/member': { access: 'member', outsiderStatus: 200 },
  'POST /auth/sign-out': { access: 'member', outsiderStatus: 200 },
  'POST /auth/leave': { access: 'member', outsiderStatus: 200 },
  'GET /geo/search': {
    access: 'member',
    // The route reads no company's records, and this server has no geocoder.
    outsiderStatus: 503,
    arrangeRequest: async () => ({ query: { q: 'Dock Road' } }),
  },
  'POST /sync/push': {
    access: 'active_seat',
    outsiderStatus: 200,
    async arrangeRequest(owner) {
      const site = await savePrivateSite(owner);
      return { body: buildPushRequest({ items: [buildPushItem('site', { ...site, name: 'Overwritten' })] }) };
    },
  },
  'GET /sync/pull': {
    access: 'active_seat',
    outsiderStatus: 200,
    async arrangeRequest(owner) {
      await savePrivateSite(owner);
      return { query: { companyId: owner.member.companyId } };
    },
  },
  'POST /photos': {
    access: 'active_seat',
    outsiderStatus: 404,
    arrangeRequest: async (owner) => buildUploadRequest({ siteId: (await savePrivateSite(owner)).id }),
  },
  'GET /photos/:id': { access: 'member', outsiderStatus: 404, arrangeRequest: arrangePhotoRequest },
  'DELETE /photos/:id': { access: 'active_seat', outsiderStatus: 404, arrangeRequest: arrangePhotoRequest },
  'POST /reports': {
    access: 'active_seat',
    outsiderStatus: 404,
    arrangeRequest: async (owner) => ({ body: await arrangeReportRequest(server, owner.token) }),
  },
  'GET /reports/:id/snapshot': {
    access: 'member',
    outsiderStatus: 404,
    arrangeRequest: async (owner) => ({ url: `${await getPrivateReportPath(owner)}/snapshot` }),
  },
  'POST /reports/:id/revoke': {
    access: 'member',
    outsiderStatus: 404,
    arrangeRequest: async (owner) => ({ url: `${await getPrivateReportPath(owner)}/revoke` }),
  },
  'GET /r/:token': { access: 'public' },
  'GET /r/:token/photos/:index': { access: 'public' },
  'POST /shares': {
    access: 'active_seat',
    outsiderStatus: 200,
    arrangeRequest: async () => ({ body: { frame: buildShareFrame() } }),
  },
  'PUT /shares/:id/frame': {
    access: 'active_seat',
    outsiderStatus: 404,
    arrangeRequest: async (owner) => ({
      url: `${await getOwnSharePath(owner)}/frame`,
      body: { sequence: 1, frame: buildShareFrame() },
    }),
  },
  'DELETE /shares/:id': {
    access: 'member',
    outsiderStatus: 404,
    arrangeRequest: async (owner) => ({ url: await getOwnSharePath(owner) }),
  },
  'POST /shares/lookup': { access: 'public' },
  'GET /s': { access: 'public' },
  'GET /s/:token': { access: 'public' },
  'GET /s/:token/frame': { access: 'public' },
  'GET /s/:token/readings': { access: 'public' },
  'GET /scripts/share-viewer.js': { access: 'public' },
};

it('lists every route of the server with its access level', async () => {
  const declaredAccess: Record<string, unknown> = {};
  const instance = buildServer(server.dependencies);
  instance.addHook('onRoute', ({ method, url, config }) => {
    // Fastify derives a HEAD route from each GET route.
    declaredAccess[`${method === 'HEAD' ? 'GET' : method} ${url}`] = config?.access;
  });
  await instance.ready();

  const expectedAccess = Object.entries(ROUTE_CASES).map(([route, { access }]) => [route, access]);
  expect(declaredAccess).toStrictEqual({ ...Object.fromEntries(expectedAccess), 'OPTIONS *': undefined });
});

const protectedCases = Object.entries(ROUTE_CASES).flatMap(([route, routeCase]) =>
  routeCase.access === 'public' ? [] : [{ route, ...routeCase }],
);

describe.each(protectedCases)('$route', ({ route, access, arrangeRequest, outsiderStatus }) => {
  let companyId: string;
  let request: InjectOptions | undefined;

  beforeEach(async () => {
    const owner = await server.addMember({ name: PRIVATE_TEXT });
    companyId = owner.member.companyId;
    request = await arrangeRequest?.(owner);
  });

  it.each([undefined, 'unknown-token'])('refuses the token %s', async (token) => {
    const response = await server.request(route, { ...request, token });

    expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
  });

  it('refuses a removed member', async () => {
    const { token, member } = await server.addMember({ companyId });
    await removeMember(server.database, member);

    const response = await server.request(route, { ...request, token });

    expect([response.statusCode, response.json().code]).toEqual([403, 'membership_ended']);
  });

  it(`${access === 'active_seat' ? 'needs' : 'does not need'} an active seat`, async () => {
    const { token } = await server.addMember({ companyId, seatActive: false });

    const response = await server.request(route, { ...request, token });

    expect(response.body.includes('"code":"seat_inactive"')).toBe(access === 'active_seat');
  });

  it('returns nothing of the company to another company', async () => {
    const { token } = await server.addMember();

    const response = await server.request(route, { ...request, token });

    expect(response.statusCode).toBe(outsiderStatus);
    expect(response.body).not.toMatch(new RegExp(`${PRIVATE_TEXT}|${companyId}`));
  });

  it('changes nothing of the company for another company', async () => {
    const { token } = await server.addMember();
    const expectedRows = await readCompanyRows(server.database, companyId);

    await server.request(route, { ...request, token });

    expect(await readCompanyRows(server.database, companyId)).toEqual(expectedRows);
  });
});
