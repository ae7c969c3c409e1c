import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { MAX_REPORT_PHOTO_COUNT } from '../../../common/reports/composition';
import { buildComposition } from '../../../tests/support/buildReport';
import { createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { arrangeReportRequest, sendTestReport } from '../../../tests/support/server/reportRequests';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { rateLimitCounters } from '../rateLimits/tables';
import { REPORT_LIMITS } from './reportLimits';
import { reports } from './tables';

const server = setUpTestServer();

function postReport(token: string, body: object) {
  return server.request('POST /reports', { token, body });
}

it('returns a 128-bit token and its link', async () => {
  const { token } = await server.addMember();

  const report = await sendTestReport(server, token);

  expect(report.publicToken).toMatch(/^[\da-f]{32}$/);
  expect(report.link).toBe(`${server.url}/r/${report.publicToken}`);
});

it("returns the report in a colleague's pull", async () => {
  const sender = await server.addMember();
  const colleague = await server.addMember({ companyId: sender.member.companyId });

  const report = await sendTestReport(server, sender.token);

  expect(await createProtocolClient(server, colleague.token).pull('report')).toEqual([report]);
});

it('makes one report of concurrent retries', async () => {
  const { token } = await server.addMember();
  const body = await arrangeReportRequest(server, token);

  const responses = await Promise.all([1, 2, 3].map(() => postReport(token, body)));

  const [report] = await createProtocolClient(server, token).pull('report');
  expect(responses.map((response) => response.json())).toEqual([report, report, report]);
});

it('makes a new report with a new link when the same content is sent again', async () => {
  const { token } = await server.addMember();
  const body = await arrangeReportRequest(server, token);

  const first = await postReport(token, body);
  const second = await postReport(token, { ...body, id: randomUUID() });

  expect(second.statusCode).toBe(200);
  expect(second.json().link).not.toBe(first.json().link);
});

it('refuses a used id with other content', async () => {
  const { token } = await server.addMember();
  const body = await arrangeReportRequest(server, token);
  await postReport(token, body);

  const response = await postReport(token, { ...body, content: { ...body.content, message: 'Other' } });

  expect(response.json().code).toBe('id_conflict');
});

it('stores no field that the schema does not list', async () => {
  const { token } = await server.addMember();
  const body = await arrangeReportRequest(server, token);

  await postReport(token, {
    ...body,
    branding: { name: 'Other' },
    content: { ...body.content, notes: 'Internal' },
  });

  const response = await server.request(`GET /reports/${body.id}/snapshot`, { token });
  expect(response.json()).toEqual({
    content: body.content,
    branding: { name: 'Test Heating & Air', logoUrl: null },
  });
});

it('refuses a reading set that has not synced', async () => {
  const { token } = await server.addMember();
  const composition = buildComposition({ readingSetIds: [randomUUID()] });

  await expect(sendTestReport(server, token, { composition })).rejects.toMatchObject({ code: 'not_found' });
});

it('refuses a photo that has not been uploaded', async () => {
  const { token } = await server.addMember();

  await expect(sendTestReport(server, token, { photoIds: [randomUUID()] })).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('refuses more photos than the limit', async () => {
  const { token } = await server.addMember();
  const photoIds = Array.from({ length: MAX_REPORT_PHOTO_COUNT + 1 }, () => randomUUID());

  await expect(sendTestReport(server, token, { photoIds })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

it.each([
  'pat@home.example\r\nBcc: lee@home.example',
  'pat@home.example\nlee@home.example',
  'pat@home.example, lee@home.example',
  'Pat <pat@home.example>',
  null,
])('refuses the recipient %j', async (recipient) => {
  const { token } = await server.addMember();

  await expect(sendTestReport(server, token, { channel: 'email', recipient })).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('body.recipient'),
  });
});

it.each([
  ['reportsPerMember', 'userId'],
  ['emailsPerMember', 'userId'],
  ['emailsPerCompany', 'companyId'],
] as const)('refuses a report past the limit %s', async (limitName, keyName) => {
  const { token, member } = await server.addMember();
  const { name, maxCount } = REPORT_LIMITS[limitName];
  await server.database.insert(rateLimitCounters).values({
    limitName: name,
    key: member[keyName],
    count: maxCount,
    expiresAt: sql`now() + interval '1 hour'`,
  });

  await expect(sendTestReport(server, token, { recipient: 'pat@home.example' })).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

describe('the database', () => {
  const frozenError = { cause: { message: expect.stringContaining('is frozen') } };

  it.each([
    { snapshot: {} as typeof reports.$inferSelect.snapshot },
    { mediaKeys: ['other.jpg'] },
    { recipient: 'lee@home.example' },
    { publicToken: 'other' },
  ])('refuses the change %j', async (changes) => {
    const { id } = await sendTestReport(server, (await server.addMember()).token);

    await expect(
      server.database.update(reports).set(changes).where(eq(reports.id, id)),
    ).rejects.toMatchObject(frozenError);
  });

  it('refuses to delete a report', async () => {
    const { id } = await sendTestReport(server, (await server.addMember()).token);

    await expect(server.database.delete(reports).where(eq(reports.id, id))).rejects.toMatchObject(
      frozenError,
    );
  });

  it('refuses to undo a revocation', async () => {
    const { token } = await server.addMember();
    const { id } = await sendTestReport(server, token);
    await server.request(`POST /reports/${id}/revoke`, { token });

    const update = server.database.update(reports).set({ revokedAt: null }).where(eq(reports.id, id));

    await expect(update).rejects.toMatchObject(frozenError);
  });
});
