import { REPORT_INTERVAL_MS } from '../../dev/probes/fakeBluetoothTransport';
import { createFakeTesto } from '../../dev/probes/fakeTesto';
import { assignManifoldsToCoils, createFakeManifolds } from '../../dev/probes/multiCoilSimulation';
import { listRenderedComponents } from '../support/listRenderedComponents';
import { advanceTime, startReadingsNear, startReadingsWith } from '../support/probeActions';

jest.useFakeTimers();

async function startTwelveCoils(startButtonName) {
  const { bluetooth, services } = await startReadingsNear(createFakeManifolds(), startButtonName);
  services.probeManager.acquireLinks('nearby');
  await advanceTime(REPORT_INTERVAL_MS);
  assignManifoldsToCoils(services);
  await advanceTime(REPORT_INTERVAL_MS);
  return bluetooth;
}

/** Lets only the probe at `probeIndex` send for one interval, which is too short for the others to go stale. */
function listRendersForOnePacket(bluetooth, probeIndex) {
  bluetooth.probes.forEach((probe, index) => bluetooth.setProbePower(probe, index === probeIndex));
  return listRenderedComponents(() => advanceTime(REPORT_INTERVAL_MS));
}

it('re-renders one tile and the readout for one sample', async () => {
  const { bluetooth } = await startReadingsWith([
    createFakeTesto('549i', () => 815),
    createFakeTesto('115i', () => 11),
  ]);

  expect(await listRendersForOnePacket(bluetooth, 0)).toEqual(['LiveReadout', 'SlotTile']);
});

describe('with 12 coils and 48 channels', () => {
  it('re-renders one card of the grid for the samples of one coil', async () => {
    const bluetooth = await startTwelveCoils('Multi-coil');

    expect(await listRendersForOnePacket(bluetooth, 6)).toEqual(['CoilCard']);
  });

  it('re-renders four tiles and the readout for four samples of the open coil', async () => {
    const bluetooth = await startTwelveCoils('Start readings');

    expect(await listRendersForOnePacket(bluetooth, 0)).toEqual([
      'LiveReadout',
      ...Array(4).fill('SlotTile'),
    ]);
  });

  it('re-renders nothing on Live Readings for the samples of another coil', async () => {
    const bluetooth = await startTwelveCoils('Start readings');

    expect(await listRendersForOnePacket(bluetooth, 6)).toEqual([]);
  });
});
