import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { openAccountWithRecords } from '../../../tests/support/openTestAccount';
import { listSitePins } from './listSitePins';

it.each([
  ['a site at latitude and longitude 0', { lat: 0, lng: 0 }, 1],
  ['a site without coordinates', { lat: null, lng: null }, 0],
  ['a deleted site', { lat: 43.6, lng: -70.2, deleted: true }, 0],
])('counts the pins of %s', async (_description, fields, expectedCount) => {
  const { database } = await openAccountWithRecords({ site: [buildSite(fields)] });

  expect(await listSitePins(database)).toHaveLength(expectedCount);
});
