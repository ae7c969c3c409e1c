import { screen } from '@testing-library/react-native';
import { createFakeTesto } from '../../dev/probes/fakeTesto';
import { startReadingsWith } from '../support/probeActions';
import { enterNumber, openTab, pressButton } from '../support/userActions';

jest.useFakeTimers();

async function saveAndOpenInHistory(fakeProbes) {
  await startReadingsWith(fakeProbes);
  await pressButton('Grade');
  await screen.findByRole('heading', { name: 'Result' });
  await openTab('History');
  await pressButton(/^Comfort cooling/);
}

const findReadingRow = (name) => screen.findByRole('button', { name });

it('shows an edited value as manual and the others as validated', async () => {
  await saveAndOpenInHistory([createFakeTesto('549i', () => 2689), createFakeTesto('115i', () => 38)]);

  await enterNumber('Liquid line', 39);

  expect(await findReadingRow(/^Liquid line, 39\.0 °C, Manual/)).toBeOnTheScreen();
  expect(await findReadingRow(/^Liquid pressure, 2689 kPa, Red 549i · validated/)).toBeOnTheScreen();
});

it('saves a value from unlisted firmware as not validated', async () => {
  await saveAndOpenInHistory([createFakeTesto('549i', () => 2689, { firmware: '002.000.0000' })]);

  expect(await findReadingRow(/^Liquid pressure, 2689 kPa, Red 549i · not validated/)).toBeOnTheScreen();
});
