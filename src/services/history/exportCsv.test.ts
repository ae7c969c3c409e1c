import Papa from 'papaparse';
import { createUnitFormatter } from '../../../common/units/formatter';
import { DEFAULT_UNITS } from '../../../common/units/units';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openAccountWithHistory } from '../../../tests/support/openTestAccount';
import { PASSED_VACUUM_TEST } from '../../../tests/support/passedVacuumTest';
import { createI18n } from '../i18n/createI18n';
import { exportCsv } from './exportCsv';

async function exportRows(overrides, { units = DEFAULT_UNITS.imperial, filter = {}, delimiter = ',' } = {}) {
  const { database } = await openAccountWithHistory(overrides.map(buildReadingSet));
  const csvText = await exportCsv(database, filter, createI18n().t, createUnitFormatter(units));
  return Papa.parse(csvText, { header: true, delimiter }).data;
}

it("writes values in the user's units", async () => {
  const [row] = await exportRows([{ values: { liquid_pressure: 2689, liquid_line: 38 } }]);

  expect(row).toMatchObject({ 'Liquid pressure (psig)': '390.0', 'Liquid line (°F)': '100.4' });
});

it.each(['=SUM(A1:A9)', '+1 call back', '-2+3', '@mention', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  async (notes) => {
    const [row] = await exportRows([{ notes }]);

    expect(row.Notes).toBe(`'${notes}`);
  },
);

it('writes a negative value as a number', async () => {
  const [row] = await exportRows([{ values: { outdoor_dry_bulb: -8.5 } }], { units: DEFAULT_UNITS.metric });

  expect(row['Outdoor air (°C)']).toBe('-8.5');
});

it('separates cells with semicolons where the decimal separator is a comma', async () => {
  const units = { ...DEFAULT_UNITS.metric, decimalSeparator: ',' };

  const [row] = await exportRows([{ values: { outdoor_dry_bulb: -8.5 } }], { units, delimiter: ';' });

  expect(row['Outdoor air (°C)']).toBe('-8,5');
});

it('writes the outcome of a vacuum decay test in place of a charge grade', async () => {
  const [row] = await exportRows([{ vacuumTest: PASSED_VACUUM_TEST }]);

  expect(row).toMatchObject({
    Charge: '',
    'Vacuum decay test': 'Vacuum held',
    'Vacuum decay': '400 to 620\u00a0microns in 10 min',
  });
});

it('exports only the sets that match the filter', async () => {
  const rows = await exportRows([{ label: 'Bakery' }, { label: 'Library' }], {
    filter: { searchText: 'bakery' },
  });

  expect(rows.map((row) => row.Label)).toEqual(['Bakery']);
});

it('exports more sets than one query returns', async () => {
  expect(await exportRows(Array(501).fill({}))).toHaveLength(501);
});
