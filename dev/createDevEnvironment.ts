import { Platform } from 'react-native';
import type { DeviceAdapters } from '../src/services/device/deviceAdapters';
import { createDeviceServices, type DeviceServices } from '../src/services/deviceServices';
import { createBrowserCamera } from './device/browserCamera';
import { createBrowserAdapters } from './device/createBrowserAdapters';
import type { FakeCamera } from './device/fakeCamera';
import { createFakeNetwork, type FakeNetwork } from './device/fakeNetwork';
import { createProbeSimulation, type ProbeSimulation } from './probes/probeSimulation';

/** The app's services, and the stand-ins that the dev panel controls. */
export interface DevEnvironment {
  services: DeviceServices;
  network: FakeNetwork;
  /** Only the browser preview uses it. A phone reads real probes. */
  probeSimulation: ProbeSimulation;
  /** Only the browser preview uses it. */
  camera: FakeCamera;
}

async function createPlatformAdapters(
  probeSimulation: ProbeSimulation,
  camera: FakeCamera,
): Promise<DeviceAdapters> {
  if (Platform.OS === 'web') {
    return createBrowserAdapters(probeSimulation.transport, camera);
  }
  // Imported on demand, because some native libraries throw when a browser imports them.
  const { createNativeAdapters } = await import('../src/services/device/createNativeAdapters');
  return createNativeAdapters();
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const probeSimulation = createProbeSimulation();
  const camera = createBrowserCamera();
  const adapters = await createPlatformAdapters(probeSimulation, camera);
  const network = createFakeNetwork(adapters.fetch, adapters.connectivity);
  return {
    camera,
    network,
    probeSimulation,
    services: createDeviceServices({ ...adapters, ...network.adapters }),
  };
}
