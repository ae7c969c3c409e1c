import type { BluetoothTransport } from '../device/bluetoothTransport';
import type { SlotAddress } from '../measurement/slotAddress';
import type { StoredValue } from '../storage/storedValue';
import { knownProbeSchema, probeNameSchema, type KnownProbe } from './knownProbes';
import { createLinkLeases, type LinkLeases } from './linkLeases';
import { createLinkPool } from './linkPool';
import { suggestProbeName, type ProbeNameFormatter } from './probeNames';
import { createProbeStore, findProbeChannel, putProbe, type Probe, type ProbeStore } from './probeStore';

interface ProbeManagerDependencies {
  transport: BluetoothTransport;
  storage: StoredValue<KnownProbe[]>;
  formatName: ProbeNameFormatter;
}

export interface ProbeManager extends LinkLeases {
  state: ProbeStore;
  /** Reads the known probes. It does not start Bluetooth. */
  load: () => Promise<void>;
  /** The name that `probe` has once its `lastSlots` are stored. */
  resolveName: (probe: Probe) => string;
  /** An empty `name` restores the suggested one. The probe becomes known. */
  renameProbe: (probeId: string, name: string) => Promise<void>;
  /** Stores the slot that the channel fills on the next job; null clears it. The probe becomes known. */
  setLastSlot: (channelId: string, address: SlotAddress | null) => Promise<void>;
  forgetProbe: (probeId: string) => Promise<void>;
}

export function createProbeManager({
  transport,
  storage,
  formatName,
}: ProbeManagerDependencies): ProbeManager {
  const state = createProbeStore();
  const pool = createLinkPool(transport, state);

  function listKnownProbes(): Probe[] {
    return Object.values(state.getState().probes).filter((probe) => probe.isKnown);
  }

  function writeKnownProbes(): Promise<void> {
    // Parsing drops the link state and the firmware, which is read again on every connection.
    return storage.write(listKnownProbes().map((probe) => knownProbeSchema.parse(probe)));
  }

  function resolveName(probe: Probe): string {
    const otherNames = listKnownProbes().flatMap(({ id, name }) => (id === probe.id ? [] : name));
    return probe.isNameEdited ? probe.name : suggestProbeName(probe, otherNames, formatName);
  }

  function saveProbe(probe: Probe): Promise<void> {
    putProbe(state, { ...probe, name: resolveName(probe), isKnown: true });
    pool.reconcileLinks();
    return writeKnownProbes();
  }

  return {
    ...createLinkLeases(transport, state, pool),
    state,
    resolveName,

    async load() {
      for (const knownProbe of (await storage.read()) ?? []) {
        putProbe(state, { ...knownProbe, isKnown: true, linkState: 'idle' });
      }
    },

    async renameProbe(probeId, text) {
      const probe = state.getState().probes[probeId];
      const name = probeNameSchema.parse(text);
      if (probe) {
        await saveProbe({ ...probe, name, isNameEdited: name !== '' });
      }
    },

    async setLastSlot(channelId, address) {
      const match = findProbeChannel(state.getState().probes, channelId);
      if (!match) {
        return;
      }
      const lastSlots = { ...match.probe.lastSlots };
      if (address) {
        lastSlots[match.channel.key] = address.slot;
      } else {
        delete lastSlots[match.channel.key];
      }
      await saveProbe({
        ...match.probe,
        lastSlots,
        lastCoilIndex: address?.coilIndex ?? match.probe.lastCoilIndex,
      });
    },

    forgetProbe(probeId) {
      pool.discardProbe(probeId);
      return writeKnownProbes();
    },
  };
}
