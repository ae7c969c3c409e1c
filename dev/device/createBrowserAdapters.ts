import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appLifecycle } from '../../src/services/device/appLifecycle';
import type { BluetoothTransport } from '../../src/services/device/bluetoothTransport';
import { databaseFiles } from '../../src/services/device/databaseFiles';
import type { DeviceAdapters } from '../../src/services/device/deviceAdapters';
import { getRegion } from '../../src/services/device/region';
import { browserShareSheet } from './browserShareSheet';
import { fakeGeolocation } from './fakeGeolocation';

function doNothing(): void {}

/** The real adapters that work in a browser, and stand-ins for the others. */
export function createBrowserAdapters(bluetooth: BluetoothTransport): DeviceAdapters {
  return {
    appLifecycle,
    backButton: { intercept: () => doNothing },
    bluetooth,
    createId: randomUUID,
    databaseFiles,
    dialogs: { confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)) },
    display: { hideSplashScreen: doNothing, acquireWakeLock: doNothing, releaseWakeLock: doNothing },
    geolocation: fakeGeolocation,
    haptics: { playKeyPress: doNothing, playError: doNothing },
    keyValueStorage: AsyncStorage,
    region: getRegion(),
    shareSheet: browserShareSheet,
    systemLinks: {
      openAppSettings: () =>
        Promise.resolve(window.alert('On a phone, this opens the app’s page in Settings.')),
      openUrl: (url) => Promise.resolve(window.open(url)),
    },
  };
}
