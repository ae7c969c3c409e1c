import { Platform } from 'react-native';
import type { DeviceAdapters } from '../src/services/device/deviceAdapters';
import { createDeviceServices, type DeviceServices } from '../src/services/deviceServices';
import { createBrowserAdapters } from './device/createBrowserAdapters';

/** The app's services, and the stand-ins that the dev panel controls. */
export interface DevEnvironment {
  services: DeviceServices;
}

async function createPlatformAdapters(): Promise<DeviceAdapters> {
  if (Platform.OS === 'web') {
    return createBrowserAdapters();
  }
  // Imported on demand, because some native libraries throw when a browser imports them.
  const { createNativeAdapters } = await import('../src/services/device/createNativeAdapters');
  return createNativeAdapters();
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const adapters = await createPlatformAdapters();
  return { services: createDeviceServices(adapters) };
}
