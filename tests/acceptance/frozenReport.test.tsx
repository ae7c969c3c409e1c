import { act, screen } from '@testing-library/react-native';
import { fetchPage, openSignedInComposer, sendAsLink, sharePdf } from '../support/reportActions';
import { setUpApi } from '../support/setUpApi';
import { enterNumber, pressButton } from '../support/userActions';

const ORIGINAL_PRESSURE = '390.0\u00a0psig';
const EDITED_PRESSURE = '350.0\u00a0psig';

const api = setUpApi();

/** Ends on the edited set's screen, with the edit on the server. */
async function sendLinkAndEditReading() {
  const app = await openSignedInComposer(api);
  const link = await sendAsLink(app);
  const sentPage = await fetchPage(link);

  await pressButton('Back');
  await enterNumber('Liquid pressure', 350);
  await screen.findByText(EDITED_PRESSURE);
  await act(app.syncNow);
  return { app, link, sentPage };
}

async function openSentReport() {
  await pressButton('Back');
  await pressButton('Reports');
  await pressButton(/Link active/);
}

it('shows the original values at the link after the source reading is edited', async () => {
  const { link, sentPage } = await sendLinkAndEditReading();

  const page = await fetchPage(link);

  expect(page).toContain(ORIGINAL_PRESSURE);
  expect(page).toBe(sentPage);
});

it('shows the original values in the app after the source reading is edited', async () => {
  await sendLinkAndEditReading();

  await openSentReport();

  expect(await screen.findByText(ORIGINAL_PRESSURE)).toBeOnTheScreen();
});

it('prints the original values in the PDF copy after the source reading is edited', async () => {
  const { app } = await sendLinkAndEditReading();

  await openSentReport();

  expect(await sharePdf(app)).toContain(ORIGINAL_PRESSURE);
});

it('makes a new report with the edited values when it is sent again', async () => {
  const { app, link, sentPage } = await sendLinkAndEditReading();
  await openSentReport();

  await pressButton('Send again');
  const newLink = await sendAsLink(app);

  expect(await fetchPage(newLink)).toContain(EDITED_PRESSURE);
  expect(await fetchPage(link)).toBe(sentPage);
});
