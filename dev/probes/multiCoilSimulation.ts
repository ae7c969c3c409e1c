import { MAX_COIL_COUNT } from '../../common/records/readingSet';
import type { DeviceServices } from '../../src/services/deviceServices';
import { listProbeChannels } from '../../src/services/probes/probeStore';
import { createFakeFieldpieceManifold } from './fakeBroadcastProbes';
import type { FakeProbe } from './fakeProbe';
import { createFakeSystem } from './fakeSystem';

/** The largest load: one four-channel manifold for each of 12 coils. */
export function createFakeManifolds(): FakeProbe[] {
  const { sensors } = createFakeSystem();
  return Array.from({ length: MAX_COIL_COUNT }, (_, index) =>
    createFakeFieldpieceManifold(sensors, String(22_050_001 + index)),
  );
}

/** Gives each discovered manifold its own coil in the current draft, and assigns its channels. */
export function assignManifoldsToCoils({
  measurementStore,
  probeFeed,
  probeManager,
}: Pick<DeviceServices, 'measurementStore' | 'probeFeed' | 'probeManager'>): void {
  const manifolds = Object.values(probeManager.state.getState().probes);
  measurementStore.updateDraft(({ coils: [firstCoil] }) => ({
    coils:
      firstCoil &&
      manifolds.map((_, index) => ({ ...firstCoil, coilIndex: index + 1, coilName: `Coil ${index + 1}` })),
  }));
  manifolds.forEach((manifold, index) => {
    for (const { channelId, channel } of listProbeChannels(manifold)) {
      if (channel.hardwareSlot) {
        probeFeed.assignChannel({ coilIndex: index + 1, slot: channel.hardwareSlot }, channelId);
      }
    }
  });
}
