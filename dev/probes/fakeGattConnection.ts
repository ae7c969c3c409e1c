import type { CharacteristicId, GattConnection } from '../../src/services/device/bluetoothTransport';
import type { FakeCharacteristic, FakeGattServer, SendNotification } from './fakeProbe';

export function createFakeGattConnection(
  createGattServer: (sendNotification: SendNotification) => FakeGattServer,
  reportIntervalMs: number,
): { connection: GattConnection; close: () => void } {
  const listeners = new Map<string, (value: Uint8Array) => void>();
  const server = createGattServer((id, value) => listeners.get(id.characteristicUuid)?.(value));
  const reportInterval = setInterval(() => server.sendReport?.(), reportIntervalMs);
  let isOpen = true;

  function findCharacteristic({ characteristicUuid }: CharacteristicId): FakeCharacteristic | undefined {
    return server.characteristics.find(({ id }) => id.characteristicUuid === characteristicUuid);
  }

  function accessCharacteristic(id: CharacteristicId): Promise<FakeCharacteristic> {
    const characteristic = findCharacteristic(id);
    return isOpen && characteristic
      ? Promise.resolve(characteristic)
      : Promise.reject(new Error(`Characteristic ${id.characteristicUuid} is unavailable`));
  }

  return {
    connection: {
      hasCharacteristic: (id) => findCharacteristic(id) !== undefined,
      readValue: async (id) => (await accessCharacteristic(id)).readValue?.() ?? new Uint8Array(),
      readDescriptor: async (id) => (await accessCharacteristic(id)).descriptor ?? new Uint8Array(),
      readRssiDbm: () => Promise.resolve(-60),
      writeValue: async (id, value) => (await accessCharacteristic(id)).handleWrite?.(value),
      subscribe: (id, onValue) => void listeners.set(id.characteristicUuid, onValue),
    },
    close() {
      isOpen = false;
      listeners.clear();
      clearInterval(reportInterval);
    },
  };
}
