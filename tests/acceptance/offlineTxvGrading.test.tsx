import { screen } from '@testing-library/react-native';
import { createTestAdapters, METRIC_REGION } from '../support/createTestAdapters';
import { renderApp } from '../support/renderApp';
import { gradeReadings, openTab, selectOption } from '../support/userActions';

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp(createTestAdapters({ region: METRIC_REGION }));
  await selectOption('TXV / EEV');
  await gradeReadings({ 'Liquid pressure': 2689, 'Liquid line': 38 });
});

afterEach(() => fetch.mockRestore());

it('grades R-410A subcooling against the assumed target', () => {
  expect(screen.getByRole('heading', { name: 'Charge reads slightly high' })).toBeOnTheScreen();
  expect(screen.getByText('7.9 K')).toBeOnTheScreen();
  expect(screen.getByText('target 5.6 K, assumed')).toBeOnTheScreen();
});

it('asks for the remaining readings before any change to the charge', () => {
  expect(
    screen.getByText('Before you change the charge, measure suction pressure, suction line, outdoor air.'),
  ).toBeOnTheScreen();
});

it('saves the set to History as manual', async () => {
  await openTab('History');

  expect(await screen.findByRole('button', { name: /Subcooling 7\.9/ })).toHaveTextContent(/R-410A · Manual/);
});

it('makes no network request', () => {
  expect(fetch).not.toHaveBeenCalled();
});
