import { KPA_PER_PSI } from '../../../../common/units/units';
import type { CharacteristicId } from '../../device/bluetoothTransport';
import { createDataView, formatHex, hasPrefix, LITTLE_ENDIAN } from './bytes';
import type { GattDriver, StreamContext } from './probeDriver';
import { expandUuid, readDeviceInformation } from './standardGatt';

const COMPANY_ID = [0x0c, 0x01];
const PSI_UNIT_CODE = 0x27a5;
const PRESENTATION_FORMAT_UUID = expandUuid('2904');

/** This driver never writes: another characteristic of the service zeroes the sensor at any pressure. */
export const TRANSDUCER_PRESSURE: CharacteristicId = {
  serviceUuid: 'cc4a6a80-51e0-11e3-b451-0002a5d5c51b',
  characteristicUuid: '835ab4c0-51e4-11e3-a5bd-0002a5d5c51b',
};

export function decodePresentationFormat(
  bytes: Uint8Array,
): { exponent: number; unitCode: number } | undefined {
  if (bytes.length < 4) {
    return undefined;
  }
  const view = createDataView(bytes);
  return { exponent: view.getInt8(1), unitCode: view.getUint16(2, LITTLE_ENDIAN) };
}

/** The value is a big-endian i16 × 10^exponent psi gauge. */
export function decodeTransducerPressureKPa(bytes: Uint8Array, exponent: number): number | null {
  return bytes.length < Int16Array.BYTES_PER_ELEMENT
    ? null
    : createDataView(bytes).getInt16(0) * 10 ** exponent * KPA_PER_PSI;
}

async function startStream({ connection, emitUpdate }: StreamContext): Promise<void> {
  emitUpdate(await readDeviceInformation(connection));
  const descriptor = await connection.readDescriptor(TRANSDUCER_PRESSURE, PRESENTATION_FORMAT_UUID);
  const format = decodePresentationFormat(descriptor);
  if (format?.unitCode !== PSI_UNIT_CODE) {
    throw new Error(`The presentation format must specify psi, received ${formatHex(descriptor)}`);
  }
  connection.subscribe(TRANSDUCER_PRESSURE, (bytes) =>
    emitUpdate({ values: { pressure: decodeTransducerPressureKPa(bytes, format.exponent) } }),
  );
}

export const transducersDirectDriver: GattDriver = {
  brand: 'Transducers Direct',
  linkType: 'gatt',
  requiredCharacteristic: TRANSDUCER_PRESSURE,
  // The pressure range cannot be read, and the 50 and 250 psi parts are below an R-410A liquid pressure.
  identifyProbe: ({ manufacturerData }) =>
    hasPrefix(manufacturerData, COMPANY_ID)
      ? { productName: 'TDWLB', channels: [{ key: 'pressure', kind: 'suction_only_pressure' }] }
      : undefined,
  startStream,
};
