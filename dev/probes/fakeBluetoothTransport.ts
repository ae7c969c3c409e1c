import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BluetoothStatus, BluetoothTransport } from '../../src/services/device/bluetoothTransport';
import { waitForDelay } from '../../src/services/timer';
import { createFakeGattConnection } from './fakeGattConnection';
import { completeAdvertisement, type FakeProbe } from './fakeProbe';

/** Every simulated probe advertises or reports at 2 Hz. */
export const REPORT_INTERVAL_MS = 500;
const CONNECT_DELAY_MS = 200;

interface FakeBluetoothState {
  status: BluetoothStatus;
  poweredOffDeviceIds: readonly string[];
}

export interface FakeBluetoothTransport extends BluetoothTransport {
  probes: readonly FakeProbe[];
  state: StoreApi<FakeBluetoothState>;
  /** What the app has asked of the radio. */
  activity: { hasStarted: boolean; isScanning: boolean; connectTimesMs: number[] };
  /** A probe that is switched off goes silent without a disconnect event, as one out of range does. */
  setProbePower: (probe: FakeProbe, isPowered: boolean) => void;
  /** Ends the connection with a disconnect event. */
  disconnectProbe: (probe: FakeProbe) => void;
  isConnected: (probe: FakeProbe) => boolean;
}

export function createFakeBluetoothTransport(probes: readonly FakeProbe[] = []): FakeBluetoothTransport {
  const state = createStore<FakeBluetoothState>(() => ({ status: 'ready', poweredOffDeviceIds: [] }));
  const activity: FakeBluetoothTransport['activity'] = {
    hasStarted: false,
    isScanning: false,
    connectTimesMs: [],
  };
  const connections = new Map<string, { close: () => void; onDisconnect: () => void }>();

  function isAdvertising(deviceId: string): boolean {
    const { status, poweredOffDeviceIds } = state.getState();
    return status === 'ready' && !poweredOffDeviceIds.includes(deviceId) && !connections.has(deviceId);
  }

  function closeConnection(deviceId: string): void {
    connections.get(deviceId)?.close();
    connections.delete(deviceId);
  }

  return {
    probes,
    state,
    activity,
    isConnected: ({ deviceId }) => connections.has(deviceId),
    disconnectProbe: ({ deviceId }) => connections.get(deviceId)?.onDisconnect(),

    setProbePower({ deviceId }, isPowered) {
      const otherIds = state.getState().poweredOffDeviceIds.filter((id) => id !== deviceId);
      state.setState({ poweredOffDeviceIds: isPowered ? otherIds : [...otherIds, deviceId] });
      if (!isPowered) {
        closeConnection(deviceId);
      }
    },

    watchStatus(onStatus) {
      activity.hasStarted = true;
      onStatus(state.getState().status);
      return state.subscribe(({ status }, previous) => {
        if (status !== previous.status) {
          onStatus(status);
        }
      });
    },

    openSettings: () => Promise.resolve(state.setState({ status: 'ready' })),

    startScan({ onAdvertisement }) {
      activity.isScanning = true;
      const interval = setInterval(() => {
        for (const { deviceId, createAdvertisement } of probes) {
          if (isAdvertising(deviceId)) {
            onAdvertisement(completeAdvertisement({ ...createAdvertisement(), deviceId }));
          }
        }
      }, REPORT_INTERVAL_MS);
      return () => {
        activity.isScanning = false;
        clearInterval(interval);
      };
    },

    async connect(deviceId, { signal, onDisconnect }) {
      activity.connectTimesMs.push(Date.now());
      const createGattServer = probes.find((probe) => probe.deviceId === deviceId)?.createGattServer;
      if (!createGattServer) {
        throw new Error(`deviceId ${deviceId} does not accept connections`);
      }
      do {
        await waitForDelay(CONNECT_DELAY_MS, signal);
      } while (!isAdvertising(deviceId));

      const { connection, close } = createFakeGattConnection(createGattServer, REPORT_INTERVAL_MS);
      connections.set(deviceId, { close, onDisconnect });
      signal.addEventListener('abort', () => closeConnection(deviceId));
      return connection;
    },
  };
}
