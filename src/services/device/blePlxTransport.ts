import { Linking, Platform } from 'react-native';
import { BleManager, ScanMode, State, type Device, type ScanOptions } from 'react-native-ble-plx';
import { findAndroidRestriction, requestAndroidPermissions } from './androidBluetoothAccess';
import { decodeBase64, openBlePlxConnection } from './blePlxConnection';
import type { Advertisement, BluetoothStatus, BluetoothTransport } from './bluetoothTransport';

const STATUS_BY_STATE: Record<State, BluetoothStatus> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

const ANDROID_SETTINGS_ACTIONS: Partial<Record<BluetoothStatus, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** By default iOS reports a device once and Android scans a tenth of the time, so broadcast probes go stale. */
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

function convertToAdvertisement(device: Device): Advertisement {
  return {
    deviceId: device.id,
    localName: device.localName ?? device.name ?? '',
    serviceUuids: device.serviceUUIDs ?? [],
    manufacturerData: decodeBase64(device.manufacturerData),
    rssiDbm: device.rssi,
  };
}

export function createBlePlxTransport(): BluetoothTransport {
  let manager: BleManager | undefined;
  let androidPermissionRequest: Promise<void> | undefined;

  /** Constructing BleManager shows the iOS permission prompt, so it is deferred to the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  async function resolveStatus(state: State): Promise<BluetoothStatus> {
    if (Platform.OS !== 'android' || state === State.Unsupported) {
      return STATUS_BY_STATE[state];
    }
    // Once per launch: the prompt backgrounds the app, and the return to the foreground would show it again.
    androidPermissionRequest ??= requestAndroidPermissions(Platform.Version);
    await androidPermissionRequest;
    return (await findAndroidRestriction(Platform.Version)) ?? STATUS_BY_STATE[state];
  }

  return {
    watchStatus(onStatus) {
      let latestState: State | undefined;
      const subscription = getManager().onStateChange((state) => {
        latestState = state;
        void resolveStatus(state).then((status) => {
          if (state === latestState) {
            onStatus(status);
          }
        });
      }, true);
      return () => {
        latestState = undefined;
        subscription.remove();
      };
    },

    openSettings(status) {
      const action = Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[status] : undefined;
      return action ? Linking.sendIntent(action) : Linking.openSettings();
    },

    startScan({ onAdvertisement, onFailure }) {
      // No service filter: broadcast probes advertise no service.
      getManager()
        .startDeviceScan(null, SCAN_OPTIONS, (_error, device) =>
          device ? onAdvertisement(convertToAdvertisement(device)) : onFailure(),
        )
        .catch(onFailure);
      return () => void getManager().stopDeviceScan();
    },

    connect: (deviceId, options) => openBlePlxConnection(getManager(), deviceId, options),
  };
}
