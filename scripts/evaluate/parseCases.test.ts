import { parseCases } from './parseCases';

const HEADER = 'case_id,mode,metering,refrigerant,liquid_pressure_kpa_gauge,liquid_line_c';
const ROW = 'a,cooling,txv,R-410A,2689,38.5';
const SEMICOLON_HEADER = HEADER.replaceAll(',', ';');

function getValues(csvText) {
  const [labCase] = parseCases(csvText);
  return Object.fromEntries(labCase.input.readings.map(({ slot, valueSI }) => [slot, valueSI]));
}

it('reads each measured column into its slot', () => {
  expect(getValues(`${HEADER}\n${ROW}`)).toEqual({ liquid_pressure: 2689, liquid_line: 38.5 });
});

it.each(['', 'NaN', 'n/a'])('treats the cell "%s" as a missing reading', (cell) => {
  expect(getValues(`${HEADER}\na,cooling,txv,R-410A,2689,${cell}`)).toEqual({ liquid_pressure: 2689 });
});

it('reads zero as a value', () => {
  expect(getValues(`${HEADER}\na,cooling,txv,R-410A,0,0`)).toEqual({ liquid_pressure: 0, liquid_line: 0 });
});

it.each([
  ['a byte order mark', `\ufeff${HEADER}\n${ROW}`],
  ['mixed line ends', `${HEADER}\r\n${ROW}\n`],
  ['a title row', `Field cases,,,,,\n${HEADER}\n${ROW}`],
  ['empty rows', `${HEADER}\n\n,,,,,\n${ROW}\n\n`],
  ['other case and spacing', `${HEADER.toUpperCase()}\na, Cooling ,TXV,r410a, 2689 ,38.5`],
  ['semicolons and decimal commas', `${SEMICOLON_HEADER}\na;cooling;txv;R-410A;2689;38,5`],
])('reads a file with %s like the clean file', (_description, csvText) => {
  expect(parseCases(csvText)).toEqual(parseCases(`${HEADER}\n${ROW}`));
});

it.each([
  ['a,cooling,txv,R-410A,2689,38 C', 'data row 1: liquid_line_c must be a number'],
  ['a,cooling,txv,R-410A,2689,100', 'liquid_line_c must be between -60 and 90, received "100"'],
  ['a,cooling,txv,R-410A,"2,689",38', 'may separate decimals or thousands, received "2,689"'],
  ['a,cooling,txv,R-410A,2.689,"38,5"', 'remove the point from "2.689"'],
  ['a,cooling,txv,R-410A,2689,38,5', 'must have at most 6 cells, received 7'],
  ['a,cooling,txv,R-999,2689,38', 'refrigerant must name a bundled refrigerant, received "R-999"'],
  ['a,drying,txv,R-410A,2689,38', 'mode must be one of cooling, heating, refrigeration'],
  ['', 'at least one data row'],
])('refuses the row "%s"', (row, expectedMessage) => {
  expect(() => parseCases(`${HEADER}\n${row}`)).toThrow(expectedMessage);
});

it('refuses a file without the required columns', () => {
  expect(() => parseCases('case_id,mode\na,cooling')).toThrow('case_id, mode, metering, refrigerant');
});

it('labels a blocked outdoor coil in heating as an evaporator fault', () => {
  const [labCase] = parseCases(`${HEADER},fault\na,heating,txv,R-410A,,,outdoor_coil_blockage`);

  expect(labCase.trueFault).toBe('low_evaporator_airflow');
});
