import type { ReadingSet } from '../../../../common/records/readingSet';

/** Repeated measurements of one coil, oldest first. */
export type ReadingSetSeries = [ReadingSet, ...ReadingSet[]];

export function getLatestSet(series: ReadingSetSeries): ReadingSet {
  return series.at(-1) ?? series[0];
}

/** The system was off, so the set says nothing about its charge. */
export function isVacuumOnly({ vacuumTest, readings }: ReadingSet): boolean {
  return vacuumTest !== null && readings.every(({ slot }) => slot === 'vacuum');
}

function getSeriesKey(readingSet: ReadingSet): string {
  const { equipmentId, coilIndex, coilName, systemType, refrigerantId } = readingSet;
  return JSON.stringify([
    equipmentId,
    coilIndex,
    coilName,
    systemType,
    refrigerantId,
    isVacuumOnly(readingSet),
  ]);
}

function groupByCoil(readingSets: ReadingSet[]): ReadingSetSeries[] {
  const seriesByKey = new Map<string, ReadingSetSeries>();
  for (const readingSet of readingSets) {
    const key = getSeriesKey(readingSet);
    const series = seriesByKey.get(key);
    seriesByKey.set(key, series ? [...series, readingSet] : [readingSet]);
  }
  return [...seriesByKey.values()];
}

/** Whether any two of `readingSets` can be measurements of the same coil. */
export function canCompareSets(readingSets: ReadingSet[]): boolean {
  return groupByCoil(readingSets).length < readingSets.length;
}

/** Without equipment, different labels such as "Upstairs" and "Downstairs" suggest different units. */
export function shouldCompareSets(readingSets: ReadingSet[]): boolean {
  return groupByCoil(readingSets).every(
    (series) =>
      series[0].equipmentId !== null || new Set(series.map(({ label }) => label).filter(Boolean)).size <= 1,
  );
}

/** `readingSets` must be sorted oldest first. */
export function groupIntoSeries(readingSets: ReadingSet[], comparesSets: boolean | null): ReadingSetSeries[] {
  return (comparesSets ?? shouldCompareSets(readingSets))
    ? groupByCoil(readingSets)
    : readingSets.map((readingSet) => [readingSet]);
}
