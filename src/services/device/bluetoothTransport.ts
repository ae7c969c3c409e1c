/** `location_off`: Android 11 and earlier deliver no scan results while location services are off. */
export type BluetoothStatus = 'unknown' | 'ready' | 'off' | 'denied' | 'location_off' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  /** Empty until the scan response has arrived. */
  localName: string;
  /** 128-bit, in lower case. */
  serviceUuids: readonly string[];
  /** Includes the two company id bytes. Empty if the device sends none. */
  manufacturerData: Uint8Array;
  rssiDbm: number | null;
}

export interface CharacteristicId {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface GattConnection {
  hasCharacteristic: (id: CharacteristicId) => boolean;
  readValue: (id: CharacteristicId) => Promise<Uint8Array>;
  readDescriptor: (id: CharacteristicId, descriptorUuid: string) => Promise<Uint8Array>;
  readRssiDbm: () => Promise<number | null>;
  /** Writes with response if the characteristic supports that, and otherwise without. */
  writeValue: (id: CharacteristicId, value: Uint8Array) => Promise<void>;
  /** The subscription ends with the connection. */
  subscribe: (id: CharacteristicId, onValue: (value: Uint8Array) => void) => void;
}

export interface ConnectOptions {
  /** Requested on Android. iOS negotiates the MTU itself. */
  mtu?: number;
  /** Aborting cancels a pending attempt, or removes every subscription and disconnects. */
  signal: AbortSignal;
  /** Called when the device disconnects or a subscription fails, and never after `signal` has aborted. */
  onDisconnect: () => void;
}

export interface ScanListener {
  onAdvertisement: (advertisement: Advertisement) => void;
  /** The scan could not start or has ended. */
  onFailure: () => void;
}

/** The Bluetooth LE central. Creating it does not start Bluetooth; the first `watchStatus` call does. */
export interface BluetoothTransport {
  /** Reports the current status and each change. May show the permission prompt. Returns the unsubscribe function. */
  watchStatus: (onStatus: (status: BluetoothStatus) => void) => () => void;
  /** Opens the system screen on which the user can resolve `status`. */
  openSettings: (status: BluetoothStatus) => Promise<void>;
  /** Only one scan can run at a time. Returns the function that stops it. */
  startScan: (listener: ScanListener) => () => void;
  /** Resolves after service discovery. It has no timeout of its own: abort `options.signal`. */
  connect: (deviceId: string, options: ConnectOptions) => Promise<GattConnection>;
}
