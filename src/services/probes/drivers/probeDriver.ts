import type { Advertisement, CharacteristicId, GattConnection } from '../../device/bluetoothTransport';
import type { Channel } from '../channels';

/** The fields of a probe that its advertisement contains. */
export interface ProbeDescription {
  /** The name on the housing, such as "549i". */
  productName: string;
  /** The model string that the allow-list compares. A driver that reads it over GATT emits it later. */
  model?: string;
  serial?: string;
  channels: Channel[];
}

export type Battery = { percent: number } | { millivolts: number };

/** SI values by channel key, before the range check. null: the probe reports that the channel has no value. */
export type ChannelValues = Record<string, number | null>;

export interface ProbeUpdate {
  values?: ChannelValues;
  battery?: Battery;
  rssiDbm?: number | null;
  model?: string;
  /** null: the firmware version could not be read. */
  firmware?: string | null;
}

export interface StreamContext {
  /** The advertisement that `identifyProbe` accepted. */
  advertisement: Advertisement;
  connection: GattConnection;
  /** Aborts when the connection ends. */
  signal: AbortSignal;
  emitUpdate: (update: ProbeUpdate) => void;
}

interface BaseDriver {
  brand: string;
  /** Returns undefined for another brand's device and for an unsupported model. */
  identifyProbe: (advertisement: Advertisement) => ProbeDescription | undefined;
}

/** The probe sends its values in advertisements and is never connected. */
export interface BroadcastDriver extends BaseDriver {
  linkType: 'broadcast';
  decodeAdvertisement: (advertisement: Advertisement) => ProbeUpdate;
}

export interface GattDriver extends BaseDriver {
  linkType: 'gatt';
  /** A device without it only resembled this brand. Nothing is written to such a device. */
  requiredCharacteristic: CharacteristicId;
  mtu?: number;
  /** The driver may change a stored setting, so it connects only to probes that the technician has chosen. */
  writesSettings?: boolean;
  /** Emits the identity, then values until the connection ends. A rejection causes a reconnect. */
  startStream: (context: StreamContext) => Promise<void>;
}

export type ProbeDriver = BroadcastDriver | GattDriver;
