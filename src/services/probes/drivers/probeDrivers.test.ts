import {
  createFakeFieldpieceClamp,
  createFakeFieldpiecePsychrometer,
  createFakeRuuviTag,
} from '../../../../dev/probes/fakeBroadcastProbes';
import { createFakeElitech } from '../../../../dev/probes/fakeElitech';
import {
  createFakeFluke,
  createFakeSensorPush,
  createFakeThermaQ,
  createFakeTransducer,
} from '../../../../dev/probes/fakeGattProbes';
import { createFakeTesto } from '../../../../dev/probes/fakeTesto';
import { startProbeManager } from '../../../../tests/support/startProbeManager';
import { formatHex } from './bytes';
import { ELITECH_FUNCTIONS } from './elitechFrames';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const readNothing = () => null;

describe.each([
  { probe: createFakeTesto('549i', () => 815), valueSI: 815, validated: true },
  { probe: createFakeTesto('115i', () => -12.5), valueSI: -12.5, validated: true },
  { probe: createFakeTesto('405i', () => 13), valueSI: 13, validated: false },
  { probe: createFakeFieldpieceClamp('red', () => -25), valueSI: -25, validated: false },
  { probe: createFakeFieldpiecePsychrometer(() => 25, readNothing), valueSI: 25, validated: false },
  { probe: createFakeElitech(() => 480), valueSI: 480, validated: false },
  { probe: createFakeTransducer(() => 689.48), valueSI: 689.48, validated: false },
  { probe: createFakeThermaQ(() => 9.5, readNothing), valueSI: 9.5, validated: true },
  { probe: createFakeFluke(() => -7.5), valueSI: -7.5, validated: true },
  { probe: createFakeSensorPush(() => 19.7, readNothing), valueSI: 19.7, validated: false },
  { probe: createFakeRuuviTag(() => 24.3, readNothing), valueSI: 24.3, validated: false },
])('$probe.label', ({ probe, valueSI, validated }) => {
  async function receiveSample() {
    const { manager, getProbe, getSample } = await startProbeManager(probe);
    await manager.renameProbe(getProbe().id, 'Mine');
    await jest.advanceTimersByTimeAsync(2000);
    return getSample();
  }

  it('delivers its value in SI units', async () => {
    expect(await receiveSample()).toMatchObject({ valueSI: expect.closeTo(valueSI), isStale: false });
  });

  it(validated ? 'is validated' : 'is not validated', async () => {
    expect(await receiveSample()).toMatchObject({ validated });
  });
});

it('does not validate a listed model with other firmware', async () => {
  const { getSample } = await startProbeManager(
    createFakeTesto('549i', () => 815, { firmware: '002.000.0000' }),
  );

  expect(getSample().validated).toBe(false);
});

it('takes no value from a transducer whose unit is not psi', async () => {
  const barFormat = '0eff8027010000';

  const { getSample } = await startProbeManager(createFakeTransducer(() => 700, barFormat));

  expect(getSample()).toBeUndefined();
});

it('sets the clock of an Elitech gauge that reports nothing without it', async () => {
  const { getSample } = await startProbeManager(
    createFakeElitech(() => 480, ELITECH_FUNCTIONS.writeRegisters),
  );

  await jest.advanceTimersByTimeAsync(4000);

  expect(getSample().valueSI).toBe(480);
});

it('drops a device that advertises like an Elitech gauge but lacks its service', async () => {
  const otherDevice = {
    ...createFakeElitech(readNothing),
    createGattServer: () => ({ characteristics: [] }),
  };

  const { getProbe } = await startProbeManager(otherDevice);

  expect(getProbe()).toBeUndefined();
});

describe('a ThermaQ in manual mode', () => {
  const createThermometer = () => createFakeThermaQ(() => 9.5, readNothing, 0);

  it('keeps its settings while it is only nearby', async () => {
    const thermometer = createThermometer();

    await startProbeManager(thermometer);

    expect(thermometer.settingsWrites).toEqual([]);
  });

  it('is set to a 1 s interval once, also across a reconnect', async () => {
    const thermometer = createThermometer();
    const { manager, transport, getChannelId } = await startProbeManager(thermometer);

    await manager.setLastSlot(getChannelId(), { coilIndex: 1, slot: 'suction_line' });
    await jest.advanceTimersByTimeAsync(2000);
    transport.disconnectProbe(thermometer);
    await jest.advanceTimersByTimeAsync(3000);

    expect(thermometer.settingsWrites.map(formatHex)).toEqual(['00010000000111']);
  });
});
