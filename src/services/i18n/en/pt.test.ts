import { REFRIGERANTS } from '../../refrigerants/refrigerants';
import { pt } from './pt';

// TypeScript cannot check the codes in the generated JSON.
it.each(REFRIGERANTS)(
  'has text for every code of $id',
  ({ safetyClass, gwpBasis, oils, alternativeOils }) => {
    expect(pt.safetyClasses).toHaveProperty(safetyClass);
    expect(pt.facts.gwpBases).toHaveProperty(gwpBasis);
    expect(Object.keys(pt.facts.oils)).toEqual(expect.arrayContaining([...oils, ...alternativeOils]));
  },
);
