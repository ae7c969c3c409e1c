import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { createBlePlxTransport } from './blePlxTransport';
import { databaseFiles } from './databaseFiles';
import type { DeviceAdapters } from './deviceAdapters';
import { dialogs } from './dialogs';
import { display } from './display';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { getRegion } from './region';
import { shareSheet } from './shareSheet';
import { systemLinks } from './systemLinks';

export function createNativeAdapters(): DeviceAdapters {
  return {
    appLifecycle,
    backButton,
    bluetooth: createBlePlxTransport(),
    createId: randomUUID,
    databaseFiles,
    dialogs,
    display,
    geolocation,
    haptics,
    keyValueStorage: AsyncStorage,
    region: getRegion(),
    shareSheet,
    systemLinks,
  };
}
