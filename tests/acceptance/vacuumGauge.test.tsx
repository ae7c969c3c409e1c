import { screen } from '@testing-library/react-native';
import { createFakeElitech } from '../../dev/probes/fakeElitech';
import { acceptSuggestions, advanceTime, startReadingsNear } from '../support/probeActions';
import { renderApp } from '../support/renderApp';
import { enterNumber, openTab, pressButton, selectOption } from '../support/userActions';

jest.useFakeTimers();

const MINUTE_MS = 60_000;

/** Moves the clock without running a timer, as a locked phone does. */
function skipMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}

async function openGaugeAt(microns) {
  const app = await renderApp();
  await pressButton('Vacuum gauge');
  await enterNumber('Type a reading', microns);
  return app;
}

it('compares the reading with an edited target', async () => {
  await openGaugeAt(400);
  await screen.findByText('Target of 500 microns reached');

  await enterNumber('Target', 300);

  expect(screen.getByText('Pump down to 300 microns')).toBeOnTheScreen();
});

it('saves a passed test of typed values to History', async () => {
  await openGaugeAt(400);
  await pressButton('Start decay test');
  skipMinutes(10);
  await enterNumber('Type a reading', 620);

  await pressButton('Save to History');
  await screen.findByText(/Saved \d/);
  await openTab('History');

  expect(await screen.findByRole('button', { name: 'Vacuum decay test' })).toHaveTextContent(
    /Vacuum held400 to 620 microns in 10 min/,
  );
});

it('judges the test by the edited limit and duration', async () => {
  await openGaugeAt(400);
  await enterNumber('Decay limit', 1500);
  await pressButton(/^Test duration/);
  await selectOption('5 min');
  await pressButton('Start decay test');

  skipMinutes(5);
  await enterNumber('Type a reading', 1200);

  expect(screen.getByText('Vacuum held')).toBeOnTheScreen();
});

it('keeps timing the test while the app is not running', async () => {
  const { restartApp } = await openGaugeAt(400);
  await pressButton('Start decay test');

  skipMinutes(6.5);
  await restartApp();

  expect(await screen.findByText(/^Decay test · 3:\d\d left/)).toBeOnTheScreen();
});

it("ends the test by itself on a Bluetooth gauge's steady rise", async () => {
  const startMs = Date.now();
  const gauge = createFakeElitech(() => 300 + (1000 * (Date.now() - startMs)) / MINUTE_MS);
  await startReadingsNear([gauge], 'Vacuum gauge');
  await pressButton(/^Test duration/);
  await selectOption('5 min');
  await pressButton(/^Type a reading/);
  await pressButton('Find probes');
  await advanceTime(3000);
  await acceptSuggestions();

  await pressButton('Start decay test');
  skipMinutes(2.5);
  await advanceTime(5000);
  skipMinutes(2.5);
  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Likely leak' })).toBeOnTheScreen();
});
