import type { Advertisement, CharacteristicId } from '../../src/services/device/bluetoothTransport';
import { createDataView } from '../../src/services/probes/drivers/bytes';
import { STANDARD_GATT } from '../../src/services/probes/drivers/standardGatt';

/** Returns what a sensor measures now, in SI units. null: the sensor is unplugged or out of its range. */
export type FakeSensor = () => number | null;

export interface FakeCharacteristic {
  id: CharacteristicId;
  readValue?: () => Uint8Array;
  descriptor?: Uint8Array;
  handleWrite?: (value: Uint8Array) => void;
}

export interface FakeGattServer {
  characteristics: FakeCharacteristic[];
  /** Called once per report interval. */
  sendReport?: () => void;
}

export type SendNotification = (id: CharacteristicId, value: Uint8Array) => void;

/** The peripheral side of a probe protocol. */
export interface FakeProbe {
  deviceId: string;
  label: string;
  createAdvertisement: () => Partial<Advertisement>;
  /** Creates the state of one connection. A broadcast probe has none. */
  createGattServer?: (sendNotification: SendNotification) => FakeGattServer;
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function encodeBytes(byteLength: number, writeFields: (view: DataView) => void): Uint8Array {
  const bytes = new Uint8Array(byteLength);
  writeFields(createDataView(bytes));
  return bytes;
}

export function createDeviceInformation(model: string, firmware: string): FakeCharacteristic[] {
  return [
    { id: STANDARD_GATT.model, readValue: () => encodeText(model) },
    { id: STANDARD_GATT.firmware, readValue: () => encodeText(firmware) },
    { id: STANDARD_GATT.batteryLevel, readValue: () => Uint8Array.of(74) },
  ];
}

export function completeAdvertisement(fields: Partial<Advertisement>): Advertisement {
  return {
    deviceId: '',
    localName: '',
    serviceUuids: [],
    manufacturerData: new Uint8Array(),
    rssiDbm: -60,
    ...fields,
  };
}
