import { buildReading, buildReadingSet } from '../../tests/support/buildReadingSet';
import { isEvaluationCurrent, mergeReadings, mergeReadingSets } from './mergeReadingSets';

describe('mergeReadings', () => {
  it('ignores a changed value under a stored id', () => {
    const stored = buildReading('liquid_line', 38);

    expect(mergeReadings([stored], [{ ...stored, valueSI: 20 }])).toEqual([stored]);
  });
});

describe('mergeReadingSets', () => {
  const original = buildReadingSet();
  const readings = [...original.readings, buildReading('liquid_line', 45, { revision: 1 })];
  const corrected = buildReadingSet({ readings });

  it("takes the loser's evaluation when the winner changed only the notes", () => {
    const merged = mergeReadingSets({ ...original, notes: 'Invoice sent' }, corrected, readings);

    expect(merged).toMatchObject({ notes: 'Invoice sent', evaluation: corrected.evaluation });
  });

  it('leaves the evaluation outdated when the winner changed the target', () => {
    const winner = buildReadingSet({ readings: original.readings, targetSubcoolingK: 8 });

    const merged = mergeReadingSets(winner, corrected, readings);

    expect(isEvaluationCurrent(merged)).toBe(false);
  });
});
