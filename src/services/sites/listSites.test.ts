import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { openAccountWithRecords } from '../../../tests/support/openTestAccount';
import { listSites, SITE_PAGE_SIZE } from './listSites';

async function searchNames(names, searchText, pageIndex = 0) {
  const { database } = await openAccountWithRecords({
    site: names.map((name) => buildSite({ name, address: '41 Dock Road' })),
  });
  return (await listSites(database, searchText, pageIndex)).map(({ name }) => name);
}

it('sorts by name whatever the case and accents', async () => {
  expect(await searchNames(['Zoo', 'École', 'apex'], '')).toEqual(['apex', 'École', 'Zoo']);
});

it.each([
  ['cafe', 'Café Noël'],
  ['NOËL', 'Café Noël'],
  ['🥐', 'Bakery 🥐'],
  ["o'brien", 'O’Brien’s'],
  ['"annex"', 'The "Annex"'],
  ['%', '100% Fitness'],
  ['_', 'Unit_7'],
])('finds only the site that contains %s', async (searchText, name) => {
  expect(await searchNames([name, 'Harbor Dental'], searchText)).toEqual([name]);
});

it('matches words of the name and the address in any order', async () => {
  expect(await searchNames(['Harbor Dental', 'Bakery'], ' dock  harbor ')).toEqual(['Harbor Dental']);
});

it('continues on the next page', async () => {
  const names = [...Array(SITE_PAGE_SIZE).fill('Bakery'), 'Zoo'];

  expect(await searchNames(names, '', 1)).toEqual(['Zoo']);
});
