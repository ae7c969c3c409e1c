import { calculateErrorK, parsePublishedPoints } from './publishedPoints';

const HEADER = 'refrigerant,temperature,temperature_unit,pressure,pressure_unit,point';

const parseRow = (row) => parsePublishedPoints(`${HEADER}\n${row}\n`)[0];

it.each(['R-22,32,F,57.53,psig,single', 'R-22,32,F,72.23,psia,single', 'R-22,0,C,498,kPa_abs,single'])(
  'finds no error for one state in the units of %s',
  (row) => {
    expect(calculateErrorK(parseRow(row))).toBeCloseTo(0, 2);
  },
);

it('measures the error in kelvins', () => {
  expect(calculateErrorK(parseRow('R-22,41,F,498,kPa_abs,single'))).toBeCloseTo(5, 2);
});

it('counts a pressure outside the table as an infinite error', () => {
  expect(calculateErrorK(parseRow('R-744,-78.5,C,0,psig,single'))).toBe(Infinity);
});

it('names the row and column of an empty cell', () => {
  expect(() => parseRow('R-22,32,F,,psig,single')).toThrow(/row 1[\s\S]*pressure/);
});

it('refuses a file without points', () => {
  expect(() => parsePublishedPoints(HEADER)).toThrow('at least one data row');
});
