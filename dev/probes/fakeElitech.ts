import { ELITECH_GATT } from '../../src/services/probes/drivers/elitech';
import {
  decodeElitechFrame,
  ELITECH_FUNCTIONS,
  encodeElitechFrame,
} from '../../src/services/probes/drivers/elitechFrames';
import { encodeBytes, type FakeProbe, type FakeSensor } from './fakeProbe';

const DEVICE_TYPE = 3;
const VACUUM_OVER_RANGE = 0x7ffffff8;

/**
 * The gauge starts to report when it receives `startFunction`. It leaves the version request unanswered,
 * because no real version string is known.
 */
export function createFakeElitech(
  readSensor: FakeSensor,
  startFunction = ELITECH_FUNCTIONS.writeRegister,
): FakeProbe {
  function encodeLiveData(): Uint8Array {
    const payload = encodeBytes(20, (view) => {
      view.setUint32(0, Math.round(readSensor() ?? VACUUM_OVER_RANGE));
      view.setInt16(4, 235);
      view.setUint16(18, 80);
    });
    return encodeElitechFrame(DEVICE_TYPE, ELITECH_FUNCTIONS.liveData, payload);
  }

  return {
    deviceId: 'elitech-7C21',
    label: 'Elitech VGW-mini',
    createAdvertisement: () => ({ manufacturerData: Uint8Array.of(0, DEVICE_TYPE) }),
    createGattServer(sendNotification) {
      let isReporting = false;
      function handleWrite(request: Uint8Array): void {
        isReporting ||= decodeElitechFrame(request)?.functionCode === startFunction;
      }
      return {
        characteristics: [{ id: ELITECH_GATT.response }, { id: ELITECH_GATT.request, handleWrite }],
        sendReport() {
          if (isReporting) {
            sendNotification(ELITECH_GATT.response, encodeLiveData());
          }
        },
      };
    },
  };
}
