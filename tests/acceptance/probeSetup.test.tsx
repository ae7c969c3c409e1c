import { screen } from '@testing-library/react-native';
import { createFakeTesto } from '../../dev/probes/fakeTesto';
import { LINK_RELEASE_DELAY_MS } from '../../src/services/probes/linkLeases';
import {
  advanceTime,
  getTile,
  openProbesScreen,
  startReadingsNear,
  startReadingsWith,
} from '../support/probeActions';
import { enterNumber, pressButton, selectOption, typeText } from '../support/userActions';

jest.useFakeTimers();

const pressureProbe = createFakeTesto('549i', () => 815);
const clamp = createFakeTesto('115i', () => 11);

it('does not start Bluetooth for a technician who only types', async () => {
  const { bluetooth } = await startReadingsNear([pressureProbe]);

  await enterNumber('Suction pressure', 800);

  expect(bluetooth.activity.hasStarted).toBe(false);
});

it('releases the link after the technician leaves Live Readings', async () => {
  const { bluetooth } = await startReadingsWith([pressureProbe]);

  await pressButton('Back');
  await advanceTime(LINK_RELEASE_DELAY_MS);

  expect(bluetooth.isConnected(pressureProbe)).toBe(false);
});

it('goes from settling to settled', async () => {
  await startReadingsWith([pressureProbe, clamp]);
  expect(screen.getByText('Settling')).toBeOnTheScreen();

  await advanceTime(125_000);

  expect(screen.getByText('Settled for 2 min')).toBeOnTheScreen();
});

describe('the Probes screen', () => {
  beforeEach(async () => {
    await startReadingsNear([pressureProbe]);
    await openProbesScreen();
  });

  it('lists a nearby probe with its suggestions, link state, signal and battery', () => {
    for (const text of [
      'Blue 549i',
      'Suggested: Suction pressure',
      'Live',
      'Strong signal',
      'Battery 86 %',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('assigns another slot than the suggested one', async () => {
    await pressButton(/^Pressure, 815/);
    await selectOption('Liquid pressure');
    await pressButton('Done');

    expect(getTile('Liquid pressure')).toHaveTextContent(/815kPa.*Red 549i/);
  });

  it('renames a probe', async () => {
    await pressButton('Edit Blue 549i');
    await typeText('Name', 'Van 2 low side');
    await pressButton('Save');
    await pressButton('Use the suggestion');
    await pressButton('Done');

    expect(getTile('Suction pressure')).toHaveTextContent(/Van 2 low side/);
  });
});

describe('a forgotten probe', () => {
  let bluetooth;

  beforeEach(async () => {
    ({ bluetooth } = await startReadingsWith([pressureProbe]));
    await openProbesScreen();

    await pressButton('Edit Blue 549i');
    await pressButton('Forget this probe');
    await screen.findByRole('heading', { name: 'Probes' });
    await pressButton('Back');
    await advanceTime(1500);
  });

  it('leaves its last value held', () => {
    expect(getTile('Suction pressure')).toHaveTextContent(/815kPa.*Held/);
  });

  it('is disconnected', () => {
    expect(bluetooth.isConnected(pressureProbe)).toBe(false);
  });
});

describe('the keypad', () => {
  beforeEach(() => startReadingsWith([pressureProbe, clamp]));

  it('offers only the probes that can measure its slot', async () => {
    await pressButton(/^Liquid line/);

    expect(screen.getByRole('button', { name: 'Blue 115i · 11.0' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Blue 549i · 815' })).toBeNull();
  });

  it('returns a typed slot to its probe', async () => {
    await enterNumber('Suction pressure', 800);

    await pressButton(/^Suction pressure/);
    await pressButton('Blue 549i · 815');

    expect(getTile('Suction pressure')).toHaveTextContent(/815kPa.*Blue 549i/);
  });

  it('holds a value with its time', async () => {
    await pressButton(/^Suction line/);
    await pressButton('Hold value');

    expect(getTile('Suction line')).toHaveTextContent(/11\.0°C.*Held \d+:\d\d/);
  });
});

describe.each([
  ['off', 'Bluetooth is off'],
  ['denied', 'Bluetooth is not allowed'],
])('with Bluetooth %s', (status, bannerTitle) => {
  beforeEach(async () => {
    const { bluetooth } = await startReadingsNear([pressureProbe]);
    bluetooth.state.setState({ status });
    await openProbesScreen();
    await screen.findByText(bannerTitle);
  });

  it('offers manual entry', async () => {
    await pressButton('Type values');

    expect(getTile('Suction pressure')).toHaveTextContent(/Tap to add/);
  });

  it('finds the probes once the setting is changed', async () => {
    await pressButton('Open Settings');
    await advanceTime(1500);

    expect(screen.getByText('Blue 549i')).toBeOnTheScreen();
  });
});
