import { listEmails } from '../../dev/devInbox';
import { TEST_LOGINS } from '../../dev/testLogins';
import { waitUntil } from '../support/server/waitUntil';
import { clickButton, clickTab, expectVisible, fillField, typeReadings } from './support/pageActions';
import { setUpBrowser } from './support/setUpBrowser';
import { setUpPreview } from './support/setUpPreview';

const browser = setUpBrowser();
const preview = setUpPreview();

async function openSitesAs({ email }) {
  const page = await browser.openPage(preview.url);
  await clickTab(page, 'Settings');
  await clickButton(page, /^Sign in,/);
  await fillField(page, 'Work email', email);
  await clickButton(page, 'Email me a code');
  const { signInCode } = await waitUntil(async () =>
    (await listEmails(preview.apiUrl)).find(({ to }) => to === email),
  );
  await fillField(page, 'Sign-in code', signInCode);
  await clickButton(page, 'Sign in');
  await clickTab(page, 'Work');
  await page.getByRole('radio', { name: 'Sites' }).click();
  return page;
}

it('grades typed values and keeps the set in History after a reload', async () => {
  const page = await browser.openPage(preview.url);
  await clickButton(page, 'Start readings');
  await typeReadings(page, [108, 300, 62, 93, 76, 50, 85]);
  await clickButton(page, 'Grade');
  await expectVisible(page.getByRole('heading', { name: /^Charge reads.* low$/ }));

  await page.reload();
  await clickTab(page, 'History');

  await expectVisible(page.getByRole('button', { name: /Superheat 26\.7.*Subcooling 2\.8/ }));
});

it('grades the undercharged system that simulated probes measure', async () => {
  const page = await browser.openPage(preview.url);
  await clickButton(page, 'Dev panel');
  await page.getByText('undercharge', { exact: true }).click();
  await clickButton(page, 'Dev panel');
  await clickButton(page, 'Start readings');
  await clickButton(page, 'Probes');
  await clickButton(page, 'Use all 9 suggestions');
  await clickButton(page, 'Done');
  // The simulated subcooling falls gradually to 1.8 °F.
  await expectVisible(page.getByText(/^Subcooling[0-3]\.\d°F/));

  await clickButton(page, 'Grade');

  await expectVisible(page.getByRole('heading', { name: /^Charge reads.* low$/ }));
});

it("syncs a new site to a colleague's phone", async () => {
  const page = await openSitesAs(TEST_LOGINS.activeSeat);
  await clickButton(page, 'Add site');
  await fillField(page, 'Site name', 'Anchor Bakery');
  await fillField(page, 'Address', '12 Dock Road');
  await clickButton(page, 'Save site');
  await expectVisible(page.getByRole('button', { name: /^Anchor Bakery/ }));
  await expectVisible(page.getByRole('button', { name: 'Synced', exact: true }));

  const colleaguePage = await openSitesAs(TEST_LOGINS.secondTechnician);

  await expectVisible(colleaguePage.getByRole('button', { name: /^Anchor Bakery/ }));
});
