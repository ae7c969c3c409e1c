import type { BleManager, Characteristic, Device, Subscription } from 'react-native-ble-plx';
import type { CharacteristicId, ConnectOptions, GattConnection } from './bluetoothTransport';

/** react-native-ble-plx passes bytes as Base64, and null for an empty value. */
export function decodeBase64(base64: string | null): Uint8Array {
  return Uint8Array.from(atob(base64 ?? ''), (character) => character.charCodeAt(0));
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

async function discoverCharacteristics(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

export async function openBlePlxConnection(
  manager: BleManager,
  deviceId: string,
  { mtu, signal, onDisconnect }: ConnectOptions,
): Promise<GattConnection> {
  const subscriptions: Subscription[] = [];
  signal.addEventListener('abort', () => {
    subscriptions.forEach((subscription) => subscription.remove());
    // Rejects when the device has already disconnected, which is the requested state.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  });

  function assertNotAborted(): void {
    if (signal.aborted) {
      throw new Error(`The connection to deviceId ${deviceId} was aborted`);
    }
  }

  const device = await manager.connectToDevice(deviceId, mtu === undefined ? {} : { requestMTU: mtu });
  const characteristics = await discoverCharacteristics(device);
  assertNotAborted();
  subscriptions.push(device.onDisconnected(onDisconnect));

  function findCharacteristic(id: CharacteristicId): Characteristic | undefined {
    return characteristics.find(
      ({ serviceUUID, uuid }) => serviceUUID === id.serviceUuid && uuid === id.characteristicUuid,
    );
  }

  function getCharacteristic(id: CharacteristicId): Characteristic {
    assertNotAborted();
    const characteristic = findCharacteristic(id);
    if (!characteristic) {
      throw new Error(`deviceId ${deviceId} has no characteristic ${id.characteristicUuid}`);
    }
    return characteristic;
  }

  return {
    hasCharacteristic: (id) => findCharacteristic(id) !== undefined,
    readValue: async (id) => decodeBase64((await getCharacteristic(id).read()).value),
    readDescriptor: async (id, descriptorUuid) =>
      decodeBase64((await getCharacteristic(id).readDescriptor(descriptorUuid)).value),
    readRssiDbm: async () => (await device.readRSSI()).rssi,

    async writeValue(id, value) {
      const characteristic = getCharacteristic(id);
      await (characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(encodeBase64(value))
        : characteristic.writeWithoutResponse(encodeBase64(value)));
    },

    subscribe(id, onValue) {
      const subscription = getCharacteristic(id).monitor((_error, characteristic) => {
        // remove() only cancels the native transaction; the listener still receives its cancellation error.
        if (signal.aborted) {
          return;
        }
        if (characteristic) {
          onValue(decodeBase64(characteristic.value));
        } else {
          onDisconnect();
        }
      });
      subscriptions.push(subscription);
    },
  };
}
