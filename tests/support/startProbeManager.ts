import { createFakeBluetoothTransport } from '../../dev/probes/fakeBluetoothTransport';
import type { FakeProbe } from '../../dev/probes/fakeProbe';
import type { KnownProbe } from '../../src/services/probes/knownProbes';
import { createProbeManager } from '../../src/services/probes/probeManager';
import { getChannelSample, listProbeChannels } from '../../src/services/probes/probeStore';

export async function loadProbeManager(fakeProbes: FakeProbe[], knownProbes: KnownProbe[] = []) {
  const transport = createFakeBluetoothTransport(fakeProbes);
  const stored = { knownProbes };
  const manager = createProbeManager({
    transport,
    storage: {
      read: async () => stored.knownProbes,
      write: async (probes) => void (stored.knownProbes = probes),
    },
    formatName: (role, productName) => `${role} ${productName}`,
  });
  await manager.load();

  const getProbe = () => Object.values(manager.state.getState().probes)[0];
  const getChannelId = (channelIndex = 0) => listProbeChannels(getProbe())[channelIndex].channelId;
  const getSample = (channelIndex = 0) =>
    getChannelSample(manager.state.getState(), getChannelId(channelIndex));
  return { transport, manager, stored, getProbe, getChannelId, getSample };
}

/** Needs Jest's fake timers. Resolves once a working `fakeProbe` has delivered its first values. */
export async function startProbeManager(fakeProbe: FakeProbe) {
  const context = await loadProbeManager([fakeProbe]);
  const releaseLinks = context.manager.acquireLinks('nearby');
  await jest.advanceTimersByTimeAsync(1200);
  return { ...context, releaseLinks };
}
