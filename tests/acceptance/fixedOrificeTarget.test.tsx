import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterReadings, gradeReadings, pressButton, selectOption } from '../support/userActions';

// The wet bulb is 66.7 °F, so the target is (3 × 66.7 − 80 − 95) / 2 = 12.5 °F.
const AIR_READINGS = { 'Return air': 80, 'Return humidity': 50, 'Outdoor air': 95 };

beforeEach(async () => {
  await renderApp();
  await selectOption('Fixed orifice');
});

it('shows the target superheat from the three air readings', async () => {
  await gradeReadings(AIR_READINGS);

  expect(screen.getByText('target 12.5 °F')).toBeOnTheScreen();
});

it('shows the target superheat before Grade', async () => {
  await pressButton('Start readings');

  await enterReadings(AIR_READINGS);

  expect(screen.getByText('Target superheat 12.5 °F')).toBeOnTheScreen();
});

it('reads superheat far above the target as a low charge', async () => {
  await gradeReadings({ ...AIR_READINGS, 'Suction pressure': 118, 'Suction line': 65 });

  expect(screen.getByRole('heading', { name: 'Charge reads low' })).toBeOnTheScreen();
});

it('does not grade against a target below the chart', async () => {
  await gradeReadings({ ...AIR_READINGS, 'Return humidity': 20 });

  expect(screen.getByText(/^Target out of chart range — do not grade/)).toBeOnTheScreen();
});
