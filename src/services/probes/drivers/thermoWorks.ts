import type { CharacteristicId, GattConnection } from '../../device/bluetoothTransport';
import type { Channel } from '../channels';
import { createDataView, hasPrefix, LITTLE_ENDIAN } from './bytes';
import type { GattDriver, StreamContext } from './probeDriver';
import { readDeviceInformation } from './standardGatt';

const COMPANY_ID = [0x76, 0x03];
const LOCAL_NAME_PATTERN = /^(\d{8}) (\w[\w -]{0,30})/;
const UUID_PREFIX = '45544942-4c55-4554-4845-524db87ad7';
const SENSOR_KEYS = ['sensor1', 'sensor2'] as const;
const SETTINGS_LENGTH = 7;
const INTERVAL_OFFSET = 1;
/** A longer interval would approach the stale timeout. */
const MAX_INTERVAL_SECONDS = 3;

function createCharacteristicId(suffix: string): CharacteristicId {
  return { serviceUuid: `${UUID_PREFIX}00`, characteristicUuid: `${UUID_PREFIX}${suffix}` };
}

export const THERMOWORKS_GATT = {
  sensor1: createCharacteristicId('01'),
  sensor2: createCharacteristicId('03'),
  settings: createCharacteristicId('09'),
};

/** An f32 in °C, whatever the display shows. A sensor error is NaN and a disabled sensor sends no bytes. */
export function decodeThermoWorksTemperatureC(bytes: Uint8Array): number | null {
  if (bytes.length !== Float32Array.BYTES_PER_ELEMENT) {
    return null;
  }
  const temperatureC = createDataView(bytes).getFloat32(0, LITTLE_ENDIAN);
  return Number.isFinite(temperatureC) ? temperatureC : null;
}

/** An `intervalSeconds` of 0 means that the thermometer measures only when its button is pressed. */
export function decodeThermoWorksSettings(
  bytes: Uint8Array,
): { intervalSeconds: number; sensor2Enabled: boolean } | undefined {
  if (bytes.length < SETTINGS_LENGTH) {
    return undefined;
  }
  const view = createDataView(bytes);
  return {
    intervalSeconds: view.getUint16(INTERVAL_OFFSET, LITTLE_ENDIAN),
    sensor2Enabled: view.getUint8(5) !== 0,
  };
}

/** The settings are in flash that is rated for 10,000 writes, so a usable interval is left unchanged. */
async function ensureShortInterval(connection: GattConnection): Promise<void> {
  const block = await connection.readValue(THERMOWORKS_GATT.settings);
  const settings = decodeThermoWorksSettings(block);
  if (settings && (settings.intervalSeconds === 0 || settings.intervalSeconds > MAX_INTERVAL_SECONDS)) {
    const updatedBlock = block.slice();
    createDataView(updatedBlock).setUint16(INTERVAL_OFFSET, 1, LITTLE_ENDIAN);
    await connection.writeValue(THERMOWORKS_GATT.settings, updatedBlock);
  }
}

async function startStream({ connection, emitUpdate }: StreamContext): Promise<void> {
  emitUpdate(await readDeviceInformation(connection));
  await ensureShortInterval(connection);
  for (const key of SENSOR_KEYS) {
    if (connection.hasCharacteristic(THERMOWORKS_GATT[key])) {
      connection.subscribe(THERMOWORKS_GATT[key], (bytes) =>
        emitUpdate({ values: { [key]: decodeThermoWorksTemperatureC(bytes) } }),
      );
    }
  }
}

export const thermoWorksDriver: GattDriver = {
  brand: 'ThermoWorks',
  linkType: 'gatt',
  requiredCharacteristic: THERMOWORKS_GATT.sensor1,
  writesSettings: true,
  identifyProbe({ manufacturerData, localName }) {
    const [, serial, productName] = LOCAL_NAME_PATTERN.exec(localName) ?? [];
    if (!productName || !hasPrefix(manufacturerData, COMPANY_ID)) {
      return undefined;
    }
    const sensorCount = productName.startsWith('ThermaQ') ? 2 : 1;
    const channels = SENSOR_KEYS.slice(0, sensorCount).map((key): Channel => ({ key, kind: 'thermocouple' }));
    return { productName: productName.trim(), serial, channels };
  },
  startStream,
};
