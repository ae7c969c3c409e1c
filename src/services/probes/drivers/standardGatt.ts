import { sanitizeText } from '../../../../common/text';
import type { CharacteristicId, GattConnection } from '../../device/bluetoothTransport';
import { decodeText } from './bytes';
import type { ProbeUpdate } from './probeDriver';

/** Expands a 16-bit UUID with the Bluetooth base UUID. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function expandCharacteristicId(service: string, characteristic: string): CharacteristicId {
  return { serviceUuid: expandUuid(service), characteristicUuid: expandUuid(characteristic) };
}

/** The Device Information and Battery services of the Bluetooth SIG. */
export const STANDARD_GATT = {
  model: expandCharacteristicId('180a', '2a24'),
  firmware: expandCharacteristicId('180a', '2a26'),
  batteryLevel: expandCharacteristicId('180f', '2a19'),
};

/** Devices pad these strings with spaces or NUL. Returns undefined for an empty one. */
export function decodeDeviceString(bytes: Uint8Array): string | undefined {
  return sanitizeText(decodeText(bytes)) || undefined;
}

/** Returns no bytes if the device lacks the characteristic. */
export async function readOptionalValue(
  connection: GattConnection,
  id: CharacteristicId,
): Promise<Uint8Array> {
  return connection.hasCharacteristic(id) ? connection.readValue(id) : new Uint8Array();
}

export async function readDeviceInformation(connection: GattConnection): Promise<ProbeUpdate> {
  const model = await readOptionalValue(connection, STANDARD_GATT.model);
  const firmware = await readOptionalValue(connection, STANDARD_GATT.firmware);
  const [percent] = await readOptionalValue(connection, STANDARD_GATT.batteryLevel);
  return {
    model: decodeDeviceString(model),
    firmware: decodeDeviceString(firmware) ?? null,
    battery: percent === undefined ? undefined : { percent },
  };
}
