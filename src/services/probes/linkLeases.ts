import type { BluetoothTransport } from '../device/bluetoothTransport';
import { createTimer } from '../timer';
import type { LinkPool, LinkScope } from './linkPool';
import type { ProbeStore } from './probeStore';

/** Links outlast the last lease by this long, so that opening Result or the PT chart keeps the trends. */
export const LINK_RELEASE_DELAY_MS = 120_000;

/** One screen releases its lease before the next acquires one; nearby probes must survive that gap. */
const HANDOVER_DELAY_MS = 1000;

export type LeaseScope = Exclude<LinkScope, 'none'>;

export interface LinkLeases {
  /** Keeps the probes in `scope` linked until the returned function is called. */
  acquireLinks: (scope: LeaseScope) => () => void;
  /**
   * Timers stop in the background, so nothing could mark a value stale there. Links are suspended instead, which
   * also frees the probes for their makers' apps.
   */
  setForeground: (isForeground: boolean) => void;
  releaseAllLinks: () => void;
}

/** Decides when Bluetooth runs: in the foreground, while a screen holds a lease and there is a probe to look for. */
export function createLinkLeases(
  transport: BluetoothTransport,
  store: ProbeStore,
  pool: LinkPool,
): LinkLeases {
  const leases = new Set<{ scope: LeaseScope }>();
  const releaseTimer = createTimer();
  const handoverTimer = createTimer();
  let isMeasuring = false;
  let isForeground = true;
  let stopWatchingStatus: (() => void) | undefined;

  function getScope(): LinkScope {
    if ([...leases].some(({ scope }) => scope === 'nearby')) {
      return 'nearby';
    }
    const hasKnownProbes = Object.values(store.getState().probes).some((probe) => probe.isKnown);
    return isMeasuring && hasKnownProbes ? 'known' : 'none';
  }

  function applyScope(): void {
    handoverTimer.cancel();
    const scope = getScope();
    pool.setScope(scope);
    if (scope !== 'none' && isForeground) {
      stopWatchingStatus ??= transport.watchStatus((bluetoothStatus) => {
        store.setState({ bluetoothStatus });
        pool.setRadioAvailable(bluetoothStatus === 'ready');
      });
    } else if (stopWatchingStatus) {
      stopWatchingStatus();
      stopWatchingStatus = undefined;
      store.setState({ bluetoothStatus: 'unknown' });
      pool.setRadioAvailable(false);
    }
  }

  function releaseAllLinks(): void {
    leases.clear();
    releaseTimer.cancel();
    isMeasuring = false;
    applyScope();
  }

  return {
    acquireLinks(scope) {
      const lease = { scope };
      leases.add(lease);
      releaseTimer.cancel();
      isMeasuring = true;
      applyScope();
      return () => {
        if (leases.delete(lease) && leases.size === 0) {
          releaseTimer.start(LINK_RELEASE_DELAY_MS, releaseAllLinks);
        }
        handoverTimer.start(HANDOVER_DELAY_MS, applyScope);
      };
    },
    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      applyScope();
    },
    releaseAllLinks,
  };
}
