import calculateCrc from 'crc/calculators/crc16modbus';
import { LITTLE_ENDIAN } from '../../src/services/probes/drivers/bytes';
import { createFrameAssembler } from '../../src/services/probes/drivers/frameAssembler';
import { TESTO_GATT } from '../../src/services/probes/drivers/testo';
import {
  decodeTestoFrame,
  TESTO_COMMANDS,
  type TestoFrame,
} from '../../src/services/probes/drivers/testoFrames';
import { encodeBytes, encodeText, type FakeProbe, type FakeSensor } from './fakeProbe';

const NOTIFICATION_LENGTH = 20;
const MEASUREMENT_SEQUENCE = 0x80;

const PROPERTIES = {
  '549i': { name: 'DifferentialPressure', scale: 1000 },
  '115i': { name: 'LineTemperature', scale: 1 },
  '405i': { name: 'Temperature', scale: 1 },
};

function appendCrc(bytes: number[]): number[] {
  const crc = calculateCrc(Uint8Array.from(bytes));
  return [...bytes, crc & 0xff, crc >> 8];
}

function encodeString(text: string): number[] {
  return [text.length, 0, 0, 0, ...encodeText(text)];
}

function encodeFrame(command: number, sequence: number, payload: number[]): Uint8Array {
  const body = payload.length > 0 ? appendCrc(payload) : [];
  return Uint8Array.from([...appendCrc([command, sequence, body.length, 0, 0, 0]), ...body]);
}

function encodeMeasurement(property: string, value: number, trailingBytes: number[]): Uint8Array {
  const valueBytes = encodeBytes(4, (view) => view.setFloat32(0, value, LITTLE_ENDIAN));
  const payload = [...encodeString(property), ...valueBytes, ...trailingBytes];
  return encodeFrame(TESTO_COMMANDS.measurement, MEASUREMENT_SEQUENCE, payload);
}

export function createFakeTesto(
  productName: keyof typeof PROPERTIES,
  readSensor: FakeSensor,
  { serial = '49291139', firmware = '001.101.0001' } = {},
): FakeProbe {
  return {
    deviceId: `testo-${productName}-${serial}`,
    label: `Testo ${productName}`,
    createAdvertisement: () => ({
      localName: `T${productName} SN:${serial}`,
      serviceUuids: [TESTO_GATT.request.serviceUuid],
    }),
    createGattServer(sendNotification) {
      const assembleRequests = createFrameAssembler(decodeTestoFrame);
      let isSubscribed = false;

      function sendFrame(frame: Uint8Array): void {
        for (let offset = 0; offset < frame.length; offset += NOTIFICATION_LENGTH) {
          sendNotification(TESTO_GATT.response, frame.subarray(offset, offset + NOTIFICATION_LENGTH));
        }
      }

      function handleRequest({ command, sequence }: TestoFrame): void {
        const payload = command === TESTO_COMMANDS.readProperty ? encodeString(firmware) : [];
        sendFrame(encodeFrame(TESTO_COMMANDS.reply, sequence, payload));
        if (command === TESTO_COMMANDS.subscribe) {
          isSubscribed = true;
          sendFrame(encodeMeasurement('BatteryLevel', 86, []));
        }
      }

      return {
        characteristics: [
          { id: TESTO_GATT.response },
          { id: TESTO_GATT.request, handleWrite: (chunk) => assembleRequests(chunk).forEach(handleRequest) },
        ],
        sendReport() {
          const value = readSensor();
          const { name, scale } = PROPERTIES[productName];
          if (isSubscribed && value !== null) {
            sendFrame(encodeMeasurement(name, value * scale, [0, 0]));
          }
        },
      };
    },
  };
}
