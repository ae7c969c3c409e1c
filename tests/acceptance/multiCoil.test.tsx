import { screen } from '@testing-library/react-native';
import { createFakeFieldpieceClamp } from '../../dev/probes/fakeBroadcastProbes';
import { createFakeTesto } from '../../dev/probes/fakeTesto';
import { listReadingSets } from '../../src/services/history/listReadingSets';
import {
  acceptSuggestions,
  advanceTime,
  getTile,
  openProbesScreen,
  startReadingsNear,
} from '../support/probeActions';
import { enterNumber, pressButton, typeText } from '../support/userActions';

jest.useFakeTimers();

function startMultiCoil(fakeProbes = []) {
  return startReadingsNear(fakeProbes, 'Multi-coil');
}

it('shares an air reading with every coil', async () => {
  await startMultiCoil();

  await enterNumber('Outdoor air', 35);
  await pressButton('Coil 2');

  expect(getTile('Outdoor air')).toHaveTextContent(/35°C/);
});

it('saves only the measured coil, with its index and name', async () => {
  const { services } = await startMultiCoil();
  await enterNumber('Outdoor air', 35);
  await pressButton('Coil 2');
  await enterNumber('Suction pressure', 900);
  await typeText('Coil name', 'Circuit B');
  await pressButton('Back');

  await pressButton('Save 1 coil');
  await screen.findByRole('heading', { name: 'Coil results' });

  const { database } = services.sessionStore.state.getState().session.account;
  expect(await listReadingSets(database, {})).toMatchObject([{ coilIndex: 2, coilName: 'Circuit B' }]);
});

it('keeps the values of a coil when the probes move to the next one', async () => {
  let liquidLineC = 38;
  await startMultiCoil([
    createFakeTesto('549i', () => 2689),
    createFakeFieldpieceClamp('red', () => liquidLineC),
  ]);
  await pressButton('Coil 1');
  await openProbesScreen();
  await acceptSuggestions();
  await pressButton('Back');

  await pressButton('Coil 2');
  await pressButton('Move probes to this coil');
  liquidLineC = 43;
  await advanceTime(3000);
  await pressButton('Back');

  expect(getTile('Coil 1')).toHaveTextContent(/SC7\.9K.*Held/);
  expect(getTile('Coil 2')).toHaveTextContent(/SC2\.9K.*Live/);
});

it('leaves nothing unsaved after the air readings are saved with the second coil', async () => {
  const { adapters } = await startMultiCoil();
  await enterNumber('Outdoor air', 35);
  await pressButton('Coil 2');
  await enterNumber('Suction pressure', 900);
  await pressButton('Back');
  await pressButton('Save 1 coil');
  await screen.findByRole('heading', { name: 'Coil results' });
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Start readings');

  expect(adapters.dialogs.confirm).not.toHaveBeenCalled();
});

it('offers to resume an air reading that was typed after the first coil was removed', async () => {
  await startMultiCoil();
  await pressButton('Coil 1');
  await pressButton('Remove this coil');
  await screen.findByText('Coils · 1 of 12');

  await enterNumber('Outdoor air', 35);
  await pressButton('Back');

  expect(screen.getByText('Resume these readings?')).toBeOnTheScreen();
});
