import { screen } from '@testing-library/react-native';
import { buildReading, buildReadingSet } from '../support/buildReadingSet';
import { buildReadingSetFromSignals } from '../support/buildReadingSetFromSignals';
import { openResult } from '../support/openResult';
import { enterNumber, pressButton } from '../support/userActions';

it('quotes one value for one fault and against another', async () => {
  await openResult(buildReadingSetFromSignals({ superheatK: 15, subcoolingK: 2, evaporatorTdK: 23 }));

  expect(screen.getByLabelText('For: Subcooling is low at 3.6 °F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Against: Subcooling is low at 3.6 °F')).toBeOnTheScreen();
});

it('lists all checks of a fault from quick to long', async () => {
  await openResult(buildReadingSetFromSignals({ subcoolingK: 2 }));

  await pressButton('Show 3 more checks');

  const efforts = screen.getAllByText(/^(Quick|Medium|Long)$/).map(({ props }) => props.children);
  expect(efforts).toEqual(['Quick', 'Quick', 'Medium', 'Medium', 'Long', 'Long']);
});

it.each([
  ['the air split', { values: { supply_dry_bulb: 16.5 } }, '18.0 °F'],
  ['the steady-running reminder', {}, /15 minutes of steady running/],
  ['a provisional grade', { isSteadyState: false }, /^Provisional/],
  ['a warning', { superheatK: 0.5 }, /^Superheat is near zero/],
  ['the result "no fault"', {}, 'These readings show no fault'],
  [
    'the readings that the ranking lacked',
    { omittedSlots: ['outdoor_dry_bulb'] },
    'Not measured: outdoor air.',
  ],
  [
    'a deviation without a cause',
    { metering: 'fixed_orifice', superheatK: 9 },
    /too small to point to a cause/,
  ],
  [
    'the indoor coil as the condenser in heating',
    { systemType: 'heat_pump_heating', condenserTdK: 30 },
    'Low indoor airflow',
  ],
])('shows %s', async (_subject, overrides, expectedText) => {
  await openResult(buildReadingSetFromSignals(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("says when the unit's own baseline set the bands", async () => {
  const unitBaseline = {
    healthySetCount: 4,
    evaporatorTdK: { min: 15, max: 22 },
    condenserTdK: null,
    approachK: null,
  };

  await openResult(buildReadingSet({ unitBaseline }));

  expect(screen.getByText(/own baseline of 4 healthy/)).toBeOnTheScreen();
});

it('names a stale reading that the grade did not use', async () => {
  await openResult(buildReadingSet({ readings: [buildReading('liquid_pressure', 2689, { isStale: true })] }));

  expect(screen.getByText(/probe had dropped out: liquid pressure/)).toBeOnTheScreen();
});

it('grades again with a nameplate target entered on Result', async () => {
  await openResult(buildReadingSetFromSignals({ subcoolingK: 8 }));

  await enterNumber('Target subcooling', 14);

  expect(await screen.findByRole('heading', { name: 'Charge is on target' })).toBeOnTheScreen();
});

it('shows values without a grade or faults for refrigeration', async () => {
  await openResult(buildReadingSetFromSignals({ systemType: 'refrigeration', superheatK: 20 }));

  expect(screen.getByText('36.0 °F')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Charge|High|fault|Record my call/)).toHaveLength(0);
});

it("offers no edit on another technician's set", async () => {
  await openResult(
    buildReadingSetFromSignals({ createdBy: 'another-user', subcoolingK: 12, condenserTdK: 18 }),
  );

  expect(screen.getByRole('heading', { name: 'Overcharge' })).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /^(Answer|Enter the result|Notes|Record my call)/ }),
  ).toHaveLength(0);
});
