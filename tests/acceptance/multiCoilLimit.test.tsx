import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Multi-coil');
  while (!screen.queryByText('Coil 12')) {
    await pressButton('Add coil');
  }
});

it('refuses a 13th coil and names the limit', async () => {
  await pressButton('Add coil');

  expect(screen.getByText(/^The limit is 12 coils/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Coil \d+$/)).toHaveLength(12);
});

it('accepts another coil after one is removed', async () => {
  await pressButton('Coil 5');
  await pressButton('Remove this coil');
  await screen.findByText('Coils · 11 of 12');

  await pressButton('Add coil');

  expect(screen.getByText('Coils · 12 of 12')).toBeOnTheScreen();
});
