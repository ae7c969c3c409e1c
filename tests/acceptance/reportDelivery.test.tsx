import { act, screen } from '@testing-library/react-native';
import { buildSite } from '../support/buildCompanyRecords';
import { buildReadingSet } from '../support/buildReadingSet';
import { renderSignedInApp } from '../support/renderSignedInApp';
import {
  fetchPage,
  openSignedInComposer,
  previewAsEmail,
  sendAsLink,
  sharePdf,
  toggleCheckbox,
} from '../support/reportActions';
import { setUpApi } from '../support/setUpApi';
import { openTab, pressButton, selectOption, typeText } from '../support/userActions';
import { openWorkView } from '../support/workActions';

const api = setUpApi();

async function renderAppWithSites(siteNames) {
  const app = await renderSignedInApp(api);
  await act(async () => {
    for (const name of siteNames) {
      const site = await app.account.records.create('site', buildSite({ name }));
      await app.account.records.create('reading_set', buildReadingSet({ siteId: site.id }));
    }
  });
  return app;
}

it('keeps the draft of a link that failed offline across a restart', async () => {
  const app = await openSignedInComposer(api);
  await typeText('Message to the customer', 'All is well.');
  await act(async () => app.setConnected(false));

  await pressButton('Preview');
  await pressButton('Share link');
  await screen.findByText(/A link needs coverage/);
  await app.restartApp();

  await openTab('History');
  await pressButton('Reports');
  await pressButton(/Draft/);
  expect(await screen.findByDisplayValue('All is well.')).toBeOnTheScreen();
});

it('queues an email offline and sends it when coverage returns', async () => {
  const app = await openSignedInComposer(api);
  await act(async () => app.setConnected(false));
  await previewAsEmail(' Pat@Home.example ');
  await pressButton('Send email');
  await screen.findByText('Waiting to send');

  await act(async () => app.setConnected(true));

  expect(await screen.findByText('Email sent')).toBeOnTheScreen();
  expect((await api.takeEmail('pat@home.example')).text).toContain(`${api.url}/r/`);
});

it('turns a queued email back into a draft', async () => {
  const app = await openSignedInComposer(api);
  await act(async () => app.setConnected(false));
  await previewAsEmail('wrong@home.example');
  await pressButton('Send email');

  await pressButton('Stop and edit');
  await screen.findByDisplayValue('wrong@home.example');

  await act(async () => app.setConnected(true));
  await act(app.syncNow);
  expect(await app.listRecords('report')).toEqual([]);
});

it('refuses a line break in the recipient', async () => {
  await openSignedInComposer(api);

  await previewAsEmail('pat@home.example\nBcc: lee@home.example');

  expect(await screen.findByText(/Enter one address/)).toBeOnTheScreen();
});

it('closes a revoked link', async () => {
  const link = await sendAsLink(await openSignedInComposer(api));

  await pressButton('Revoke link');

  await screen.findByText('Link revoked');
  expect(await fetchPage(link)).toContain('This report is not available');
});

it("keeps markup in a site's name and in the message as text on the page", async () => {
  const app = await renderAppWithSites(['<script>Site']);
  await openWorkView('Sites');
  await pressButton(/<script>Site/);
  await pressButton('New report');
  await toggleCheckbox(/<script>Site/);
  await typeText('Message to the customer', '<script>Message');

  const page = await fetchPage(await sendAsLink(app));

  expect(page).toMatch(/&lt;script&gt;Site.*&lt;script&gt;Message/s);
  expect(page).not.toContain('<script');
});

it('refuses readings of two sites in one report', async () => {
  await renderAppWithSites(['Bakery', 'Library']);
  await openTab('History');
  await pressButton('Reports');
  await pressButton('New report');

  await toggleCheckbox(/Bakery/);
  await toggleCheckbox(/Library/);

  expect(await screen.findByText(/from different sites/)).toBeOnTheScreen();
});

it("puts the company's name on a PDF with an active seat", async () => {
  const app = await openSignedInComposer(api);

  await selectOption('PDF');
  await pressButton('Preview');

  expect(await sharePdf(app)).toContain('Test Heating');
});

it('offers only an unbranded PDF without an active seat', async () => {
  const app = await openSignedInComposer(api, { member: { seatActive: false } });

  await pressButton('Preview');

  expect(await sharePdf(app)).not.toContain('Test Heating');
});
