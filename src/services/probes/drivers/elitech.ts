import dayjs from 'dayjs';
import { waitForDelay } from '../../timer';
import { createDataView, decodeText, hasPrefix, parseHex } from './bytes';
import { decodeElitechFrame, ELITECH_FUNCTIONS, encodeElitechFrame } from './elitechFrames';
import { createFrameAssembler } from './frameAssembler';
import type { GattDriver, StreamContext } from './probeDriver';
import { expandCharacteristicId } from './standardGatt';

export const ELITECH_GATT = {
  request: expandCharacteristicId('fcfd', 'fcfe'),
  response: expandCharacteristicId('fcfd', 'fcfd'),
};

/** The manufacturer data starts with one of these, as a big-endian u16. */
const DEVICE_TYPES = [0x03, 0x0b, 0x0f];

// Other registers and subcommands power off, erase, calibrate or update the gauge. Send only these.
const VERSION_REQUEST = '01';
/** Register 121, the report period, set to 10 × 100 ms. */
const REPORT_EVERY_SECOND = '0079000a';
/** Three registers from register 21: Unix time u32 and UTC offset i16. */
const CLOCK_REGISTERS = '00150003';

const VERSION_REPLY_PREFIX = [0x02];
const FIRST_REPORT_TIMEOUT_MS = 3000;
const LIVE_DATA_LENGTH = 20;
const FIRST_VACUUM_ERROR_CODE = 0x7ffffff5;
const VACUUM_OVER_RANGE = 0x7ffffff8;
const FIRST_TEMPERATURE_ERROR_CODE = 0x7ff5;

export interface ElitechLiveData {
  vacuumMicrons: number | null;
  isOverRange: boolean;
  ambientC: number | null;
  batteryPercent: number;
}

export function decodeElitechLiveData(payload: Uint8Array): ElitechLiveData | undefined {
  if (payload.length < LIVE_DATA_LENGTH) {
    return undefined;
  }
  const view = createDataView(payload);
  const rawVacuum = view.getUint32(0);
  const rawAmbient = view.getInt16(4);
  return {
    vacuumMicrons: rawVacuum < FIRST_VACUUM_ERROR_CODE ? rawVacuum : null,
    isOverRange: rawVacuum === VACUUM_OVER_RANGE,
    ambientC: rawAmbient < FIRST_TEMPERATURE_ERROR_CODE ? rawAmbient / 10 : null,
    batteryPercent: view.getUint16(18),
  };
}

/** Text follows the u16 product code. The version is its third field, after three leading characters. */
function decodeFirmware(payload: Uint8Array): string | null {
  return decodeText(payload.subarray(3)).split('#')[2]?.slice(3) ?? null;
}

function encodeClock(): Uint8Array {
  const now = dayjs();
  const payload = new Uint8Array(10);
  payload.set(parseHex(CLOCK_REGISTERS));
  createDataView(payload).setUint32(4, now.unix());
  createDataView(payload).setInt16(8, now.utcOffset());
  return payload;
}

async function startStream({ advertisement, connection, signal, emitUpdate }: StreamContext): Promise<void> {
  const deviceType = createDataView(advertisement.manufacturerData).getUint16(0);
  const assembleFrames = createFrameAssembler(decodeElitechFrame);
  let hasReported = false;

  connection.subscribe(ELITECH_GATT.response, (chunk) => {
    for (const { functionCode, payload } of assembleFrames(chunk)) {
      const liveData = functionCode === ELITECH_FUNCTIONS.liveData && decodeElitechLiveData(payload);
      if (liveData) {
        hasReported = true;
        emitUpdate({
          values: { vacuum: liveData.vacuumMicrons },
          battery: { percent: liveData.batteryPercent },
        });
      } else if (functionCode === ELITECH_FUNCTIONS.version && hasPrefix(payload, VERSION_REPLY_PREFIX)) {
        emitUpdate({ firmware: decodeFirmware(payload) });
      }
    }
  });

  function sendRequest(functionCode: number, payload: Uint8Array): Promise<void> {
    return connection.writeValue(ELITECH_GATT.request, encodeElitechFrame(deviceType, functionCode, payload));
  }

  await sendRequest(ELITECH_FUNCTIONS.version, parseHex(VERSION_REQUEST));
  await sendRequest(ELITECH_FUNCTIONS.writeRegister, parseHex(REPORT_EVERY_SECOND));
  await waitForDelay(FIRST_REPORT_TIMEOUT_MS, signal);
  // The published SDK sets the clock on every connection, so a gauge may wait for that.
  if (!hasReported) {
    await sendRequest(ELITECH_FUNCTIONS.writeRegisters, encodeClock());
  }
}

export const elitechDriver: GattDriver = {
  brand: 'Elitech',
  linkType: 'gatt',
  requiredCharacteristic: ELITECH_GATT.response,
  // A live frame has 33 bytes or more; the default MTU carries 20.
  mtu: 185,
  identifyProbe: ({ manufacturerData }) =>
    DEVICE_TYPES.some((deviceType) => hasPrefix(manufacturerData, [0, deviceType]))
      ? { productName: 'VGW-mini', channels: [{ key: 'vacuum', kind: 'vacuum' }] }
      : undefined,
  startStream,
};
