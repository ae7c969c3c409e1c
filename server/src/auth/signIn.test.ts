import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { waitUntil } from '../../../tests/support/server/waitUntil';
import { removeMember } from '../companies/members';
import { rateLimitCounters } from '../rateLimits/tables';
import { clearLockout } from './signIn';
import { signInCodes } from './tables';

const server = setUpTestServer();

beforeEach(async () => {
  await server.database.delete(rateLimitCounters);
});

const postCodeRequest = (email: string, options = {}) =>
  server.request('POST /auth/code', { body: { email }, ...options });
const verifyCode = (email: string, code: string) =>
  server.request('POST /auth/verify', { body: { email, code } });
const createUnknownEmail = () => `${randomUUID()}@unknown.example`;
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');
const runInParallel = <TResult>(count: number, action: () => Promise<TResult>) =>
  Promise.all(Array.from({ length: count }, action));

async function receiveCode(email: string) {
  await postCodeRequest(email);
  return (await server.takeEmail(email)).signInCode!;
}

async function arrangeCode() {
  const { token, member } = await server.addMember();
  return { token, member, email: member.email, code: await receiveCode(member.email) };
}

async function listQueuedTasks(email: string) {
  const query = sql`select last_error from graphile_worker.jobs where key = ${`send_sign_in_code:${email}`}`;
  return (await server.database.execute(query)).rows;
}

describe('signing in', () => {
  it('exchanges the emailed code for a working token', async () => {
    const { member, email, code } = await arrangeCode();

    const { token } = (await verifyCode(email, code)).json();

    expect((await server.request('GET /auth/member', { token })).json()).toEqual(member);
  });

  it('accepts the address and code as people type them', async () => {
    await server.addMember({ email: 'sam@shop.example' });
    await postCodeRequest(' Sam@Shop.example ');
    const code = (await server.takeEmail('sam@shop.example')).signInCode!;

    const response = await verifyCode('SAM@shop.example', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.statusCode).toBe(200);
  });

  it('tells a removed member that the membership ended', async () => {
    const { member } = await server.addMember();
    await removeMember(server.database, member);

    const response = await verifyCode(member.email, await receiveCode(member.email));

    expect(response.json().code).toBe('membership_ended');
  });

  it('answers 202 to an unknown address and sends nothing', async () => {
    const email = createUnknownEmail();

    const response = await postCodeRequest(email);
    await waitUntil(async () => (await listQueuedTasks(email)).length === 0);

    expect(response.statusCode).toBe(202);
    expect(server.smtpServer.emails.map(({ to }) => to)).not.toContain(email);
  });

  it('delivers a working code after an SMTP outage', async () => {
    const { email } = (await server.addMember()).member;
    server.smtpServer.setAvailable(false);
    await postCodeRequest(email);
    await waitUntil(async () => (await listQueuedTasks(email))[0]?.last_error);

    server.smtpServer.setAvailable(true);
    const { signInCode } = await server.takeEmail(email);

    expect((await verifyCode(email, signInCode!)).statusCode).toBe(200);
  });
});

describe('a code', () => {
  it('works once, even in parallel requests', async () => {
    const { email, code } = await arrangeCode();

    const responses = await runInParallel(3, () => verifyCode(email, code));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400]);
  });

  it('expires after 10 minutes', async () => {
    const { email, code } = await arrangeCode();
    await server.database.update(signInCodes).set({ expiresAt: sql`expires_at - interval '10 minutes'` });

    expect((await verifyCode(email, code)).json().code).toBe('invalid_code');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await arrangeCode();
    await runInParallel(attemptCount, () => verifyCode(email, getWrongCode(code)));

    expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
  });

  it('is compared with only 5 of 10 parallel guesses', async () => {
    const { email, code } = await arrangeCode();

    await runInParallel(10, () => verifyCode(email, getWrongCode(code)));

    const rows = await server.database.select().from(signInCodes).where(eq(signInCodes.email, email));
    expect(rows).toMatchObject([{ attemptCount: 5 }]);
  });

  it('is not stored in plain text', async () => {
    const { email, code } = await arrangeCode();

    const [row] = await server.database.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(row?.codeHmac).not.toContain(code);
  });
});

describe('the lockout after 10 failures', () => {
  async function arrangeLockout() {
    const { token, member } = await server.addMember();
    await runInParallel(10, () => verifyCode(member.email, '000000'));
    return { token, email: member.email };
  }

  it('refuses a new, correct code', async () => {
    const { email } = await arrangeLockout();

    expect((await verifyCode(email, await receiveCode(email))).json().code).toBe('locked_out');
  });

  it('leaves existing tokens valid', async () => {
    const { token } = await arrangeLockout();

    expect((await server.request('GET /auth/member', { token })).statusCode).toBe(200);
  });

  it('can be cleared', async () => {
    const { email } = await arrangeLockout();

    await clearLockout(server.database, email);

    expect((await verifyCode(email, await receiveCode(email))).statusCode).toBe(200);
  });

  it('applies to an unknown address too', async () => {
    const email = createUnknownEmail();
    await runInParallel(10, () => verifyCode(email, '000000'));

    expect((await verifyCode(email, '000000')).json().code).toBe('locked_out');
  });
});

describe('code requests', () => {
  it('are limited to 5 an hour for one address', async () => {
    const email = createUnknownEmail();

    const responses = await runInParallel(6, () => postCodeRequest(email));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([202, 202, 202, 202, 202, 429]);
  });

  it('are limited by IP address, whatever X-Forwarded-For an untrusted client sends', async () => {
    for (let index = 0; index < 100; index += 1) {
      await postCodeRequest(createUnknownEmail());
    }

    const response = await postCodeRequest(createUnknownEmail(), {
      headers: { 'x-forwarded-for': '192.0.2.1' },
    });

    expect(response.json()).toMatchObject({
      code: 'rate_limited',
      message: expect.stringContaining('per_ip'),
    });
  });
});
