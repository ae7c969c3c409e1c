import { buildSite } from '../support/buildCompanyRecords';
import { createProtocolClient } from '../support/server/createProtocolClient';
import { uploadTestPhoto } from '../support/server/photoRequests';
import { sendTestReport } from '../support/server/reportRequests';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { expectVisible } from './support/pageActions';
import { setUpBrowser } from './support/setUpBrowser';

const browser = setUpBrowser();
const server = setUpTestServer();

async function openReport(text = 'Attic unit') {
  const { token, member } = await server.addMember();
  const site = await createProtocolClient(server, token).save('site', buildSite());
  const photo = await uploadTestPhoto(server, token, { siteId: site.id });
  const report = await sendTestReport(server, token, { text, siteId: site.id, photoIds: [photo.id] });
  return { token, member, report, page: await browser.openPage(report.link) };
}

it("shows the report under the company's name", async () => {
  const { page, member } = await openReport('Attic unit');

  await expectVisible(page.getByRole('heading', { level: 1, name: 'Attic unit' }));
  await expectVisible(page.getByText(member.companyName));
});

it('loads its photo under its content security policy', async () => {
  const { page } = await openReport();

  const photoWidth = await page
    .getByRole('img', { name: 'Photo', exact: true })
    .evaluate((image) => image.naturalWidth);

  expect(photoWidth).toBeGreaterThan(0);
});

it('loads its styles and font under its content security policy', async () => {
  const { page } = await openReport();

  const fontStates = await page.evaluate(() =>
    document.fonts.ready.then((fonts) => Array.from(fonts, (font) => `${font.family} ${font.status}`)),
  );

  expect(fontStates).toContain('Inter loaded');
});

it('is withdrawn after its link is revoked', async () => {
  const { page, report, token } = await openReport();
  await server.request(`POST /reports/${report.id}/revoke`, { token });

  await page.reload();

  await expectVisible(page.getByRole('heading', { name: 'This report is not available' }));
});
