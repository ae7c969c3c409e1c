import { eq, sql } from 'drizzle-orm';
import { shareCodeSchema } from '../../../common/api/shares';
import { VIEWER_POLL_INTERVAL_MS } from '../../../common/sharing/frameAge';
import { getSharePath, parseShareLink } from '../../../common/sharing/links';
import { buildShareFrame } from '../../../tests/support/buildShareFrame';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { startTestShare } from '../../../tests/support/server/shareRequests';
import { removeMember, updateMember } from '../companies/members';
import { createPublicToken } from '../pages/publicToken';
import { rateLimitCounters } from '../rateLimits/tables';
import { shares } from './tables';
import { WRONG_CODES_IN_TOTAL, WRONG_CODES_PER_ADDRESS } from './viewerQueries';

const UNKNOWN_CODE = 'XXXXXX';

const server = setUpTestServer();
let owner;
let share;

beforeEach(async () => {
  await server.database.delete(rateLimitCounters);
  owner = await server.addMember();
  share = await startTestShare(server, owner.token);
});

function sendFrame({ sequence = 1, valueSI = 900, token = owner.token } = {}) {
  return server.request(`PUT /shares/${share.id}/frame`, {
    token,
    body: { sequence, frame: buildShareFrame({ valueSI }) },
  });
}

async function getLatestFrame(path = share.path) {
  return (await server.request(`GET ${path}/frame`)).json();
}

function lookUpCode(code, remoteAddress = '192.0.2.1') {
  return server.request('POST /shares/lookup', { body: { code }, remoteAddress });
}

function updateShareRow(changes) {
  return server.database.update(shares).set(changes).where(eq(shares.id, share.id));
}

describe('starting a share', () => {
  it('returns a valid code', () => {
    expect(shareCodeSchema.parse(share.code)).toBe(share.code);
  });

  it('returns a link that is also the QR payload', () => {
    expect(share.link).toBe(`${server.url}/s/${parseShareLink(share.qrPayload)}`);
  });

  it('sets the expiry 2 hours ahead', () => {
    expect((Date.parse(share.expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(2, 1);
  });

  it("ends the same phone's previous share", async () => {
    await startTestShare(server, owner.token);

    expect(await getLatestFrame()).toMatchObject({ code: 'not_found' });
  });

  it('drops a field that is not part of a frame', async () => {
    const frame = buildShareFrame();

    const { path } = await startTestShare(server, owner.token, {
      ...frame,
      setup: { ...frame.setup, label: 'Smith' },
    });

    expect((await getLatestFrame(path)).frame).toEqual(frame);
  });
});

describe('a frame', () => {
  it('reaches a viewer who has no account', async () => {
    await sendFrame({ valueSI: 950 });

    expect((await getLatestFrame()).frame).toEqual(buildShareFrame({ valueSI: 950 }));
  });

  it('is ignored when a later one arrived first', async () => {
    await sendFrame({ sequence: 5, valueSI: 950 });

    const response = await sendFrame({ sequence: 4, valueSI: 940 });

    expect(response.json()).toEqual({ storedSequence: 5 });
    expect((await getLatestFrame()).frame).toEqual(buildShareFrame({ valueSI: 950 }));
  });

  it("is aged by the server's clock", async () => {
    await updateShareRow({ frameReceivedAt: sql`now() - interval '10 minutes'` });

    expect((await getLatestFrame()).ageMs / 60_000).toBeCloseTo(10, 0);
  });

  it('is refused after the expiry', async () => {
    await updateShareRow({ expiresAt: sql`now() - interval '1 second'` });

    expect((await sendFrame()).statusCode).toBe(404);
  });

  it('is refused from a colleague', async () => {
    const { token } = await server.addMember({ companyId: owner.member.companyId });

    expect((await sendFrame({ token })).statusCode).toBe(404);
    expect((await getLatestFrame()).frame).toEqual(buildShareFrame());
  });

  it("is refused with the viewer's token", async () => {
    expect((await sendFrame({ token: parseShareLink(share.link) })).statusCode).toBe(401);
  });
});

describe.each([
  ['is stopped', () => server.request(`DELETE /shares/${share.id}`, { token: owner.token })],
  ['has expired', () => updateShareRow({ expiresAt: sql`now() - interval '1 second'` })],
  ['belongs to a signed-out phone', () => server.request('POST /auth/sign-out', { token: owner.token })],
  ['belongs to a removed member', () => removeMember(server.database, owner.member)],
  ['belongs to an inactive seat', () => updateMember(server.database, owner.member, { seatActive: false })],
])('a share that %s', (_condition, endShare) => {
  beforeEach(async () => {
    await endShare();
  });

  it('answers its link like an unknown one', async () => {
    expect(await getLatestFrame()).toEqual(await getLatestFrame(getSharePath(createPublicToken())));
  });

  it('answers its code like an unknown one', async () => {
    expect((await lookUpCode(share.code)).json()).toEqual((await lookUpCode(UNKNOWN_CODE)).json());
  });
});

describe('a code lookup', () => {
  const { maxCount } = WRONG_CODES_PER_ADDRESS;
  const sendWrongCodes = (count) =>
    Promise.all(Array.from({ length: count }, () => lookUpCode(UNKNOWN_CODE)));

  it("returns the link's token", async () => {
    expect((await lookUpCode(share.code)).json()).toEqual({ token: parseShareLink(share.link) });
  });

  it('checks no more parallel wrong codes than the limit of one address', async () => {
    const responses = await sendWrongCodes(maxCount + 5);

    expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(5);
  });

  it('refuses even the right code from an address past its limit', async () => {
    await sendWrongCodes(maxCount);

    expect((await lookUpCode(share.code)).statusCode).toBe(429);
  });

  it('still works from another address', async () => {
    await sendWrongCodes(maxCount + 1);

    expect((await lookUpCode(share.code, '192.0.2.2')).statusCode).toBe(200);
  });

  it('does not count right codes', async () => {
    for (let index = 0; index < maxCount; index += 1) {
      await lookUpCode(share.code);
    }

    expect((await lookUpCode(share.code)).statusCode).toBe(200);
  });
});

describe('past the global limit of wrong codes', () => {
  beforeEach(async () => {
    await lookUpCode(UNKNOWN_CODE);
    await server.database.update(rateLimitCounters).set({ count: WRONG_CODES_IN_TOTAL.maxCount });
  });

  it('refuses a code from every address', async () => {
    expect((await lookUpCode(share.code, '192.0.2.2')).statusCode).toBe(429);
  });

  it('serves a link', async () => {
    expect(await getLatestFrame()).toHaveProperty('frame');
  });
});

it('allows the polls of 100 viewers behind one address', async () => {
  const { headers } = await server.request(`GET ${share.path}/frame`);

  expect(Number(headers['x-ratelimit-limit'])).toBeGreaterThanOrEqual(
    100 * (60_000 / VIEWER_POLL_INTERVAL_MS),
  );
});
