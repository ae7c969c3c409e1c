import { REFRIGERANTS } from './refrigerants';
import { findRefrigerantByName, searchRefrigerants } from './searchRefrigerants';

const searchIds = (query, recentIds = []) => searchRefrigerants(query, recentIds).map(({ id }) => id);

describe('searchRefrigerants', () => {
  it.each([
    ['410a', 'R-410A'],
    ['R 410-A', 'R-410A'],
    [' r410 ', 'R-410A'],
    ['co2', 'R-744'],
    ['CO₂', 'R-744'],
    ['prop', 'R-290'],
    ['Ammonia', 'R-717'],
    ['MO 99', 'R-438A'],
  ])('resolves "%s" to %s', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it.each(['', 'R-'])('lists every refrigerant once for "%s"', (query) => {
    expect(searchIds(query, ['R-22'])).toHaveLength(REFRIGERANTS.length);
  });

  it('lists recent refrigerants first, in their order of use', () => {
    expect(searchIds('', ['R-744', 'R-22']).slice(0, 3)).toEqual(['R-744', 'R-22', 'R-410A']);
  });

  it('lists an exact match before a recent partial match', () => {
    expect(searchIds('22', ['R-422D']).slice(0, 2)).toEqual(['R-22', 'R-422D']);
  });

  it('omits a recent refrigerant that does not match', () => {
    expect(searchIds('407', ['R-22'])).toEqual(['R-407A', 'R-407C', 'R-407F']);
  });

  it('returns nothing for a refrigerant that is not bundled', () => {
    expect(searchIds('R-502')).toEqual([]);
  });
});

describe('findRefrigerantByName', () => {
  it.each([
    ['r410a', 'R-410A'],
    ['R1234ze', 'R-1234ze(E)'],
    ['Puron', 'R-410A'],
    ['Puron Advance', 'R-454B'],
  ])('resolves "%s" to %s', (text, expectedId) => {
    expect(findRefrigerantByName(text).id).toBe(expectedId);
  });

  it.each(['', 'R-407', 'R-600', 'R-12'])('does not guess from the partial name "%s"', (text) => {
    expect(findRefrigerantByName(text)).toBeUndefined();
  });
});
