import { getSharePath, SHARE_FORM_PATH } from '../../common/sharing/links';
import { formatShareCode } from '../../src/services/i18n/formatSharing';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { startServerProcess } from '../support/server/startServerProcess';
import { setSuctionPressure, startSharingPhone } from '../support/shareActions';
import { clickButton, expectVisible, fillField } from './support/pageActions';
import { setUpBrowser } from './support/setUpBrowser';

/** A second process, which has only the database in common with the publisher's instance. */
let viewerInstance;
let phone;

// Hooks run in the order of their declaration, and this one must precede the drop of the database.
afterAll(() => viewerInstance?.stop());
const publisherInstance = setUpTestServer();
const browser = setUpBrowser();

beforeAll(async () => {
  viewerInstance = await startServerProcess(publisherInstance.environment);
});

beforeEach(async () => {
  phone = await startSharingPhone(publisherInstance);
});

function openShare() {
  return browser.openPage(viewerInstance.url + getSharePath(phone.share.token));
}

function expectSuctionPressure(page, expectedText) {
  return expectVisible(page.getByRole('group', { name: 'Suction pressure' }).getByText(expectedText));
}

it('opens from the code form with a code in lower case', async () => {
  const page = await browser.openPage(viewerInstance.url + SHARE_FORM_PATH);

  await fillField(page, 'Share code', formatShareCode(phone.share.code).toLowerCase());
  await clickButton(page, 'Watch');

  await expectSuctionPressure(page, '116 psig');
});

it('shows a value change', async () => {
  const page = await openShare();
  await expectSuctionPressure(page, '116 psig');

  setSuctionPressure(phone, 1000);

  await expectSuctionPressure(page, '145 psig');
});

it('keeps the units that the viewer chose when a value changes', async () => {
  const page = await openShare();
  await page.getByRole('link', { name: '°C, bar' }).click();
  await expectSuctionPressure(page, '8 bar');

  setSuctionPressure(phone, 1000);

  await expectSuctionPressure(page, '10 bar');
});

it("turns stale when the technician's phone goes offline", async () => {
  const page = await openShare();

  phone.setConnected(false);

  await expectVisible(page.getByText('Not live'));
  await expectVisible(page.getByText(/Updated \d+ s ago/));
});

it("turns stale when the viewer's requests hang", async () => {
  const page = await openShare();

  await page.route('**/readings*', () => {});

  await expectVisible(page.getByText('Not live'));
  await expectVisible(page.getByText('This device cannot reach the server.'));
});

it("is live again when the viewer's network returns", async () => {
  const page = await openShare();
  await page.context().setOffline(true);
  await expectVisible(page.getByText('Not live'));

  await page.context().setOffline(false);

  await expectVisible(page.getByText('Live', { exact: true }));
});

it('shows the end of the share and removes its values', async () => {
  const page = await openShare();
  await expectSuctionPressure(page, '116 psig');

  phone.services.sharePublisher.stopSharing();

  await expectVisible(page.getByRole('heading', { name: 'This share has ended' }));
  expect(await page.getByText('116 psig').count()).toBe(0);
});
