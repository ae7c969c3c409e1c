import { findRefrigerant, getRefrigerant, REFRIGERANTS } from './refrigerants';

const getSteps = (column) => column.slice(1).map((value, index) => value - column[index]);

it('bundles 30 distinct refrigerants', () => {
  expect(new Set(REFRIGERANTS.map(({ id }) => id)).size).toBe(30);
});

it('finds no refrigerant for an unknown id', () => {
  expect(findRefrigerant('R-502')).toBeUndefined();
});

it('names an unknown id that was required', () => {
  expect(() => getRefrigerant('R-502')).toThrow('received "R-502"');
});

it.each([
  ['R-410A', 'A1'],
  ['R-32', 'A2L'],
  ['R-454B', 'A2L'],
  ['R-290', 'A3'],
  ['R-123', 'B1'],
  ['R-717', 'B2L'],
])('classifies %s as %s', (id, safetyClass) => {
  expect(getRefrigerant(id).safetyClass).toBe(safetyClass);
});

it.each(REFRIGERANTS.filter(({ composition }) => composition.length > 0))(
  'lists components of $id that total 100 % by mass',
  ({ composition }) => {
    expect(composition.reduce((total, { massPercent }) => total + massPercent, 0)).toBeCloseTo(100, 6);
  },
);

describe.each(REFRIGERANTS)('the PT table of $id', ({ ptTable, criticalPoint }) => {
  const { temperaturesC } = ptTable;
  const { bubble, dew } = ptTable.pressuresKPaAbsolute;

  it('has both pressures for every temperature', () => {
    expect([bubble.length, dew.length]).toEqual([temperaturesC.length, temperaturesC.length]);
  });

  it('strictly increases in every column', () => {
    expect(Math.min(...[temperaturesC, bubble, dew].flatMap(getSteps))).toBeGreaterThan(0);
  });

  it('has no step above 1 K', () => {
    expect(Math.max(...getSteps(temperaturesC))).toBeLessThanOrEqual(1);
  });

  it('has no bubble pressure below its dew pressure', () => {
    expect(bubble.filter((pressure, index) => pressure < dew[index])).toEqual([]);
  });

  it('has no pressure above critical', () => {
    expect(bubble.at(-1)).toBeLessThanOrEqual(criticalPoint?.pressureKPaAbsolute ?? Infinity);
  });
});
