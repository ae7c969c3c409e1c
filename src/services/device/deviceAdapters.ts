import type { ComponentType } from 'react';
import type { Fetch } from '../api/apiClient';
import type { DatabaseFiles } from '../storage/database';
import type { KeyValueStorage } from '../storage/storedValue';
import type { AppLifecycle } from './appLifecycle';
import type { BackButton } from './backButton';
import type { BluetoothTransport } from './bluetoothTransport';
import type { CalculateSha256 } from './calculateSha256';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { MapViewProps } from './createMapView';
import type { Dialogs } from './dialogs';
import type { Display } from './display';
import type { DocumentFiles } from './documentFiles';
import type { Geolocation } from './geolocation';
import type { Haptics } from './haptics';
import type { ImageResizer } from './imageResizer';
import type { PdfExporter } from './pdfExporter';
import type { PhotoLibrary } from './photoLibrary';
import type { Region } from './region';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { SystemLinks } from './systemLinks';
import type { TimePickerProps } from './TimePicker';

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface DeviceAdapters {
  /** Without a trailing slash. */
  apiUrl: string;
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  bluetooth: BluetoothTransport;
  calculateSha256: CalculateSha256;
  camera: Camera;
  connectivity: Connectivity;
  createId: () => string;
  databaseFiles: DatabaseFiles;
  dialogs: Dialogs;
  display: Display;
  documentFiles: DocumentFiles;
  fetch: Fetch;
  geolocation: Geolocation;
  haptics: Haptics;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  pdfExporter: PdfExporter;
  photoLibrary: PhotoLibrary;
  /** null in a build without a Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
  region: Region;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  TimePicker: ComponentType<TimePickerProps>;
}
