import type { Advertisement, BluetoothTransport } from '../device/bluetoothTransport';
import { detectProbe, type ProbeDetection } from './drivers/probeDrivers';
import { openProbeLink, type ProbeLink } from './probeLink';
import { getDefaultProbeName } from './probeNames';
import { putProbe, removeProbe, updateProbe, type Probe, type ProbeStore } from './probeStore';
import { createSharedScanner } from './sharedScanner';
import { createUpdateRecorder, getSignalStrength } from './updateRecorder';

/** Twelve fully instrumented coils need about 50. Further nearby devices are ignored. */
const MAX_PROBE_COUNT = 200;

/** Which probes have a link. `nearby` includes unknown ones, whose values the slot suggestions compare. */
export type LinkScope = 'none' | 'known' | 'nearby';

export interface LinkPool {
  setScope: (scope: LinkScope) => void;
  setRadioAvailable: (isAvailable: boolean) => void;
  /** Opens and closes links to match the scope. Call it after a probe becomes known. */
  reconcileLinks: () => void;
  /** Closes the probe's link and removes it from the store. */
  discardProbe: (probeId: string) => void;
}

/** Owns the scanner and one link for each probe in scope, and writes what they receive to `store`. */
export function createLinkPool(transport: BluetoothTransport, store: ProbeStore): LinkPool {
  const scanner = createSharedScanner(transport, handleAdvertisement);
  const links = new Map<string, ProbeLink>();
  const incompatibleProbeIds = new Set<string>();
  let scope: LinkScope = 'none';

  function openLink(probeId: string): void {
    if (links.has(probeId)) {
      return;
    }
    const recorder = createUpdateRecorder(store, probeId);
    const link = openProbeLink({
      transport,
      onUpdate: recorder.recordUpdate,
      onStateChange(linkState) {
        updateProbe(store, probeId, { linkState });
        if (linkState !== 'live') {
          recorder.markAllStale();
        }
      },
      onIncompatible() {
        if (!store.getState().probes[probeId]?.isKnown) {
          incompatibleProbeIds.add(probeId);
          discardProbe(probeId);
        }
      },
    });
    links.set(probeId, link);
  }

  function closeLink(probeId: string): void {
    links.get(probeId)?.close();
    links.delete(probeId);
  }

  function discardProbe(probeId: string): void {
    closeLink(probeId);
    removeProbe(store, probeId);
  }

  function addNearbyProbe({ probeId, driver, description }: ProbeDetection): void {
    const { probes } = store.getState();
    if (
      probes[probeId] ||
      incompatibleProbeIds.has(probeId) ||
      Object.keys(probes).length >= MAX_PROBE_COUNT
    ) {
      return;
    }
    const identity = { ...description, id: probeId, brand: driver.brand };
    const name = getDefaultProbeName(identity);
    putProbe(store, {
      ...identity,
      name,
      isNameEdited: false,
      lastSlots: {},
      isKnown: false,
      linkState: 'idle',
    });
  }

  function canLink(probe: Probe, { driver }: ProbeDetection): boolean {
    return probe.isKnown || driver.linkType === 'broadcast' || !driver.writesSettings;
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const detection = detectProbe(advertisement);
    if (!detection) {
      return;
    }
    if (scope === 'nearby') {
      addNearbyProbe(detection);
    }
    const probe = store.getState().probes[detection.probeId];
    if (!probe) {
      return;
    }
    const signalStrength = getSignalStrength(advertisement.rssiDbm);
    updateProbe(store, probe.id, { ...detection.description, signalStrength });
    if (canLink(probe, detection)) {
      openLink(probe.id);
      links.get(probe.id)?.handleDetection(detection);
    }
  }

  function reconcileLinks(): void {
    for (const probe of Object.values(store.getState().probes)) {
      if (!probe.isKnown && scope !== 'nearby') {
        discardProbe(probe.id);
      } else if (scope === 'none') {
        closeLink(probe.id);
      } else if (probe.isKnown) {
        openLink(probe.id);
      }
    }
  }

  return {
    setScope(nextScope) {
      scope = nextScope;
      reconcileLinks();
    },
    setRadioAvailable(isAvailable) {
      scanner.setEnabled(isAvailable);
      links.forEach((link) => (isAvailable ? link.resume() : link.suspend()));
    },
    reconcileLinks,
    discardProbe,
  };
}
