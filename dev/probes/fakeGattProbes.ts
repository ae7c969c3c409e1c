import { KPA_PER_PSI } from '../../common/units/units';
import { LITTLE_ENDIAN, parseHex } from '../../src/services/probes/drivers/bytes';
import { FLUKE_READING } from '../../src/services/probes/drivers/fluke';
import { SENSORPUSH_GATT } from '../../src/services/probes/drivers/sensorPush';
import { decodeThermoWorksSettings, THERMOWORKS_GATT } from '../../src/services/probes/drivers/thermoWorks';
import { TRANSDUCER_PRESSURE } from '../../src/services/probes/drivers/transducersDirect';
import { createDeviceInformation, encodeBytes, type FakeProbe, type FakeSensor } from './fakeProbe';

/** The default `presentationFormatHex` specifies tenths of a psi. No real firmware string is known. */
export function createFakeTransducer(
  readSensor: FakeSensor,
  presentationFormatHex = '0effa527010000',
): FakeProbe {
  return {
    deviceId: 'transducer-03F5',
    label: 'Transducers Direct TDWLB',
    createAdvertisement: () => ({ manufacturerData: parseHex('0c01') }),
    createGattServer: (sendNotification) => ({
      characteristics: [
        ...createDeviceInformation('TDWLB-LCR03F', ''),
        { id: TRANSDUCER_PRESSURE, descriptor: parseHex(presentationFormatHex) },
      ],
      sendReport() {
        const pressureKPa = readSensor();
        if (pressureKPa !== null) {
          const value = encodeBytes(2, (view) =>
            view.setInt16(0, Math.round((pressureKPa / KPA_PER_PSI) * 10)),
          );
          sendNotification(TRANSDUCER_PRESSURE, value);
        }
      },
    }),
  };
}

function encodeThermoWorksValue(temperatureC: number | null): Uint8Array {
  return temperatureC === null
    ? parseHex('ffffffff')
    : encodeBytes(4, (view) => view.setFloat32(0, temperatureC, LITTLE_ENDIAN));
}

export function createFakeThermaQ(
  readSensor1: FakeSensor,
  readSensor2: FakeSensor,
  intervalSeconds = 1,
): FakeProbe & { settingsWrites: Uint8Array[] } {
  const settingsWrites: Uint8Array[] = [];
  const readSettings = (): Uint8Array =>
    settingsWrites.at(-1) ?? Uint8Array.of(0, intervalSeconds, 0, 0, 0, 1, 0x11);
  return {
    deviceId: 'thermaq-12345678',
    label: 'ThermoWorks ThermaQ Blue',
    settingsWrites,
    createAdvertisement: () => ({ localName: '12345678 ThermaQ Blue', manufacturerData: parseHex('7603') }),
    createGattServer: (sendNotification) => ({
      characteristics: [
        ...createDeviceInformation('292-921', '1.05'),
        { id: THERMOWORKS_GATT.sensor1 },
        { id: THERMOWORKS_GATT.sensor2 },
        {
          id: THERMOWORKS_GATT.settings,
          readValue: readSettings,
          handleWrite: (block) => settingsWrites.push(block),
        },
      ],
      sendReport() {
        if (decodeThermoWorksSettings(readSettings())?.intervalSeconds !== 0) {
          sendNotification(THERMOWORKS_GATT.sensor1, encodeThermoWorksValue(readSensor1()));
          sendNotification(THERMOWORKS_GATT.sensor2, encodeThermoWorksValue(readSensor2()));
        }
      },
    }),
  };
}

/** One decimal place, in °C. */
function encodeFlukeRecord(temperatureC: number | null): Uint8Array {
  const openThermocoupleWord = (6 << 21) | 0x1fffff;
  const word =
    temperatureC === null
      ? openThermocoupleWord
      : Math.round(Math.abs(temperatureC) * 10) | (1 << 25) | (Number(temperatureC < 0) << 31);
  return encodeBytes(8, (view) => {
    view.setInt32(0, word, LITTLE_ENDIAN);
    view.setUint8(4, 7);
  });
}

export function createFakeFluke(readSensor: FakeSensor): FakeProbe {
  return {
    deviceId: 'fluke-0289',
    label: 'Fluke 289',
    createAdvertisement: () => ({ serviceUuids: [FLUKE_READING.serviceUuid] }),
    createGattServer: (sendNotification) => ({
      characteristics: [...createDeviceInformation('FLUKE 289', '01.00.01'), { id: FLUKE_READING }],
      sendReport: () => sendNotification(FLUKE_READING, encodeFlukeRecord(readSensor())),
    }),
  };
}

function encodeSensorPushValue(value: number | null): Uint8Array {
  return value === null
    ? new Uint8Array()
    : encodeBytes(4, (view) => view.setInt32(0, Math.round(value * 100), LITTLE_ENDIAN));
}

export function createFakeSensorPush(readTemperature: FakeSensor, readHumidity: FakeSensor): FakeProbe {
  return {
    deviceId: 'sensorpush-5A10',
    label: 'SensorPush HT.w',
    createAdvertisement: () => ({ localName: 'SensorPush' }),
    createGattServer() {
      let temperatureC: number | null = null;
      let humidityPercent: number | null = null;
      function takeMeasurement(): void {
        temperatureC = readTemperature();
        humidityPercent = readHumidity();
      }
      return {
        characteristics: [
          {
            id: SENSORPUSH_GATT.temperature,
            readValue: () => encodeSensorPushValue(temperatureC),
            handleWrite: takeMeasurement,
          },
          { id: SENSORPUSH_GATT.humidity, readValue: () => encodeSensorPushValue(humidityPercent) },
          {
            id: SENSORPUSH_GATT.battery,
            readValue: () => encodeBytes(2, (view) => view.setInt16(0, 2950, LITTLE_ENDIAN)),
          },
        ],
      };
    },
  };
}
