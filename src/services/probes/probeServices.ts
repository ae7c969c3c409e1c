import type { TFunction } from 'i18next';
import type { DeviceAdapters } from '../device/deviceAdapters';
import type { MeasurementStore } from '../measurement/measurementStore';
import { createProbeFeed, type ProbeFeed } from '../measurement/probeFeed';
import { createStoredValue } from '../storage/storedValue';
import { knownProbeSchema } from './knownProbes';
import { createProbeManager, type ProbeManager } from './probeManager';

export interface ProbeServices {
  probeManager: ProbeManager;
  probeFeed: ProbeFeed;
  closeProbes: () => void;
}

export function createProbeServices(
  adapters: Pick<DeviceAdapters, 'appLifecycle' | 'bluetooth' | 'keyValueStorage'>,
  measurementStore: MeasurementStore,
  t: TFunction,
): ProbeServices {
  const probeManager = createProbeManager({
    transport: adapters.bluetooth,
    storage: createStoredValue(adapters.keyValueStorage, 'knownProbes', knownProbeSchema.array()),
    formatName: (role, productName) => t(`probes.suggestedNames.${role}`, { productName }),
  });
  const unsubscribe = adapters.appLifecycle.subscribe(probeManager.setForeground);

  return {
    probeManager,
    probeFeed: createProbeFeed(probeManager, measurementStore),
    closeProbes() {
      unsubscribe();
      probeManager.releaseAllLinks();
    },
  };
}
