import { buildRecordFields } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { buildReadingSetFromSignals } from '../../../tests/support/buildReadingSetFromSignals';
import { openAccountWithHistory } from '../../../tests/support/openTestAccount';
import { findLastHealthySet, findUnitBaseline } from './healthySets';

const equipmentId = buildRecordFields().id;
const currentSet = buildReadingSet({ equipmentId, createdAt: '2027-06-01T10:00:00.000Z' });

function buildHealthySet(overrides = {}) {
  return buildReadingSetFromSignals({ equipmentId, isHealthy: true, ...overrides });
}

it('widens the range of three healthy sets by 2.8 K', async () => {
  const { database } = await openAccountWithHistory(
    [9, 10, 11].map((condenserTdK) => buildHealthySet({ condenserTdK })),
  );

  const { condenserTdK } = await findUnitBaseline(database, currentSet);

  expect(condenserTdK).toEqual({ min: expect.closeTo(6.2), max: expect.closeTo(13.8) });
});

it.each([
  ['the set itself', { id: currentSet.id }],
  ['a set that is not marked healthy', { isHealthy: false }],
  ['a deleted set', { deleted: true }],
  ['another unit', { equipmentId: buildRecordFields().id }],
  ['the other mode', { systemType: 'heat_pump_heating' }],
  ['another coil', { coilIndex: 2 }],
  ['another refrigerant', { refrigerantId: 'R-22' }],
  ['another metering device', { metering: 'fixed_orifice' }],
  ['invalid readings', { superheatK: -5 }],
  ['an inverter outside its test mode', { isInverterOutsideTestMode: true }],
])('does not count %s as the third healthy set', async (_description, overrides) => {
  const { database } = await openAccountWithHistory([
    buildHealthySet(),
    buildHealthySet(),
    buildHealthySet(overrides),
  ]);

  expect(await findUnitBaseline(database, currentSet)).toBeNull();
});

it('finds the newest healthy set before the given one', async () => {
  const healthySets = ['01', '05', '09'].map((month) =>
    buildHealthySet({ createdAt: `2027-${month}-01T10:00:00.000Z` }),
  );
  const { database } = await openAccountWithHistory(healthySets);

  expect(await findLastHealthySet(database, currentSet)).toEqual(healthySets[1]);
});
