import type { Advertisement, BluetoothTransport, GattConnection } from '../device/bluetoothTransport';
import { createTimer, waitForDelay } from '../timer';
import type { GattDriver, ProbeUpdate } from './drivers/probeDriver';
import { CONNECTION_TIMEOUT_MS, getRetryDelayMs, STALE_TIMEOUT_MS } from './linkTiming';

const RSSI_INTERVAL_MS = 5000;

interface GattSessionOptions {
  transport: BluetoothTransport;
  driver: GattDriver;
  advertisement: Advertisement;
  onUpdate: (update: ProbeUpdate) => void;
  /** An attempt failed, or the connection ended or timed out. A retry is scheduled. */
  onInterrupt: () => void;
  /** The device lacks the driver's required characteristic. Retries continue unless the session is closed. */
  onIncompatible: () => void;
}

export interface GattSession {
  handleAdvertisement: (advertisement: Advertisement) => void;
  close: () => void;
}

/** Connects to one probe, and reconnects with exponential backoff until it is closed. */
export function openGattSession(options: GattSessionOptions): GattSession {
  const { transport, driver, onUpdate, onInterrupt, onIncompatible } = options;
  const timer = createTimer();
  let { advertisement } = options;
  let lastAdvertisementMs = Date.now();
  let retryIndex = 0;
  /** Undefined during the delay between attempts. */
  let attempt: AbortController | undefined;

  function disconnect(): void {
    timer.cancel();
    attempt?.abort();
    attempt = undefined;
  }

  function scheduleRetry(): void {
    disconnect();
    timer.start(getRetryDelayMs(retryIndex), connect);
    retryIndex += 1;
    onInterrupt();
  }

  function handleUpdate(update: ProbeUpdate): void {
    if (update.values) {
      retryIndex = 0;
      timer.start(STALE_TIMEOUT_MS, scheduleRetry);
    }
    onUpdate(update);
  }

  /** A connected probe stops advertising, so its signal strength must be polled. */
  async function pollRssi(connection: GattConnection, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await waitForDelay(RSSI_INTERVAL_MS, signal);
      onUpdate({ rssiDbm: await connection.readRssiDbm() });
    }
  }

  async function streamUpdates(signal: AbortSignal): Promise<void> {
    const connection = await transport.connect(advertisement.deviceId, {
      mtu: driver.mtu,
      signal,
      onDisconnect: scheduleRetry,
    });
    if (!connection.hasCharacteristic(driver.requiredCharacteristic)) {
      scheduleRetry();
      onIncompatible();
      return;
    }
    const emitUpdate = (update: ProbeUpdate): void => {
      if (!signal.aborted) {
        handleUpdate(update);
      }
    };
    await Promise.all([
      driver.startStream({ advertisement, connection, signal, emitUpdate }),
      pollRssi(connection, signal),
    ]);
  }

  function connect(): void {
    attempt = new AbortController();
    const { signal } = attempt;
    timer.start(CONNECTION_TIMEOUT_MS, scheduleRetry);
    streamUpdates(signal).catch(() => {
      if (!signal.aborted) {
        scheduleRetry();
      }
    });
  }

  connect();

  return {
    handleAdvertisement(latestAdvertisement) {
      const isBackInRange = Date.now() - lastAdvertisementMs > STALE_TIMEOUT_MS;
      advertisement = latestAdvertisement;
      lastAdvertisementMs = Date.now();
      // A probe that advertises all along but refuses connections keeps its backoff.
      if (isBackInRange && !attempt) {
        connect();
      }
    },
    close: disconnect,
  };
}
