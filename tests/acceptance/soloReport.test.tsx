import { act, screen } from '@testing-library/react-native';
import { buildReadingSet } from '../support/buildReadingSet';
import { openResult } from '../support/openResult';
import { renderAppWithHistory } from '../support/renderApp';
import { sharePdf, toggleCheckbox } from '../support/reportActions';
import { addTestPhoto } from '../support/testPhotos';
import { openTab, pressButton, toggleSwitch, typeText } from '../support/userActions';

async function openComposerFromResult(readingSet = buildReadingSet()) {
  const app = await openResult(readingSet);
  await pressButton('Customer report');
  return app;
}

/** Each set is a day later than the one before it. */
async function openComposerFromHistory(labels) {
  const app = await renderAppWithHistory(
    labels.map((label, index) =>
      buildReadingSet({ label, createdAt: `2027-01-0${index + 1}T12:00:00.000Z` }),
    ),
  );
  await openTab('History');
  await pressButton('New report');
  return app;
}

it('prints an unbranded PDF with no account and no network', async () => {
  const app = await openComposerFromResult();

  await pressButton('Preview');
  const html = await sharePdf(app);

  expect(html).toContain('Refrigerant level is on target');
  expect(html).not.toMatch(/class="brand"|https?:/);
  expect(app.adapters.fetch).not.toHaveBeenCalled();
});

it('keeps markup in the message as text in the PDF', async () => {
  const app = await openComposerFromResult();
  await typeText('Message to the customer', '<script>Message');

  await pressButton('Preview');

  expect(await sharePdf(app)).toContain('&lt;script&gt;Message');
});

it('embeds only the chosen photo in the PDF', async () => {
  const readingSet = buildReadingSet();
  const app = await openComposerFromResult(readingSet);
  const { account } = app.services.sessionStore.state.getState().session;
  await act(() => Promise.all([1, 2].map(() => addTestPhoto(account, { setId: readingSet.id }))));

  await toggleCheckbox(/^Photo 2/);
  await pressButton('Preview');

  expect((await sharePdf(app)).match(/data:image\/jpeg/g)).toHaveLength(1);
});

it('shows two differently labelled sets as before and after on request', async () => {
  await openComposerFromHistory(['On arrival', 'Repaired']);
  await toggleCheckbox(/On arrival/);
  await toggleCheckbox(/Repaired/);

  await toggleSwitch(/Show as before and after/);
  await pressButton('Preview');

  expect(await screen.findByText(/^Before · Jan 1/)).toBeOnTheScreen();
  expect(screen.getByText(/^After · Jan 2/)).toBeOnTheScreen();
});

it('finds a set that is older than the suggested ones', async () => {
  await openComposerFromHistory(['Attic', 'Barn', 'Cellar', 'Den']);

  await pressButton('Find other readings');
  await toggleCheckbox(/Attic/);
  await pressButton('Done');

  expect(await screen.findByRole('checkbox', { name: /Attic/ })).toBeChecked();
});

it('asks for readings when none are chosen', async () => {
  await openComposerFromHistory(['Attic']);

  await pressButton('Preview');

  expect(await screen.findByText('Choose at least one set of readings.')).toBeOnTheScreen();
});

it('restores the message after the composer is left', async () => {
  await openComposerFromResult();
  await typeText('Message to the customer', 'All is well.');

  await pressButton('Back');
  await pressButton('Customer report');

  expect(await screen.findByDisplayValue('All is well.')).toBeOnTheScreen();
});

it('starts empty after a shared PDF is done', async () => {
  const app = await openComposerFromResult();
  await typeText('Message to the customer', 'All is well.');
  await pressButton('Preview');
  await sharePdf(app);

  await pressButton('Done');
  await pressButton('Customer report');

  expect(await screen.findByLabelText('Message to the customer')).toHaveDisplayValue('');
});

it('says when printing fails', async () => {
  const app = await openComposerFromResult();
  app.adapters.pdfExporter.sharePdf.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Preview');
  await pressButton('Share PDF');

  expect(await screen.findByText(/could not finish this/)).toBeOnTheScreen();
});
