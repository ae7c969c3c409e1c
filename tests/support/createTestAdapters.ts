import { randomUUID } from 'node:crypto';
import { createNodePhotoAdapters } from '../../dev/device/createNodePhotoAdapters';
import { fakeGeolocation } from '../../dev/device/fakeGeolocation';
import { createFakeKeyValueStorage } from '../../dev/device/fakeKeyValueStorage';
import { createNodeDatabaseFiles } from '../../dev/device/nodeDatabaseFiles';
import { createFakeBluetoothTransport } from '../../dev/probes/fakeBluetoothTransport';
import { createTemporaryDirectory } from './cleanup';

export const METRIC_REGION = { unitSystem: 'metric', decimalSeparator: '.' };

/** A subscription source whose events the test sends with `emit`. */
export function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

/** The adapters of a phone with a fresh install. Dialogs are confirmed. */
export function createTestAdapters(overrides = {}) {
  const backPresses = createEventSource();
  return {
    apiUrl: 'http://api.invalid',
    appLifecycle: createEventSource(),
    backButton: { intercept: backPresses.subscribe, press: backPresses.emit },
    bluetooth: createFakeBluetoothTransport(),
    connectivity: createEventSource(),
    createId: randomUUID,
    databaseFiles: createNodeDatabaseFiles(createTemporaryDirectory()),
    dialogs: { confirm: jest.fn().mockResolvedValue(true) },
    display: { hideSplashScreen: jest.fn(), acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn() },
    fetch: jest.fn().mockRejectedValue(new TypeError('Network request failed')),
    geolocation: fakeGeolocation,
    haptics: { playKeyPress: jest.fn(), playError: jest.fn() },
    keyValueStorage: createFakeKeyValueStorage(),
    pdfExporter: { sharePdf: jest.fn().mockResolvedValue(undefined), deleteFiles: jest.fn() },
    region: { unitSystem: 'imperial', decimalSeparator: '.' },
    secureStorage: createFakeKeyValueStorage(),
    shareSheet: {
      shareCsv: jest.fn().mockResolvedValue(undefined),
      shareLink: jest.fn().mockResolvedValue(undefined),
    },
    systemLinks: {
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(true),
    },
    ...createNodePhotoAdapters(),
    ...overrides,
  };
}
