import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildReadingSet } from '../support/buildReadingSet';
import { renderAppWithHistory } from '../support/renderApp';
import { enterNumber, openTab, pressButton, typeText } from '../support/userActions';

function buildSetFromDaysAgo(dayCount, overrides) {
  return buildReadingSet({ createdAt: dayjs().subtract(dayCount, 'day').toISOString(), ...overrides });
}

async function openHistory(
  readingSets = [buildSetFromDaysAgo(0, { label: 'Bakery' }), buildSetFromDaysAgo(10, { label: 'Library' })],
) {
  const app = await renderAppWithHistory(readingSets);
  await openTab('History');
  return app;
}

it('prompts for the first readings when History is empty', async () => {
  await openHistory([]);

  await pressButton('Take readings');

  expect(screen.getByRole('button', { name: 'Start readings' })).toBeOnTheScreen();
});

it('groups the sets of one day under one heading', async () => {
  await openHistory([buildSetFromDaysAgo(1), buildSetFromDaysAgo(1)]);

  expect(await screen.findAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
});

it('searches by label', async () => {
  await openHistory();
  await screen.findByText('Bakery');

  await typeText('Search labels and notes', 'libr');

  await waitFor(() => expect(screen.queryByText('Bakery')).not.toBeOnTheScreen());
  expect(screen.getByText('Library')).toBeOnTheScreen();
});

it('filters by date range', async () => {
  await openHistory();
  await screen.findByText('Library');

  await pressButton('Any date');
  await pressButton('7 days');

  await waitFor(() => expect(screen.queryByText('Library')).not.toBeOnTheScreen());
  expect(screen.getByText('Bakery')).toBeOnTheScreen();
});

it('shares the list as a CSV file', async () => {
  const { adapters } = await openHistory();

  await pressButton('Export as CSV');

  await waitFor(() =>
    expect(adapters.shareSheet.shareCsv).toHaveBeenCalledWith(
      expect.stringMatching(/\.csv$/),
      expect.stringContaining('Bakery'),
    ),
  );
});

it('shows the earlier value beside an edited one', async () => {
  await openHistory([buildReadingSet({ label: 'Bakery', values: { liquid_line: 40 } })]);
  await pressButton('Bakery');

  await enterNumber('Liquid line', 113);

  expect(await screen.findByText(/^Was 104.0 °F/)).toBeOnTheScreen();
});

it('shows saved notes in the detail', async () => {
  await openHistory();
  await pressButton('Bakery');
  await pressButton('Edit notes and label');

  await typeText('Notes', 'Oil at the suction core');
  await pressButton('Save notes');

  expect(await screen.findByText('Oil at the suction core')).toBeOnTheScreen();
});

it('keeps unsaved notes when the user declines to discard them', async () => {
  const { adapters } = await openHistory();
  adapters.dialogs.confirm.mockResolvedValue(false);
  await pressButton('Bakery');
  await pressButton('Edit notes and label');
  await typeText('Notes', 'Oil at the suction core');

  await pressButton('Back');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Oil at the suction core');
});

it('removes a deleted set from the list', async () => {
  await openHistory([buildReadingSet({ label: 'Bakery' })]);
  await pressButton('Bakery');

  await pressButton('Delete reading set');

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

it('shows the change from the earlier set to the later one', async () => {
  await openHistory([
    buildSetFromDaysAgo(0, { label: 'After repair', values: { suction_line: 15 } }),
    buildSetFromDaysAgo(1, { label: 'On arrival', values: { suction_line: 25 } }),
  ]);
  await pressButton('After repair');

  await pressButton('Compare with another set');
  await pressButton('On arrival');

  // The suction line and superheat both fell by 10 K.
  expect(await screen.findAllByText('−18.0')).toHaveLength(2);
});
