import { createFakeTesto } from '../../../dev/probes/fakeTesto';
import { loadProbeManager, startProbeManager } from '../../../tests/support/startProbeManager';
import { LINK_RELEASE_DELAY_MS } from './linkLeases';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const testo = createFakeTesto('549i', () => 815);
const otherTesto = createFakeTesto('549i', () => 815, { serial: '49292207' });

async function startWithKnownProbe() {
  const context = await startProbeManager(testo);
  await context.manager.setLastSlot(context.getChannelId(), { coilIndex: 1, slot: 'suction_pressure' });
  return context;
}

async function relaunchWithKnownProbe() {
  const { stored } = await startWithKnownProbe();
  return loadProbeManager([testo, otherTesto], stored.knownProbes);
}

it('does not start Bluetooth at launch', async () => {
  const { transport } = await relaunchWithKnownProbe();

  expect(transport.activity.hasStarted).toBe(false);
});

it('does not start Bluetooth for readings while no probe is known', async () => {
  const { manager, transport } = await loadProbeManager([testo]);

  manager.acquireLinks('known');

  expect(transport.activity.hasStarted).toBe(false);
});

it('connects only known probes when readings start', async () => {
  const { manager, transport } = await relaunchWithKnownProbe();

  manager.acquireLinks('known');
  await jest.advanceTimersByTimeAsync(2000);

  expect([testo, otherTesto].filter(transport.isConnected)).toEqual([testo]);
});

it('disconnects an unknown probe when discovery ends', async () => {
  const { transport, releaseLinks } = await startProbeManager(testo);

  releaseLinks();
  await jest.advanceTimersByTimeAsync(1000);

  expect(transport.isConnected(testo)).toBe(false);
});

it('keeps a known probe connected between two leases', async () => {
  const { manager, transport, releaseLinks } = await startWithKnownProbe();

  releaseLinks();
  manager.acquireLinks('known');
  await jest.advanceTimersByTimeAsync(LINK_RELEASE_DELAY_MS);

  expect(transport.isConnected(testo)).toBe(true);
  expect(transport.activity.connectTimesMs).toHaveLength(1);
});

it('leaves no scan, connection or timer once the release delay has passed', async () => {
  const { transport, releaseLinks } = await startWithKnownProbe();

  releaseLinks();
  await jest.advanceTimersByTimeAsync(LINK_RELEASE_DELAY_MS);

  expect(transport.activity.isScanning).toBe(false);
  expect(transport.isConnected(testo)).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('removes a forgotten probe from storage', async () => {
  const { manager, stored, getProbe } = await startWithKnownProbe();

  await manager.forgetProbe(getProbe().id);

  expect(stored.knownProbes).toEqual([]);
});

describe('the name of a probe', () => {
  it('ends with the last digits of its serial before it is assigned', async () => {
    const { getProbe } = await startProbeManager(testo);

    expect(getProbe().name).toBe('549i 1139');
  });

  it('follows its slot', async () => {
    const { manager, getProbe, getChannelId } = await startWithKnownProbe();

    await manager.setLastSlot(getChannelId(), { coilIndex: 1, slot: 'liquid_pressure' });

    expect(getProbe().name).toBe('red 549i');
  });

  it('stays as the technician edited it', async () => {
    const { manager, getProbe, getChannelId } = await startWithKnownProbe();
    await manager.renameProbe(getProbe().id, ' Van 2 ');

    await manager.setLastSlot(getChannelId(), { coilIndex: 1, slot: 'liquid_pressure' });

    expect(getProbe().name).toBe('Van 2');
  });

  it('returns to the suggestion when it is emptied', async () => {
    const { manager, getProbe } = await startWithKnownProbe();
    await manager.renameProbe(getProbe().id, 'Van 2');

    await manager.renameProbe(getProbe().id, '');

    expect(getProbe().name).toBe('blue 549i');
  });

  it('gets the serial when another probe has the suggested name', async () => {
    const { manager, getProbe } = await startWithKnownProbe();

    expect(manager.resolveName({ ...getProbe(), id: 'Testo:549i:49292207' })).toBe('blue 549i 2207');
  });
});
