import type { Entity, RecordByEntity } from '../../../common/records/entities';
import type { Equipment } from '../../../common/records/equipment';
import type { Photo } from '../../../common/records/photo';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { Site } from '../../../common/records/site';
import { MAX_REPORT_SET_COUNT, type ReportComposition } from '../../../common/reports/composition';
import { listPhotos } from '../photos/listPhotos';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';

/** The records that a report is written from. Reading sets and photos are sorted oldest first. */
export interface ReportSources {
  composition: ReportComposition;
  readingSets: ReadingSet[];
  photos: Photo[];
  site: Site | undefined;
  equipment: Equipment[];
  authorNames: string[];
}

/** Includes tombstones. */
function selectByIds<TEntity extends Entity>(
  executor: SqlExecutor,
  entity: TEntity,
  ids: (string | null)[],
): Promise<RecordByEntity[TEntity][]> {
  return selectRecords(executor, entity, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Returns those of the sets that still exist, oldest first. */
export async function listSelectedSets(
  executor: SqlExecutor,
  readingSetIds: string[],
): Promise<ReadingSet[]> {
  const readingSets = await selectByIds(executor, 'reading_set', readingSetIds);
  return readingSets
    .filter(({ deleted }) => !deleted)
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt) || left.coilIndex - right.coilIndex);
}

export function listSiteIds(readingSets: ReadingSet[]): string[] {
  return [...new Set(readingSets.flatMap(({ siteId }) => siteId ?? []))];
}

export type SelectionError = 'empty' | 'too_many' | 'several_sites';

/** Sets of several sites are refused, because one customer would read about another. */
export function findSelectionError(readingSets: ReadingSet[]): SelectionError | undefined {
  if (readingSets.length === 0) {
    return 'empty';
  }
  if (readingSets.length > MAX_REPORT_SET_COUNT) {
    return 'too_many';
  }
  return listSiteIds(readingSets).length > 1 ? 'several_sites' : undefined;
}

/** The photos of `readingSets`, then the other photos of their site. */
export async function listSelectablePhotos(
  executor: SqlExecutor,
  readingSets: ReadingSet[],
): Promise<Photo[]> {
  const setIds = readingSets.map(({ id }) => id);
  const [siteId] = listSiteIds(readingSets);
  const sitePhotos = siteId ? await listPhotos(executor, { siteId }) : [];
  return [
    ...(await listPhotos(executor, { setIds })),
    ...sitePhotos.filter(({ setId }) => setId === null || !setIds.includes(setId)),
  ];
}

/** The returned composition omits deleted records, and photos of a set or site that is no longer selected. */
export async function loadReportSources(
  executor: SqlExecutor,
  composition: ReportComposition,
): Promise<ReportSources> {
  const readingSets = await listSelectedSets(executor, composition.readingSetIds);
  const [selectablePhotos, [site], equipment, authors] = await Promise.all([
    listSelectablePhotos(executor, readingSets),
    selectByIds(executor, 'site', listSiteIds(readingSets)),
    selectByIds(
      executor,
      'equipment',
      readingSets.map(({ equipmentId }) => equipmentId),
    ),
    selectByIds(
      executor,
      'member',
      readingSets.map(({ createdBy }) => createdBy),
    ),
  ]);
  const photos = selectablePhotos
    .filter(({ id }) => composition.photoIds.includes(id))
    .sort((left, right) => left.takenAt.localeCompare(right.takenAt));

  return {
    composition: {
      ...composition,
      readingSetIds: readingSets.map(({ id }) => id),
      photoIds: photos.map(({ id }) => id),
    },
    readingSets,
    photos,
    site,
    equipment,
    authorNames: authors.map(({ name }) => name),
  };
}
