import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/services/deviceServices';
import { registerCleanup } from '../support/cleanup';
import { createTestAdapters } from '../support/createTestAdapters';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

beforeEach(() => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => consoleError.mockRestore());
});

it('launches on a retry after the database failed to open', async () => {
  const adapters = createTestAdapters();
  jest.spyOn(adapters.databaseFiles, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  const services = createDeviceServices(adapters);
  registerCleanup(services.close);
  render(<App services={services} />);
  await screen.findByText('Could not open your records');

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Start readings' })).toBeOnTheScreen();
});

it('recovers from an error in a screen', async () => {
  const { adapters } = await renderApp();
  adapters.display.acquireWakeLock.mockImplementationOnce(() => {
    throw new Error('native module failed');
  });
  await pressButton('Start readings');
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Start readings' })).toBeOnTheScreen();
});

it('queries no reading set until History is opened', async () => {
  const adapters = createTestAdapters();
  const connection = await adapters.databaseFiles.open('local.db');
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');
  const hasQueriedSets = () => getAllAsync.mock.calls.some(([sql]) => sql.includes('reading_sets'));

  await renderApp({ ...adapters, databaseFiles: { open: async () => connection } });
  expect(hasQueriedSets()).toBe(false);

  await openTab('History');
  await screen.findByText('No readings yet');
  expect(hasQueriedSets()).toBe(true);
});
