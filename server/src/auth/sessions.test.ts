import { sql } from 'drizzle-orm';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { addMember, removeMember, updateMember } from '../companies/members';
import { createSession } from './sessions';
import { sessions } from './tables';

const server = setUpTestServer();

const getMember = (token: string) => server.request('GET /auth/member', { token });

async function advanceDays(dayCount: number) {
  await server.database
    .update(sessions)
    .set({ expiresAt: sql`expires_at - make_interval(days => ${dayCount})` });
}

it('does not store the token', async () => {
  const { token } = await server.addMember();

  expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
});

it('resumes sync on the same token when the seat is renewed', async () => {
  const { token, member } = await server.addMember({ seatActive: false });

  await updateMember(server.database, member, { seatActive: true });

  expect((await server.request('GET /sync/pull', { token })).statusCode).toBe(200);
});

it('revokes only the token that signs out', async () => {
  const { token, member } = await server.addMember();
  const otherToken = await createSession(server.database, member);

  await server.request('POST /auth/sign-out', { token });

  expect((await getMember(token)).statusCode).toBe(401);
  expect((await getMember(otherToken)).statusCode).toBe(200);
});

it('expires a token after 90 idle days', async () => {
  const { token } = await server.addMember();

  await advanceDays(90);

  expect((await getMember(token)).statusCode).toBe(401);
});

it('extends a token that is used', async () => {
  const { token } = await server.addMember();
  await advanceDays(89);
  await getMember(token);

  await advanceDays(89);

  expect((await getMember(token)).statusCode).toBe(200);
});

it("tells a member's other phone that the member left", async () => {
  const { token, member } = await server.addMember();
  const otherToken = await createSession(server.database, member);

  await server.request('POST /auth/leave', { token });

  expect((await getMember(otherToken)).json().code).toBe('membership_ended');
});

it('does not carry a token over to the next company', async () => {
  const { token, member } = await server.addMember();
  await removeMember(server.database, member);

  await server.addMember({ email: member.email });

  expect((await getMember(token)).json().code).toBe('membership_ended');
});

it('requires a new sign-in from a member who is added again', async () => {
  const { token, member } = await server.addMember();
  await removeMember(server.database, member);

  await addMember(server.database, member);

  expect((await getMember(token)).statusCode).toBe(401);
});
