import { Platform } from 'react-native';
import type { DeviceAdapters } from '../src/services/device/deviceAdapters';
import { createDeviceServices, type DeviceServices } from '../src/services/deviceServices';
import { createBrowserAdapters } from './device/createBrowserAdapters';
import { createFakeNetwork, type FakeNetwork } from './device/fakeNetwork';
import { createProbeSimulation, type ProbeSimulation } from './probes/probeSimulation';

/** The app's services, and the stand-ins that the dev panel controls. */
export interface DevEnvironment {
  services: DeviceServices;
  network: FakeNetwork;
  /** Only the browser preview uses it. A phone reads real probes. */
  probeSimulation: ProbeSimulation;
}

async function createPlatformAdapters(probeSimulation: ProbeSimulation): Promise<DeviceAdapters> {
  if (Platform.OS === 'web') {
    return createBrowserAdapters(probeSimulation.transport);
  }
  // Imported on demand, because some native libraries throw when a browser imports them.
  const { createNativeAdapters } = await import('../src/services/device/createNativeAdapters');
  return createNativeAdapters();
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const probeSimulation = createProbeSimulation();
  const adapters = await createPlatformAdapters(probeSimulation);
  const network = createFakeNetwork(adapters.fetch, adapters.connectivity);
  return { network, probeSimulation, services: createDeviceServices({ ...adapters, ...network.adapters }) };
}
