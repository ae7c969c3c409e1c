import { screen } from '@testing-library/react-native';
import { createTestAdapters, METRIC_REGION } from '../support/createTestAdapters';
import { renderPtTab } from '../support/ptActions';
import { enterNumber, pressButton } from '../support/userActions';

it('shows the critical point of R-744', async () => {
  await renderPtTab('R-744');

  await pressButton('Facts');

  expect(screen.getByText('Critical point')).toBeOnTheScreen();
  expect(screen.getByText('87.8 °F 1055.3 psig')).toBeOnTheScreen();
});

it('shows the dry-ice band of R-744', async () => {
  await renderPtTab('R-744');

  await pressButton('Facts');

  expect(screen.getByText('Dry-ice band')).toBeOnTheScreen();
  expect(screen.getByText('Below 60.4 psig')).toBeOnTheScreen();
});

it('also states both as absolute pressures in metric units', async () => {
  await renderPtTab('R-744', createTestAdapters({ region: METRIC_REGION }));

  await pressButton('Facts');

  expect(screen.getByText(/^7377 kPa absolute/)).toBeOnTheScreen();
  expect(screen.getByText(/^0 to 518 kPa absolute/)).toBeOnTheScreen();
});

it('raises the gauge limit of the dry-ice band with elevation', async () => {
  await renderPtTab('R-744');
  await enterNumber('Elevation', 5280);

  await pressButton('Facts');

  expect(screen.getByText('Below 63.0 psig')).toBeOnTheScreen();
});

it('shows no dry-ice band for another refrigerant', async () => {
  await renderPtTab('R-22');

  await pressButton('Facts');

  expect(screen.getByText('Critical point')).toBeOnTheScreen();
  expect(screen.queryByText('Dry-ice band')).toBeNull();
});
