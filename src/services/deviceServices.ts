import type { i18n as I18n } from 'i18next';
import type { ApiClient } from './api/apiClient';
import type { DeviceAdapters } from './device/deviceAdapters';
import { createI18n } from './i18n/createI18n';
import { createMeasurementStore, type MeasurementStore } from './measurement/measurementStore';
import { createProbeServices, type ProbeServices } from './probes/probeServices';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createSharePublisher, type SharePublisher } from './sharing/sharePublisher';
import { createVacuumRecorder, type VacuumRecorder } from './vacuum/vacuumRecorder';

/** The services that live as long as the app. */
export interface DeviceServices extends DeviceAdapters, ProbeServices {
  i18n: I18n;
  measurementStore: MeasurementStore;
  /** For the routes that need no token. A signed-in member's client is in CrewServices. */
  publicApi: ApiClient;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  sharePublisher: SharePublisher;
  vacuumRecorder: VacuumRecorder;
  /** Reads the stored state that the first screen needs. It makes no network call. */
  load: () => Promise<void>;
  /** Stops all timers and connections, and closes the databases. */
  close: () => Promise<void>;
}

export function createDeviceServices(adapters: DeviceAdapters): DeviceServices {
  const settingsStore = createSettingsStore(adapters.keyValueStorage, adapters.region);
  const measurementStore = createMeasurementStore(adapters.keyValueStorage);
  const i18n = createI18n();
  const probeServices = createProbeServices(adapters, measurementStore, i18n.t);
  const sessionStore = createSessionStore(adapters);
  const sharePublisher = createSharePublisher({
    ...adapters,
    ...probeServices,
    measurementStore,
    sessionStore,
  });

  // The draft's values outlive a change of account. Its site and equipment belong to one company.
  sessionStore.state.subscribe(({ session }, previousState) => {
    if (previousState.session && previousState.session.account !== session?.account) {
      measurementStore.updateSetup({ siteId: null, equipmentId: null });
    }
  });

  return {
    ...adapters,
    ...probeServices,
    i18n,
    measurementStore,
    publicApi: sessionStore.publicApi,
    sessionStore,
    settingsStore,
    sharePublisher,
    vacuumRecorder: createVacuumRecorder(measurementStore),
    async load() {
      await Promise.all([settingsStore.load(), measurementStore.load(), probeServices.probeManager.load()]);
      await sessionStore.load();
    },
    async close() {
      sharePublisher.close();
      probeServices.closeProbes();
      await sessionStore.close();
    },
  };
}
