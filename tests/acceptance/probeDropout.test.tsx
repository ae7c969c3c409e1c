import { screen } from '@testing-library/react-native';
import { createFakeTesto } from '../../dev/probes/fakeTesto';
import { advanceTime, getTile, startReadingsWith } from '../support/probeActions';
import { enterNumber } from '../support/userActions';

jest.useFakeTimers();

async function startAndPowerOffProbe() {
  const readPressureKPa = jest.fn(() => 815);
  const probe = createFakeTesto('549i', readPressureKPa);
  const { bluetooth } = await startReadingsWith([probe]);
  bluetooth.setProbePower(probe, false);
  await advanceTime(6000);

  async function powerOnProbe(pressureKPa) {
    readPressureKPa.mockReturnValue(pressureKPa);
    bluetooth.setProbePower(probe, true);
    await advanceTime(2000);
  }
  return { powerOnProbe };
}

it('shows "retrying" within 6 s of a probe being switched off', async () => {
  await startAndPowerOffProbe();

  expect(getTile('Suction pressure')).toHaveTextContent(/Stale · retrying/);
});

it('recovers when the probe is switched back on', async () => {
  const { powerOnProbe } = await startAndPowerOffProbe();

  await powerOnProbe(830);

  expect(getTile('Suction pressure')).toHaveTextContent(/830kPa.*Blue 549i/);
});

it('keeps the last value, flagged as lost, after 2 minutes', async () => {
  await startAndPowerOffProbe();

  await advanceTime(114_000);

  expect(getTile('Suction pressure')).toHaveTextContent(/815kPa.*Stale · lost/);
});

it('calculates no saturation temperature from the stale value', async () => {
  await startAndPowerOffProbe();

  expect(screen.getByText('Needs suction pressure')).toBeOnTheScreen();
});

it('keeps a value that was typed during the dropout when the probe reconnects', async () => {
  const { powerOnProbe } = await startAndPowerOffProbe();
  await enterNumber('Suction pressure', 800);

  await powerOnProbe(830);

  expect(getTile('Suction pressure')).toHaveTextContent(/800kPa.*Manual/);
});
