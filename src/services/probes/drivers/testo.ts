import type { Channel } from '../channels';
import { parseHex } from './bytes';
import { createFrameAssembler } from './frameAssembler';
import type { GattDriver, ProbeUpdate, StreamContext } from './probeDriver';
import { expandCharacteristicId } from './standardGatt';
import { decodeTestoFrame, decodeTestoMeasurement, decodeTestoString, TESTO_COMMANDS } from './testoFrames';

export const TESTO_GATT = {
  request: expandCharacteristicId('fff0', 'fff1'),
  response: expandCharacteristicId('fff0', 'fff2'),
};

const LOCAL_NAME_PATTERN = /^T(\d{3}i) SN:(\d+)/;

const CHANNELS_BY_PRODUCT: Record<string, Channel> = {
  '549i': { key: 'pressure', kind: 'pressure' },
  '115i': { key: 'lineTemperature', kind: 'pipe_temperature' },
  '405i': { key: 'airTemperature', kind: 'air_temperature' },
};

/** The captured handshake, in order. The meaning of the two start requests is unknown. */
const REQUESTS = {
  firstStart: '5600030000000c69023e81',
  secondStart: '2001000000003abb',
  readFirmware: '0402150000007c530f0000004669726d7761726556657273696f6e304f',
  subscribe: '110300000000475a',
};

/** The probes keep the default MTU of 23. */
const MAX_WRITE_LENGTH = 20;
const PA_PER_KPA = 1000;

export function decodeTestoUpdate(payload: Uint8Array): ProbeUpdate {
  const measurement = decodeTestoMeasurement(payload);
  switch (measurement?.property) {
    case 'DifferentialPressure':
      return { values: { pressure: measurement.value / PA_PER_KPA } };
    case 'LineTemperature':
      return { values: { lineTemperature: measurement.value } };
    case 'Temperature':
      return { values: { airTemperature: measurement.value } };
    case 'BatteryLevel':
      return { battery: { percent: measurement.value } };
    default:
      return {};
  }
}

async function startStream({ connection, emitUpdate }: StreamContext): Promise<void> {
  const assembleFrames = createFrameAssembler(decodeTestoFrame);
  let pendingRequest: { sequence?: number; resolve: (payload: Uint8Array) => void } | undefined;

  connection.subscribe(TESTO_GATT.response, (chunk) => {
    for (const { command, sequence, payload } of assembleFrames(chunk)) {
      if (command === TESTO_COMMANDS.measurement) {
        emitUpdate(decodeTestoUpdate(payload));
      } else if (command === TESTO_COMMANDS.reply && sequence === pendingRequest?.sequence) {
        pendingRequest.resolve(payload);
      }
    }
  });

  /** Resolves with the payload of the reply. The link's connection timeout covers a missing reply. */
  async function sendRequest(hex: string): Promise<Uint8Array> {
    const request = parseHex(hex);
    const reply = new Promise<Uint8Array>((resolve) => {
      pendingRequest = { sequence: decodeTestoFrame(request)?.sequence, resolve };
    });
    for (let offset = 0; offset < request.length; offset += MAX_WRITE_LENGTH) {
      await connection.writeValue(TESTO_GATT.request, request.subarray(offset, offset + MAX_WRITE_LENGTH));
    }
    return reply;
  }

  await sendRequest(REQUESTS.firstStart);
  await sendRequest(REQUESTS.secondStart);
  emitUpdate({ firmware: decodeTestoString(await sendRequest(REQUESTS.readFirmware))?.text ?? null });
  await sendRequest(REQUESTS.subscribe);
}

export const testoDriver: GattDriver = {
  brand: 'Testo',
  linkType: 'gatt',
  requiredCharacteristic: TESTO_GATT.response,
  identifyProbe({ localName }) {
    const [, productName = '', serial] = LOCAL_NAME_PATTERN.exec(localName) ?? [];
    const channel = CHANNELS_BY_PRODUCT[productName];
    return channel && { productName, model: `T${productName}`, serial, channels: [channel] };
  },
  startStream,
};
