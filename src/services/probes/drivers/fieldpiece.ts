import { convertFahrenheitToCelsius, KPA_PER_PSI } from '../../../../common/units/units';
import type { Channel } from '../channels';
import { createDataView, formatHex, hasPrefix, LITTLE_ENDIAN } from './bytes';
import type { BroadcastDriver, ChannelValues } from './probeDriver';

const COMPANY_ID = [0x46, 0x50];
const NO_SENSOR = -30_000;
const OVERLOAD = 0x7fff;
const SWITCH_OFFSET = 8;
const BLUE_SWITCH_MASK = 0x10;

function readTenths(view: DataView, offset: number): number | null {
  const rawValue = view.getInt16(offset, LITTLE_ENDIAN);
  return rawValue === NO_SENSOR || rawValue === OVERLOAD ? null : rawValue / 10;
}

function readTemperatureC(view: DataView, offset: number): number | null {
  const temperatureF = readTenths(view, offset);
  return temperatureF === null ? null : convertFahrenheitToCelsius(temperatureF);
}

/** The encoding below 0 psig is unknown, so a negative number gives no value. */
function readPressureKPa(view: DataView, offset: number): number | null {
  const pressurePsig = readTenths(view, offset);
  return pressurePsig === null || pressurePsig < 0 ? null : pressurePsig * KPA_PER_PSI;
}

interface PacketLayout {
  /** The ASCII code at offsets 2 and 3. */
  typeCode: string;
  productName: string;
  /** Covers only the bytes that are read. */
  minLength: number;
  readChannels: (view: DataView) => Channel[];
  readValues: (view: DataView) => ChannelValues;
}

const LAYOUTS: PacketLayout[] = [
  {
    typeCode: 'BF',
    productName: 'JL3PC',
    minLength: 15,
    readChannels: (view) => [
      {
        key: 'temperature',
        kind: 'pipe_temperature',
        hardwareSlot: view.getUint8(SWITCH_OFFSET) & BLUE_SWITCH_MASK ? 'suction_line' : 'liquid_line',
      },
    ],
    readValues: (view) => ({ temperature: readTemperatureC(view, 13) }),
  },
  {
    typeCode: 'BH',
    productName: 'JL3RH',
    minLength: 21,
    // Wet bulb and dew point are not channels: the probe derives both from these two sensors.
    readChannels: () => [
      { key: 'dryBulb', kind: 'air_temperature' },
      { key: 'humidity', kind: 'humidity' },
    ],
    readValues: (view) => ({
      dryBulb: readTemperatureC(view, 13),
      wetBulb: readTemperatureC(view, 15),
      humidity: readTenths(view, 17),
      dewPoint: readTemperatureC(view, 19),
    }),
  },
  {
    typeCode: 'BT',
    productName: 'SM480V',
    minLength: 16,
    readChannels: () => [
      { key: 'suctionPressure', kind: 'pressure', hardwareSlot: 'suction_pressure' },
      { key: 'liquidPressure', kind: 'pressure', hardwareSlot: 'liquid_pressure' },
      { key: 'suctionTemperature', kind: 'pipe_temperature', hardwareSlot: 'suction_line' },
      { key: 'liquidTemperature', kind: 'pipe_temperature', hardwareSlot: 'liquid_line' },
    ],
    readValues: (view) => ({
      suctionPressure: readPressureKPa(view, 8),
      liquidPressure: readPressureKPa(view, 10),
      suctionTemperature: readTemperatureC(view, 12),
      liquidTemperature: readTemperatureC(view, 14),
    }),
  },
];

function findLayout(packet: Uint8Array): PacketLayout | undefined {
  if (!hasPrefix(packet, COMPANY_ID)) {
    return undefined;
  }
  const typeCode = String.fromCharCode(...packet.subarray(2, 4));
  return LAYOUTS.find((layout) => layout.typeCode === typeCode && packet.length >= layout.minLength);
}

export const fieldpieceDriver: BroadcastDriver = {
  brand: 'Fieldpiece',
  linkType: 'broadcast',
  identifyProbe({ manufacturerData }) {
    const layout = findLayout(manufacturerData);
    return (
      layout && {
        productName: layout.productName,
        // Eight BCD digits.
        serial: formatHex(manufacturerData.subarray(4, 8)),
        channels: layout.readChannels(createDataView(manufacturerData)),
      }
    );
  },
  decodeAdvertisement: ({ manufacturerData }) => ({
    values: findLayout(manufacturerData)?.readValues(createDataView(manufacturerData)),
  }),
};
