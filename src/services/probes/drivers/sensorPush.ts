import type { CharacteristicId } from '../../device/bluetoothTransport';
import { waitForDelay } from '../../timer';
import { HYGROMETER_CHANNELS } from '../channels';
import { createDataView, LITTLE_ENDIAN, parseHex } from './bytes';
import type { Battery, GattDriver, StreamContext } from './probeDriver';
import { readOptionalValue } from './standardGatt';

const SERVICE_UUID = 'ef090000-11d6-42ba-93b8-9dd7ec090ab0';
const MEASURE_COMMAND = '01000000';
/** The vendor specifies at least 100 ms between the command and the read. */
const CONVERSION_DELAY_MS = 150;
const POLL_INTERVAL_MS = 1500;

function createCharacteristicId(shortId: string): CharacteristicId {
  return { serviceUuid: SERVICE_UUID, characteristicUuid: `ef09${shortId}-11d6-42ba-93b8-9dd7ec090aa9` };
}

export const SENSORPUSH_GATT = {
  temperature: createCharacteristicId('0080'),
  humidity: createCharacteristicId('0081'),
  battery: createCharacteristicId('0007'),
};

/** Temperature and humidity are each an i32, in hundredths of °C and of % RH. */
export function decodeSensorPushValue(bytes: Uint8Array): number | null {
  return bytes.length === Int32Array.BYTES_PER_ELEMENT
    ? createDataView(bytes).getInt32(0, LITTLE_ENDIAN) / 100
    : null;
}

function decodeBattery(bytes: Uint8Array): Battery | undefined {
  return bytes.length < Int16Array.BYTES_PER_ELEMENT
    ? undefined
    : { millivolts: createDataView(bytes).getInt16(0, LITTLE_ENDIAN) };
}

/** Emits no firmware, because the encoding of the version bytes is unknown. */
async function startStream({ connection, signal, emitUpdate }: StreamContext): Promise<void> {
  emitUpdate({ battery: decodeBattery(await readOptionalValue(connection, SENSORPUSH_GATT.battery)) });
  while (!signal.aborted) {
    await connection.writeValue(SENSORPUSH_GATT.temperature, parseHex(MEASURE_COMMAND));
    await waitForDelay(CONVERSION_DELAY_MS, signal);
    const temperature = decodeSensorPushValue(await connection.readValue(SENSORPUSH_GATT.temperature));
    const humidity = decodeSensorPushValue(await connection.readValue(SENSORPUSH_GATT.humidity));
    emitUpdate({ values: { temperature, humidity } });
    await waitForDelay(POLL_INTERVAL_MS, signal);
  }
}

export const sensorPushDriver: GattDriver = {
  brand: 'SensorPush',
  linkType: 'gatt',
  requiredCharacteristic: SENSORPUSH_GATT.humidity,
  identifyProbe: ({ localName, serviceUuids }) =>
    localName.startsWith('SensorPush') || serviceUuids.includes(SERVICE_UUID)
      ? { productName: 'HT sensor', channels: HYGROMETER_CHANNELS }
      : undefined,
  startStream,
};
