import { screen } from '@testing-library/react-native';
import { createFakeFieldpieceClamp } from '../../dev/probes/fakeBroadcastProbes';
import { createFakeTesto } from '../../dev/probes/fakeTesto';
import { getTile, startReadingsWith } from '../support/probeActions';

jest.useFakeTimers();

beforeEach(() =>
  startReadingsWith([createFakeTesto('549i', () => 2689), createFakeFieldpieceClamp('red', () => 38)]),
);

it('shows a Testo probe and a Fieldpiece probe on one Live Readings screen', () => {
  expect(getTile('Liquid pressure')).toHaveTextContent(/2689kPa.*Red 549i/);
  expect(getTile('Liquid line')).toHaveTextContent(/38\.0°C.*Red JL3PC/);
});

it('combines the two brands into one subcooling', () => {
  expect(screen.getByText('7.9')).toBeOnTheScreen();
});

it('marks only the allow-listed probe as validated', () => {
  expect(screen.getByLabelText('Red 549i · validated')).toBeOnTheScreen();
  expect(screen.getByText('Red JL3PC · not validated')).toBeOnTheScreen();
});
