import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestAdapters } from '../support/createTestAdapters';
import { createFailingDatabaseFiles } from '../support/failingDatabaseFiles';
import { renderApp } from '../support/renderApp';
import {
  enterNumber,
  enterReadings,
  openTab,
  pressButton,
  selectOption,
  typeNumber,
} from '../support/userActions';

async function startReadings(adapters) {
  const app = await renderApp(adapters);
  await pressButton('Start readings');
  return app;
}

it('reaches Result with seven values in 26 taps from launch', async () => {
  const keypadTaps = '118>340>52>95>76>50>92'.split('').map((key) => (key === '>' ? 'Next' : key));
  const taps = ['Start readings', 'Suction pressure', ...keypadTaps, 'Done', 'Grade'];
  await renderApp();

  for (const name of taps) {
    await pressButton(name);
  }

  expect(await screen.findByRole('heading', { name: 'Result' })).toBeOnTheScreen();
  expect(taps).toHaveLength(26);
});

it('shows superheat before Grade is pressed', async () => {
  await startReadings();

  await enterReadings({ 'Suction pressure': 108, 'Suction line': 62 });

  expect(screen.getByText('26.7')).toBeOnTheScreen();
  expect(screen.getByText('Evaporating 35.3 °F')).toBeOnTheScreen();
});

it('refuses a value outside the limits and names the range in the current units', async () => {
  await startReadings();

  await enterNumber('Suction line', 195);

  expect(screen.getByText('Out of range. Allowed: −76 to 194 °F.')).toBeOnTheScreen();
});

it.each([-76, 194])('accepts the displayed limit %d', async (limitF) => {
  await startReadings();

  await enterNumber('Suction line', limitF);

  expect(screen.getByRole('button', { name: 'Suction line' })).toHaveTextContent(/Manual/);
});

it('replaces relative humidity with a typed wet bulb', async () => {
  await startReadings();
  await enterNumber('Return humidity', 50);

  await pressButton('Return humidity');
  await selectOption('Wet bulb');
  await typeNumber(63);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Return wet bulb' })).toHaveTextContent(/63°F/);
  expect(screen.queryByText('Return humidity')).not.toBeOnTheScreen();
});

it('keeps the typed value when the back button closes the keypad', async () => {
  const { adapters } = await startReadings();
  await pressButton('Liquid pressure');
  await typeNumber(340);

  await act(async () => adapters.backButton.press());

  expect(screen.getByRole('button', { name: 'Liquid pressure' })).toHaveTextContent(/340psig/);
});

it('saves one set for a double tap on Grade', async () => {
  await startReadings();
  await enterNumber('Liquid pressure', 340);

  const gradeButton = screen.getByRole('button', { name: 'Grade' });
  fireEvent.press(gradeButton);
  fireEvent.press(gradeButton);
  await screen.findByRole('heading', { name: 'Result' });
  await openTab('History');

  expect(await screen.findAllByRole('button', { name: 'Comfort cooling' })).toHaveLength(1);
});

it('reports a failed save and keeps the values', async () => {
  const adapters = createTestAdapters();
  const { failure, databaseFiles } = createFailingDatabaseFiles(adapters.databaseFiles);
  await startReadings({ ...adapters, databaseFiles });
  await enterNumber('Liquid pressure', 340);

  failure.isActive = true;
  await pressButton('Grade');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Liquid pressure' })).toHaveTextContent(/340psig/);
});
