import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { parseApiUrl } from '../../src/services/api/apiUrl';
import { appLifecycle } from '../../src/services/device/appLifecycle';
import type { BluetoothTransport } from '../../src/services/device/bluetoothTransport';
import { calculateSha256 } from '../../src/services/device/calculateSha256';
import type { Camera } from '../../src/services/device/camera';
import { createConnectivity } from '../../src/services/device/connectivity';
import type { DeviceAdapters } from '../../src/services/device/deviceAdapters';
import { photoLibrary } from '../../src/services/device/photoLibrary';
import { getRegion } from '../../src/services/device/region';
import { browserDatabaseFiles } from './browserDatabaseFiles';
import { browserDocumentFiles } from './browserDocumentFiles';
import { browserImageResizer } from './browserImageResizer';
import { browserPdfExporter } from './browserPdfExporter';
import { browserShareSheet } from './browserShareSheet';
import { fakeGeolocation } from './fakeGeolocation';
import { FakeMapView } from './FakeMapView';
import { FakeTimePicker } from './FakeTimePicker';

function doNothing(): void {}

/** The real adapters that work in a browser, and stand-ins for the others. */
export function createBrowserAdapters(bluetooth: BluetoothTransport, camera: Camera): DeviceAdapters {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    apiUrl,
    appLifecycle,
    backButton: { intercept: () => doNothing },
    bluetooth,
    calculateSha256,
    camera,
    connectivity: createConnectivity(apiUrl),
    createId: randomUUID,
    databaseFiles: browserDatabaseFiles,
    dialogs: { confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)) },
    display: { hideSplashScreen: doNothing, acquireWakeLock: doNothing, releaseWakeLock: doNothing },
    documentFiles: browserDocumentFiles,
    fetch,
    geolocation: fakeGeolocation,
    haptics: { playKeyPress: doNothing, playError: doNothing },
    imageResizer: browserImageResizer,
    keyValueStorage: AsyncStorage,
    pdfExporter: browserPdfExporter,
    photoLibrary,
    MapView: FakeMapView,
    region: getRegion(),
    secureStorage: AsyncStorage,
    shareSheet: browserShareSheet,
    systemLinks: {
      openAppSettings: () =>
        Promise.resolve(window.alert('On a phone, this opens the app’s page in Settings.')),
      openUrl: (url) => Promise.resolve(window.open(url)),
    },
    TimePicker: FakeTimePicker,
  };
}
