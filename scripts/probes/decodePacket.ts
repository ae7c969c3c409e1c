import { convertCelsiusToFahrenheit, KPA_PER_PSI } from '../../common/units/units';
import { createDataView, parseHex } from '../../src/services/probes/drivers/bytes';
import { decodeElitechLiveData } from '../../src/services/probes/drivers/elitech';
import { decodeElitechFrame, ELITECH_FUNCTIONS } from '../../src/services/probes/drivers/elitechFrames';
import { decodeFlukeTemperatureC } from '../../src/services/probes/drivers/fluke';
import { createFrameAssembler } from '../../src/services/probes/drivers/frameAssembler';
import type { ProbeUpdate } from '../../src/services/probes/drivers/probeDriver';
import { detectProbe } from '../../src/services/probes/drivers/probeDrivers';
import { decodeSensorPushValue } from '../../src/services/probes/drivers/sensorPush';
import { decodeDeviceString, STANDARD_GATT } from '../../src/services/probes/drivers/standardGatt';
import { decodeTestoUpdate } from '../../src/services/probes/drivers/testo';
import { decodeTestoFrame, decodeTestoString } from '../../src/services/probes/drivers/testoFrames';
import {
  decodeThermoWorksSettings,
  decodeThermoWorksTemperatureC,
  THERMOWORKS_GATT,
} from '../../src/services/probes/drivers/thermoWorks';
import {
  decodePresentationFormat,
  decodeTransducerPressureKPa,
} from '../../src/services/probes/drivers/transducersDirect';
import type { Packet, PacketFields } from './packetSchema';

type PacketInput = Packet['input'];
type OptionalNumber = number | null | undefined;

/** The file's transducer values assume the exponent of its captured descriptor. */
const TRANSDUCER_EXPONENT = -1;

function convertToFahrenheit(temperatureC: OptionalNumber): OptionalNumber {
  return typeof temperatureC === 'number' ? convertCelsiusToFahrenheit(temperatureC) : temperatureC;
}

function convertToPsig(pressureKPa: OptionalNumber): OptionalNumber {
  return typeof pressureKPa === 'number' ? pressureKPa / KPA_PER_PSI : pressureKPa;
}

/** Maps the drivers' channel keys and SI units to the file's field names and units. */
function convertUpdate({ values = {}, battery }: ProbeUpdate): PacketFields {
  return {
    pressureKPaGauge: values.pressure,
    pressurePsig: convertToPsig(values.pressure),
    suctionPressurePsig: convertToPsig(values.suctionPressure),
    liquidPressurePsig: convertToPsig(values.liquidPressure),
    temperatureC: values.lineTemperature ?? values.airTemperature ?? values.temperature,
    temperatureF: convertToFahrenheit(values.temperature),
    suctionTemperatureF: convertToFahrenheit(values.suctionTemperature),
    liquidTemperatureF: convertToFahrenheit(values.liquidTemperature),
    dryBulbF: convertToFahrenheit(values.dryBulb),
    wetBulbF: convertToFahrenheit(values.wetBulb),
    dewPointF: convertToFahrenheit(values.dewPoint),
    humidityPercent: values.humidity,
    batteryPercent: battery && 'percent' in battery ? battery.percent : null,
    batteryMillivolts: battery && 'millivolts' in battery ? battery.millivolts : null,
  };
}

function parseChunks({ hex, chunksHex = [hex] }: PacketInput): Uint8Array[] {
  return chunksHex.map(parseHex);
}

function decodeAdvertisement({ field, hex, localName = '' }: PacketInput): PacketFields {
  const manufacturerData = parseHex(field === 'manufacturerData' ? hex : '');
  const detection = detectProbe({
    deviceId: '',
    localName,
    manufacturerData,
    serviceUuids: [],
    rssiDbm: null,
  });
  if (!detection) {
    return { rejected: true };
  }
  const { driver, description, advertisement } = detection;
  return {
    model: description.productName,
    serial: description.serial,
    sideSwitch: description.channels[0]?.hardwareSlot === 'suction_line' ? 'blue' : 'red',
    ...(driver.linkType === 'broadcast' && convertUpdate(driver.decodeAdvertisement(advertisement))),
  };
}

function decodeTesto(input: PacketInput): PacketFields {
  const [frame] = parseChunks(input).flatMap(createFrameAssembler(decodeTestoFrame));
  if (!frame) {
    return { rejected: true };
  }
  const { command, sequence, payload } = frame;
  const text = decodeTestoString(payload)?.text;
  return { command, sequence, property: text, firmware: text, ...convertUpdate(decodeTestoUpdate(payload)) };
}

function decodeElitech(input: PacketInput): PacketFields {
  const [frame] = parseChunks(input).flatMap(createFrameAssembler(decodeElitechFrame));
  if (!frame) {
    return { rejected: true };
  }
  if (frame.functionCode === ELITECH_FUNCTIONS.writeRegister) {
    const view = createDataView(frame.payload);
    return { function: frame.functionCode, register: view.getUint16(0), value: view.getUint16(2) };
  }
  const liveData = decodeElitechLiveData(frame.payload);
  return {
    ...liveData,
    function: frame.functionCode,
    overRange: liveData?.isOverRange,
    temperatureC: liveData?.ambientC,
  };
}

function decodeThermoWorks({ hex, characteristicUuid }: PacketInput): PacketFields {
  const bytes = parseHex(hex);
  switch (characteristicUuid) {
    case STANDARD_GATT.model.characteristicUuid:
      return { model: decodeDeviceString(bytes) };
    case STANDARD_GATT.firmware.characteristicUuid:
      return { firmware: decodeDeviceString(bytes) };
    case THERMOWORKS_GATT.settings.characteristicUuid:
      return { ...decodeThermoWorksSettings(bytes) };
    default:
      return { temperatureC: decodeThermoWorksTemperatureC(bytes) };
  }
}

const GATT_DECODERS: Record<string, (input: PacketInput) => PacketFields> = {
  testo: decodeTesto,
  elitech: decodeElitech,
  eti: decodeThermoWorks,
  tdwlb: ({ hex, descriptorUuid }) =>
    descriptorUuid
      ? { ...decodePresentationFormat(parseHex(hex)) }
      : { pressurePsig: convertToPsig(decodeTransducerPressureKPa(parseHex(hex), TRANSDUCER_EXPONENT)) },
  fluke({ hex }) {
    const temperatureC = decodeFlukeTemperatureC(parseHex(hex));
    return { temperatureF: convertToFahrenheit(temperatureC), rejected: temperatureC === null };
  },
  sensorpush({ hex }) {
    const value = decodeSensorPushValue(parseHex(hex));
    return { temperatureC: value, humidityPercent: value };
  },
};

/** Runs the app's decoders on one packet. A protocol without a driver gives no fields. */
export function decodePacket({ protocol, transport, input }: Packet): PacketFields {
  return transport === 'advertisement'
    ? decodeAdvertisement(input)
    : (GATT_DECODERS[protocol]?.(input) ?? {});
}
