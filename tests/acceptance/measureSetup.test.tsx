import { screen } from '@testing-library/react-native';
import { createTestAdapters } from '../support/createTestAdapters';
import { chooseRefrigerant } from '../support/ptActions';
import { renderApp } from '../support/renderApp';
import {
  enterNumber,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/userActions';

it.each(['410a', 'R 410-A'])('finds R-410A for the query %j', async (query) => {
  await renderApp();
  await pressButton(/^Refrigerant,/);

  await typeText('Search refrigerants', query);

  expect(screen.getByRole('radio', { name: /^R-/ })).toHaveAccessibleName('R-410A');
});

it('lists a recent refrigerant first', async () => {
  await renderApp();
  await chooseRefrigerant('R-448A');

  await pressButton(/^Refrigerant,/);

  expect(screen.getAllByRole('radio', { name: /^R-/ })[0]).toHaveAccessibleName('R-448A, Recent');
});

it('remembers system, metering device, refrigerant and elevation after a restart', async () => {
  const { restartApp } = await renderApp();
  await selectOption('Heat pump, heating');
  await selectOption('Fixed orifice');
  await chooseRefrigerant('R-22');
  await enterNumber('Elevation', 5280);

  await restartApp();

  expect(screen.getByRole('radio', { name: 'Heat pump, heating' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Fixed orifice' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Refrigerant, R-22' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Elevation, 5280 ft' })).toBeOnTheScreen();
});

it('does not carry the target, label or inverter switch over to the next unit', async () => {
  await renderApp();
  await enterNumber('Target subcooling', 14);
  await typeText('Label', 'Attic unit');
  await toggleSwitch(/^Inverter/);

  await pressButton('Start readings');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Target subcooling, 10 °F, Assumed/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('');
  expect(screen.getByRole('switch', { name: /^Inverter/ })).not.toBeChecked();
});

it('does not use a cooling target in heating', async () => {
  await renderApp();
  await enterNumber('Target subcooling', 14);

  await selectOption('Heat pump, heating');

  expect(screen.getByText('Assumed. Check the heating chart.')).toBeOnTheScreen();
});

it("fills the elevation from the phone's location", async () => {
  await renderApp();
  await pressButton(/^Elevation/);

  await pressButton('Use my location');

  expect(await screen.findByRole('button', { name: 'Elevation, 5279 ft' })).toBeOnTheScreen();
});

it('offers the phone settings when location is denied', async () => {
  const geolocation = { getCurrentPosition: async () => ({ status: 'denied' }) };
  const { adapters } = await renderApp(createTestAdapters({ geolocation }));
  await pressButton(/^Elevation/);

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(adapters.systemLinks.openAppSettings).toHaveBeenCalled();
});

it('recalculates the typed values when the refrigerant is corrected during readings', async () => {
  await renderApp();
  await pressButton('Start readings');
  await enterNumber('Suction pressure', 68.6);

  await pressButton('Edit setup');
  await chooseRefrigerant('R-22');
  await pressButton('Done');

  expect(await screen.findByText('Evaporating 40.0 °F')).toBeOnTheScreen();
});

it('pairs psig with °C when the pressure unit is set on its own', async () => {
  await renderApp();
  await openTab('Settings');
  await selectOption('Metric (°C, m)');
  await selectOption('psig');
  await openTab('Measure');
  await pressButton('Start readings');

  await enterNumber('Suction pressure', 108);

  expect(screen.getByText('Evaporating 1.8 °C')).toBeOnTheScreen();
});
