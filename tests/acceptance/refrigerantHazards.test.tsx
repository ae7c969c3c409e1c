import { screen } from '@testing-library/react-native';
import { chooseRefrigerant, renderPtTab } from '../support/ptActions';
import { renderApp } from '../support/renderApp';
import { enterNumber, pressButton } from '../support/userActions';

async function startReadings(refrigerantId) {
  await renderApp();
  await chooseRefrigerant(refrigerantId);
  await pressButton('Start readings');
  await screen.findByRole('heading', { name: 'Live readings' });
}

it('warns of dry ice on the PT tab', async () => {
  await renderPtTab('R-744');

  await enterNumber('Pressure', 60);

  expect(screen.getByText('Dry ice can form')).toBeOnTheScreen();
});

it('warns of dry ice on Live readings', async () => {
  await startReadings('R-744');

  await enterNumber('Suction pressure', 60);

  expect(screen.getByText('Dry ice can form')).toBeOnTheScreen();
});

it('does not warn of dry ice above the band', async () => {
  await startReadings('R-744');

  await enterNumber('Suction pressure', 61);

  expect(screen.queryByText('Dry ice can form')).toBeNull();
});

it('names a flammable refrigerant in Measure setup', async () => {
  await renderApp();

  await chooseRefrigerant('R-290');

  expect(screen.getByText('Highly flammable')).toBeOnTheScreen();
});

it('opens the precautions for a toxic refrigerant from Live readings', async () => {
  await startReadings('R-717');

  await pressButton(/^Toxic and mildly flammable/);

  expect(screen.getByText(/burns eyes, skin and lungs/)).toBeOnTheScreen();
});
