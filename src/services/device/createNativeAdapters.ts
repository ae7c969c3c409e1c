import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { parseApiUrl } from '../api/apiUrl';
import { parseMapboxToken } from '../geo/mapbox';
import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { createBlePlxTransport } from './blePlxTransport';
import { calculateSha256 } from './calculateSha256';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createMapView } from './createMapView';
import { databaseFiles } from './databaseFiles';
import type { DeviceAdapters } from './deviceAdapters';
import { dialogs } from './dialogs';
import { display } from './display';
import { documentFiles } from './documentFiles';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { pdfExporter } from './pdfExporter';
import { photoLibrary } from './photoLibrary';
import { getRegion } from './region';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { systemLinks } from './systemLinks';
import { TimePicker } from './TimePicker';

export function createNativeAdapters(): DeviceAdapters {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const mapboxToken = parseMapboxToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

  return {
    apiUrl,
    appLifecycle,
    backButton,
    bluetooth: createBlePlxTransport(),
    calculateSha256,
    camera,
    connectivity: createConnectivity(apiUrl),
    createId: randomUUID,
    databaseFiles,
    dialogs,
    display,
    documentFiles,
    fetch,
    geolocation,
    haptics,
    imageResizer,
    keyValueStorage: AsyncStorage,
    pdfExporter,
    photoLibrary,
    MapView: mapboxToken === null ? null : createMapView(mapboxToken),
    region: getRegion(),
    secureStorage,
    shareSheet,
    systemLinks,
    TimePicker,
  };
}
