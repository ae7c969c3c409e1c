import type { BluetoothTransport } from '../device/bluetoothTransport';
import { createTimer } from '../timer';
import type { ProbeUpdate } from './drivers/probeDriver';
import type { ProbeDetection } from './drivers/probeDrivers';
import { openGattSession, type GattSession } from './gattSession';
import { LOST_TIMEOUT_MS, STALE_TIMEOUT_MS } from './linkTiming';

/** `idle`: the app holds no link to the probe. A `lost` link still retries. */
export type LinkState = 'idle' | 'scanning' | 'connecting' | 'live' | 'retrying' | 'lost';

interface ProbeLinkOptions {
  transport: BluetoothTransport;
  onStateChange: (state: LinkState) => void;
  onUpdate: (update: ProbeUpdate) => void;
  onIncompatible: () => void;
}

export interface ProbeLink {
  handleDetection: (detection: ProbeDetection) => void;
  /** Disconnects while the adapter is off or the app is in the background. */
  suspend: () => void;
  resume: () => void;
  close: () => void;
}

/** The link state machine of one probe, broadcast or connected. */
export function openProbeLink({
  transport,
  onStateChange,
  onUpdate,
  onIncompatible,
}: ProbeLinkOptions): ProbeLink {
  const timer = createTimer();
  let state: LinkState = 'idle';
  let lastDetection: ProbeDetection | undefined;
  let session: GattSession | undefined;

  function setState(nextState: LinkState): void {
    if (nextState !== state) {
      state = nextState;
      onStateChange(state);
    }
  }

  function handleInterrupt(): void {
    if (state === 'live') {
      timer.start(LOST_TIMEOUT_MS - STALE_TIMEOUT_MS, () => setState('lost'));
    }
    if (state === 'live' || state === 'connecting') {
      setState('retrying');
    }
  }

  function handleUpdate(update: ProbeUpdate): void {
    if (update.values) {
      timer.start(STALE_TIMEOUT_MS, handleInterrupt);
      setState('live');
    }
    onUpdate(update);
  }

  function ensureSession(): void {
    if (session || lastDetection?.driver.linkType !== 'gatt') {
      return;
    }
    session = openGattSession({
      transport,
      driver: lastDetection.driver,
      advertisement: lastDetection.advertisement,
      onUpdate: handleUpdate,
      onInterrupt: handleInterrupt,
      onIncompatible,
    });
  }

  function closeSession(): void {
    session?.close();
    session = undefined;
  }

  function waitForFirstValue(waitingState: 'scanning' | 'connecting'): void {
    timer.start(LOST_TIMEOUT_MS, () => setState('lost'));
    setState(waitingState);
  }

  waitForFirstValue('scanning');

  return {
    handleDetection(detection) {
      const { driver, advertisement } = detection;
      if (driver.linkType === 'broadcast') {
        handleUpdate(driver.decodeAdvertisement(advertisement));
        return;
      }
      if (!lastDetection) {
        waitForFirstValue('connecting');
      }
      lastDetection = detection;
      session?.handleAdvertisement(advertisement);
      ensureSession();
    },
    suspend() {
      closeSession();
      handleInterrupt();
    },
    resume: ensureSession,
    close() {
      closeSession();
      timer.cancel();
      setState('idle');
    },
  };
}
