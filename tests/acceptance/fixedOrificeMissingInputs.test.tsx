import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterNumber, gradeReadings, pressButton, selectOption } from '../support/userActions';

async function gradeFixedOrifice(airReadings) {
  await renderApp();
  await selectOption('Fixed orifice');
  await gradeReadings({ 'Suction pressure': 118, 'Suction line': 52, ...airReadings });
}

it('does not grade the charge without return humidity', async () => {
  await gradeFixedOrifice({ 'Return air': 80, 'Outdoor air': 95 });

  expect(screen.getByRole('heading', { name: 'Charge not graded' })).toBeOnTheScreen();
  expect(screen.getByText('Need return humidity.')).toBeOnTheScreen();
});

it('lists every missing input', async () => {
  await gradeFixedOrifice({});

  expect(screen.getByText('Need return air, return humidity, outdoor air.')).toBeOnTheScreen();
});

it('grades the saved set once the missing reading is added', async () => {
  await gradeFixedOrifice({ 'Return air': 80, 'Outdoor air': 95 });

  await pressButton('Add readings');
  await pressButton('Add a reading');
  await enterNumber('Return humidity', 50);
  await pressButton(/See result/);

  expect(await screen.findByRole('heading', { name: 'Charge is on target' })).toBeOnTheScreen();
});
