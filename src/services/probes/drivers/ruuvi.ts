import { HYGROMETER_CHANNELS } from '../channels';
import { createDataView, hasPrefix } from './bytes';
import type { BroadcastDriver } from './probeDriver';

/** Company id 0x0499 and data format 5. */
const PACKET_PREFIX = [0x99, 0x04, 0x05];
const PACKET_LENGTH = 26;
const INVALID_TEMPERATURE = -0x8000;
const INVALID_HUMIDITY = 0xffff;
const INVALID_VOLTAGE = 2047;
const CELSIUS_PER_COUNT = 0.005;
const PERCENT_RH_PER_COUNT = 0.0025;
const VOLTAGE_OFFSET_MILLIVOLTS = 1600;

function isSupportedPacket(packet: Uint8Array): boolean {
  return packet.length === PACKET_LENGTH && hasPrefix(packet, PACKET_PREFIX);
}

export const ruuviDriver: BroadcastDriver = {
  brand: 'Ruuvi',
  linkType: 'broadcast',
  identifyProbe: ({ manufacturerData }) =>
    isSupportedPacket(manufacturerData)
      ? { productName: 'RuuviTag', channels: HYGROMETER_CHANNELS }
      : undefined,
  decodeAdvertisement({ manufacturerData }) {
    if (!isSupportedPacket(manufacturerData)) {
      return {};
    }
    const view = createDataView(manufacturerData);
    const rawTemperature = view.getInt16(3);
    const rawHumidity = view.getUint16(5);
    // The low five bits are the transmit power.
    const rawVoltage = view.getUint16(15) >> 5;
    return {
      values: {
        temperature: rawTemperature === INVALID_TEMPERATURE ? null : rawTemperature * CELSIUS_PER_COUNT,
        humidity: rawHumidity === INVALID_HUMIDITY ? null : rawHumidity * PERCENT_RH_PER_COUNT,
      },
      battery:
        rawVoltage === INVALID_VOLTAGE ? undefined : { millivolts: rawVoltage + VOLTAGE_OFFSET_MILLIVOLTS },
    };
  },
};
