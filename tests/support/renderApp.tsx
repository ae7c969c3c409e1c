import { render, screen } from '@testing-library/react-native';
import { FakeMapView } from '../../dev/device/FakeMapView';
import { FakeTimePicker } from '../../dev/device/FakeTimePicker';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/services/deviceServices';
import { createAccountServices, LOCAL_IDENTITY } from '../../src/services/session/accountServices';
import { putRecords } from '../../src/services/storage/recordTables';
import { registerCleanup } from './cleanup';
import { createTestAdapters } from './createTestAdapters';

/** Launches the whole app. Launching again with the same `adapters` is a restart of the same phone. */
export async function renderApp(adapters = createTestAdapters()) {
  // createTestAdapters also runs in plain Node, so it cannot import components.
  const services = createDeviceServices({ MapView: FakeMapView, TimePicker: FakeTimePicker, ...adapters });
  const { unmount } = render(<App services={services} />);
  let isRunning = true;

  async function closeApp() {
    if (isRunning) {
      isRunning = false;
      unmount();
      await services.close();
    }
  }

  async function restartApp() {
    await closeApp();
    return renderApp(adapters);
  }

  registerCleanup(closeApp);
  await screen.findByLabelText('Settings');
  return { adapters, services, closeApp, restartApp };
}

/** Launches the app with `readingSets` in the signed-out History. */
export async function renderAppWithHistory(readingSets, adapters = createTestAdapters()) {
  const account = await createAccountServices(adapters, LOCAL_IDENTITY);
  await putRecords(account.database, 'reading_set', readingSets);
  await account.close();
  return renderApp(adapters);
}
