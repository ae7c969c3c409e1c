import { convertCelsiusToFahrenheit, KPA_PER_PSI } from '../../common/units/units';
import { createDataView, LITTLE_ENDIAN, parseHex } from '../../src/services/probes/drivers/bytes';
import type { FakeProbe, FakeSensor } from './fakeProbe';

const FIELDPIECE_NO_SENSOR = -30_000;

interface FieldpieceField {
  offset: number;
  readSensor: FakeSensor;
  convertValue: (valueSI: number) => number;
}

function createTemperatureField(offset: number, readSensor: FakeSensor): FieldpieceField {
  return { offset, readSensor, convertValue: convertCelsiusToFahrenheit };
}

function createPressureField(offset: number, readSensor: FakeSensor): FieldpieceField {
  return { offset, readSensor, convertValue: (pressureKPa) => pressureKPa / KPA_PER_PSI };
}

/** `templateHex` is a captured packet, in which `fields` are overwritten. */
function createFakeFieldpiece(
  productName: string,
  templateHex: string,
  fields: FieldpieceField[],
): FakeProbe {
  return {
    deviceId: `fieldpiece-${templateHex.slice(0, 16)}`,
    label: `Fieldpiece ${productName}`,
    createAdvertisement() {
      const manufacturerData = parseHex(templateHex);
      for (const { offset, readSensor, convertValue } of fields) {
        const value = readSensor();
        const rawValue = value === null ? FIELDPIECE_NO_SENSOR : Math.round(convertValue(value) * 10);
        createDataView(manufacturerData).setInt16(offset, rawValue, LITTLE_ENDIAN);
      }
      return { manufacturerData, rssiDbm: -72 };
    },
  };
}

export function createFakeFieldpieceClamp(sideSwitch: 'red' | 'blue', readSensor: FakeSensor): FakeProbe {
  const templateHex =
    sideSwitch === 'red'
      ? '46504246220587920420220505290310f30300070b'
      : '46504246220587911420220505300310f30300060e';
  return createFakeFieldpiece('JL3PC', templateHex, [createTemperatureField(13, readSensor)]);
}

export function createFakeFieldpiecePsychrometer(
  readDryBulb: FakeSensor,
  readHumidity: FakeSensor,
): FakeProbe {
  return createFakeFieldpiece('JL3RH', '46504248230756990420230816a9022702a601bb010f0910f403132f', [
    createTemperatureField(13, readDryBulb),
    { offset: 17, readSensor: readHumidity, convertValue: (percent) => percent },
  ]);
}

export function createFakeFieldpieceManifold(
  sensors: Record<'suction_pressure' | 'liquid_pressure' | 'suction_line' | 'liquid_line', FakeSensor>,
  serial = '22054557',
): FakeProbe {
  return createFakeFieldpiece('SM480V', `46504254${serial}0e0200001c03d08a8f00350c0000d08a58021101aa`, [
    createPressureField(8, sensors.suction_pressure),
    createPressureField(10, sensors.liquid_pressure),
    createTemperatureField(12, sensors.suction_line),
    createTemperatureField(14, sensors.liquid_line),
  ]);
}

export function createFakeRuuviTag(readTemperature: FakeSensor, readHumidity: FakeSensor): FakeProbe {
  return {
    deviceId: 'CB:B8:33:4C:88:4F',
    label: 'RuuviTag',
    createAdvertisement() {
      const manufacturerData = parseHex('99040512fc5394c37c0004fffc040cac364200cdcbb8334c884f');
      const view = createDataView(manufacturerData);
      const [temperatureC, humidityPercent] = [readTemperature(), readHumidity()];
      view.setInt16(3, temperatureC === null ? -0x8000 : Math.round(temperatureC / 0.005));
      view.setUint16(5, humidityPercent === null ? 0xffff : Math.round(humidityPercent / 0.0025));
      return { manufacturerData, rssiDbm: -86 };
    },
  };
}
