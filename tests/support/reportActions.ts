import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildReadingSet } from './buildReadingSet';
import { renderSignedInApp } from './renderSignedInApp';
import { openTab, pressButton, selectOption, typeText } from './userActions';

/** Signs in, saves one reading set and opens the composer from its screen in History. */
export async function openSignedInComposer(api, options?) {
  const app = await renderSignedInApp(api, options);
  await act(() => app.account.records.create('reading_set', buildReadingSet({ label: 'Alder Court' })));
  await openTab('History');
  await pressButton(/Alder Court/);
  await pressButton('Customer report');
  return app;
}

export async function toggleCheckbox(name) {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}

/** Goes from the composer to the sent report, and returns the link that the share sheet received. */
export async function sendAsLink({ adapters: { shareSheet } }) {
  shareSheet.shareLink.mockClear();
  await pressButton('Preview');
  await pressButton('Share link');
  await waitFor(() => expect(shareSheet.shareLink).toHaveBeenCalled());
  return shareSheet.shareLink.mock.lastCall[0];
}

export async function previewAsEmail(recipient) {
  await selectOption('Email');
  await typeText('Customer’s email', recipient);
  await pressButton('Preview');
}

/** Presses Share PDF and returns the HTML that is printed. */
export async function sharePdf({ adapters: { pdfExporter } }) {
  await pressButton('Share PDF');
  await waitFor(() => expect(pdfExporter.sharePdf).toHaveBeenCalled());
  return pdfExporter.sharePdf.mock.lastCall[1];
}

export async function fetchPage(link) {
  return (await fetch(link)).text();
}
