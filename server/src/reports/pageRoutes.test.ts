import { createHash } from 'node:crypto';
import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { buildImage, uploadTestPhoto } from '../../../tests/support/server/photoRequests';
import { sendTestReport } from '../../../tests/support/server/reportRequests';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { updateCompany } from '../companies/companies';
import { encodeLogo } from '../companies/logo';
import { updateMember } from '../companies/members';

const server = setUpTestServer();

async function uploadSitePhoto(token: string) {
  const site = await createProtocolClient(server, token).save('site', buildSite());
  return uploadTestPhoto(server, token, { siteId: site.id });
}

async function setLogo(companyId: string, background: string) {
  const logoUrl = await encodeLogo(await buildImage({ background }).toBuffer());
  await updateCompany(server.database, companyId, { logoUrl });
  return logoUrl;
}

async function sendBrandedReport() {
  const { token, member } = await server.addMember();
  const logoUrl = await setLogo(member.companyId, 'navy');
  const photo = await uploadSitePhoto(token);
  const report = await sendTestReport(server, token, { photoIds: [photo.id] });
  return { token, member, logoUrl, photo, report, path: `/r/${report.publicToken}` };
}

it("shows the company's name and logo", async () => {
  const { path, logoUrl } = await sendBrandedReport();

  const { body } = await server.request(`GET ${path}`);

  expect(body).toContain('Test Heating &amp; Air');
  expect(body).toContain(logoUrl);
});

it("stays readable after its sender's seat lapses", async () => {
  const { path, member } = await sendBrandedReport();

  await updateMember(server.database, member, { seatActive: false });

  expect((await server.request(`GET ${path}`)).statusCode).toBe(200);
});

it('serves the same page after the logo is replaced', async () => {
  const { path, member } = await sendBrandedReport();
  const expectedPage = await server.request(`GET ${path}`);

  await setLogo(member.companyId, 'orange');

  expect((await server.request(`GET ${path}`)).body).toBe(expectedPage.body);
});

it('serves the same photo after its record is deleted', async () => {
  const { path, token, photo } = await sendBrandedReport();
  const expectedPhoto = await server.request(`GET /photos/${photo.id}`, { token });

  const deletion = await server.request(`DELETE /photos/${photo.id}`, { token });

  expect(deletion.json().deleted).toBe(true);
  expect((await server.request(`GET ${path}/photos/0`)).rawPayload).toEqual(expectedPhoto.rawPayload);
});

it.each(['', '/photos/0'])('keeps the link%s out of indexes, caches and referrers', async (suffix) => {
  const { path } = await sendBrandedReport();

  expect((await server.request(`GET ${path}${suffix}`)).headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

it('has a policy that allows its own style sheet and no script', async () => {
  const { path } = await sendBrandedReport();

  const { body, headers } = await server.request(`GET ${path}`);

  const styleHash = createHash('sha256')
    .update(/<style>(.*)<\/style>/s.exec(body)![1]!)
    .digest('base64');
  expect(headers['content-security-policy']).toContain(`default-src 'none'; style-src 'sha256-${styleHash}'`);
  expect(headers['content-security-policy']).not.toContain('script-src');
});

it('serves each font that the page names', async () => {
  const { path } = await sendBrandedReport();
  const fontPaths = (await server.request(`GET ${path}`)).body.match(/\/fonts\/[^)]+/g) ?? [];

  const responses = await Promise.all(fontPaths.map((fontPath) => server.request(`GET ${fontPath}`)));

  expect(responses.map(({ body }) => body.slice(0, 4))).toEqual(['wOF2', 'wOF2']);
});

it('serves no photo beyond those of the report', async () => {
  const { path, token } = await sendBrandedReport();
  await uploadSitePhoto(token);

  expect((await server.request(`GET ${path}/photos/1`)).statusCode).toBe(404);
});

it("cannot be made to show another company's photo", async () => {
  const photo = await uploadSitePhoto((await server.addMember()).token);
  const { token } = await server.addMember();

  await expect(sendTestReport(server, token, { photoIds: [photo.id] })).rejects.toMatchObject({
    code: 'not_found',
  });
});

it.each(['0'.repeat(32), 'truncated', '%00'])('shows a notice for the token %s', async (token) => {
  const response = await server.request(`GET /r/${token}`);

  expect(response.statusCode).toBe(404);
  expect(response.body).toContain('This report is not available');
});

describe('revocation', () => {
  it.each(['', '/photos/0'])('makes the link%s answer 404', async (suffix) => {
    const { path, token, report } = await sendBrandedReport();

    await server.request(`POST /reports/${report.id}/revoke`, { token });

    expect((await server.request(`GET ${path}${suffix}`)).statusCode).toBe(404);
  });

  it('returns the same record when it is repeated', async () => {
    const { token, report } = await sendBrandedReport();

    const first = await server.request(`POST /reports/${report.id}/revoke`, { token });
    const second = await server.request(`POST /reports/${report.id}/revoke`, { token });

    expect(second.json()).toEqual({ ...first.json(), revokedAt: expect.any(String) });
  });

  it.each([
    { role: 'tech', seatActive: true, expectedStatus: 403 },
    { role: 'office', seatActive: true, expectedStatus: 200 },
    { role: 'admin', seatActive: false, expectedStatus: 200 },
  ] as const)(
    'answers $expectedStatus to a colleague with the role $role',
    async ({ expectedStatus, ...colleague }) => {
      const { member, report } = await sendBrandedReport();
      const { token } = await server.addMember({ ...colleague, companyId: member.companyId });

      const response = await server.request(`POST /reports/${report.id}/revoke`, { token });

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});
