import { convertFahrenheitToCelsius } from '../../../../common/units/units';
import type { CharacteristicId } from '../../device/bluetoothTransport';
import { createDataView, LITTLE_ENDIAN } from './bytes';
import type { GattDriver } from './probeDriver';
import { readDeviceInformation } from './standardGatt';

export const FLUKE_READING: CharacteristicId = {
  serviceUuid: 'b6981800-7562-11e2-b50d-00163e46f8fe',
  characteristicUuid: 'b698290f-7562-11e2-b50d-00163e46f8fe',
};

/** One record for the primary display, optionally followed by one for the secondary display. */
const NOTIFICATION_LENGTHS = [8, 16];
const NO_READING_MAGNITUDE = 0x1fffff;
const UNIT_CODES = { celsius: 7, fahrenheit: 8 };

function extractBits(word: number, firstBit: number, bitCount: number): number {
  return (word >>> firstBit) & (2 ** bitCount - 1);
}

/** Returns null in any abnormal state, such as an open thermocouple, and for a number with an SI prefix. */
function decodeDisplayedNumber(word: number): number | null {
  const magnitude = extractBits(word, 0, 21);
  const state = extractBits(word, 21, 4);
  const fractionDigits = extractBits(word, 25, 3);
  const siPrefix = extractBits(word, 28, 3);
  const sign = extractBits(word, 31, 1) === 1 ? -1 : 1;
  const isValid = state === 0 && siPrefix === 0 && magnitude !== NO_READING_MAGNITUDE;
  return isValid ? (sign * magnitude) / 10 ** fractionDigits : null;
}

/** Returns null unless the meter shows a temperature: its dial can move at any time. */
export function decodeFlukeTemperatureC(bytes: Uint8Array): number | null {
  if (!NOTIFICATION_LENGTHS.includes(bytes.length)) {
    return null;
  }
  const view = createDataView(bytes);
  const value = decodeDisplayedNumber(view.getUint32(0, LITTLE_ENDIAN));
  const unitCode = view.getUint8(4);
  if (value !== null && unitCode === UNIT_CODES.fahrenheit) {
    return convertFahrenheitToCelsius(value);
  }
  return unitCode === UNIT_CODES.celsius ? value : null;
}

export const flukeDriver: GattDriver = {
  brand: 'Fluke',
  linkType: 'gatt',
  requiredCharacteristic: FLUKE_READING,
  identifyProbe: ({ serviceUuids }) =>
    serviceUuids.includes(FLUKE_READING.serviceUuid)
      ? { productName: 'FC meter', channels: [{ key: 'temperature', kind: 'thermocouple' }] }
      : undefined,
  async startStream({ connection, emitUpdate }) {
    emitUpdate(await readDeviceInformation(connection));
    connection.subscribe(FLUKE_READING, (bytes) =>
      emitUpdate({ values: { temperature: decodeFlukeTemperatureC(bytes) } }),
    );
  },
};
