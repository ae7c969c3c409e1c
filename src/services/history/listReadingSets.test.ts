import dayjs from 'dayjs';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openAccountWithHistory } from '../../../tests/support/openTestAccount';
import { listReadingSets } from './listReadingSets';

async function listLabels(overrides, filter) {
  const { database } = await openAccountWithHistory(overrides.map(buildReadingSet));
  return (await listReadingSets(database, filter)).map(({ label }) => label);
}

const createSetAt = (localTime) => ({ label: localTime, createdAt: dayjs(localTime).toISOString() });

it('lists the newest set first', async () => {
  expect(await listLabels(['2027-01-04', '2027-01-06'].map(createSetAt), {})).toEqual([
    '2027-01-06',
    '2027-01-04',
  ]);
});

it('omits deleted sets', async () => {
  expect(await listLabels([{ deleted: true }], {})).toEqual([]);
});

it('pages through sets with equal timestamps without a gap or a repeat', async () => {
  const { database } = await openAccountWithHistory([
    buildReadingSet(),
    buildReadingSet(),
    buildReadingSet(),
  ]);

  const firstPage = await listReadingSets(database, {}, undefined, 2);
  const secondPage = await listReadingSets(database, {}, firstPage.at(-1), 2);

  expect([...firstPage, ...secondPage]).toEqual(await listReadingSets(database, {}));
});

it('includes the whole of the first and last local day of a date range', async () => {
  const sets = ['2027-01-03T23:59', '2027-01-04T00:00', '2027-01-05T23:59', '2027-01-06T00:00'].map(
    createSetAt,
  );

  const labels = await listLabels(sets, { dateRange: { firstDay: '2027-01-04', lastDay: '2027-01-05' } });

  expect(labels).toEqual(['2027-01-05T23:59', '2027-01-04T00:00']);
});

it('finds words of the label and the notes in any order, case and accent', async () => {
  const sets = [{ label: 'Café Zoë', notes: 'New capacitor' }, { label: 'Café Roma' }];

  expect(await listLabels(sets, { searchText: ' CAPACITOR  cafe ' })).toEqual(['Café Zoë']);
});

it('searches for a percent sign as text', async () => {
  expect(await listLabels([{ label: '100% Juice' }, { label: 'Bakery' }], { searchText: '%' })).toEqual([
    '100% Juice',
  ]);
});
