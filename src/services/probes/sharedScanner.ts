import type { Advertisement, BluetoothTransport } from '../device/bluetoothTransport';
import { createTimer } from '../timer';

/** Android silently ignores a sixth scan start within 30 s. */
const MIN_START_INTERVAL_MS = 7000;
/** Android throttles a scan after 30 minutes, and an evacuation takes longer. */
const RESTART_INTERVAL_MS = 4 * 60_000;

export interface SharedScanner {
  setEnabled: (isEnabled: boolean) => void;
}

/** The app's only scan. It serves discovery and every broadcast probe. */
export function createSharedScanner(
  transport: Pick<BluetoothTransport, 'startScan'>,
  onAdvertisement: (advertisement: Advertisement) => void,
): SharedScanner {
  const timer = createTimer();
  let isEnabled = false;
  let lastStartMs = -Infinity;
  let stopCurrentScan: (() => void) | undefined;

  function startScan(): void {
    lastStartMs = Date.now();
    timer.start(RESTART_INTERVAL_MS, restartScan);
    stopCurrentScan = transport.startScan({ onAdvertisement, onFailure: restartScan });
  }

  function restartScan(): void {
    timer.cancel();
    stopCurrentScan?.();
    stopCurrentScan = undefined;
    if (isEnabled) {
      const elapsedMs = Math.max(Date.now() - lastStartMs, 0);
      timer.start(Math.max(MIN_START_INTERVAL_MS - elapsedMs, 0), startScan);
    }
  }

  return {
    setEnabled(shouldScan) {
      if (shouldScan !== isEnabled) {
        isEnabled = shouldScan;
        restartScan();
      }
    },
  };
}
