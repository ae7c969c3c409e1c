import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { gradeReadings } from '../support/userActions';

// High head pressure with high subcooling fits overcharge and non-condensables equally.
beforeEach(async () => {
  await renderApp();
  await gradeReadings({
    'Suction pressure': 130,
    'Liquid pressure': 420,
    'Suction line': 55,
    'Liquid line': 98,
    'Return air': 76,
    'Return humidity': 50,
    'Outdoor air': 85,
  });
});

it('shows the Ambiguous banner with the same deciding measurement on both tied faults', () => {
  expect(screen.getAllByText('Ambiguous')).toHaveLength(2);
  expect(screen.root).toHaveTextContent(
    /Tied with non-condensables\. Deciding measurement:Standing pressure test/,
  );
  expect(screen.root).toHaveTextContent(/Tied with overcharge\. Deciding measurement:Standing pressure test/);
});

it('shows humidity as wet bulb, with no percent sign anywhere', () => {
  expect(screen.getByText('Return wet bulb')).toBeOnTheScreen();
  expect(screen.queryAllByText(/%/)).toHaveLength(0);
});
