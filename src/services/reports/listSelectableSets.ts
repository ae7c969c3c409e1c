import dayjs from 'dayjs';
import type { ReadingSet } from '../../../common/records/readingSet';
import { listReadingSets } from '../history/listReadingSets';
import type { SqlExecutor } from '../storage/database';
import { listSelectedSets, listSiteIds } from './reportSources';

const RECENT_SET_COUNT = 3;

/**
 * The sets that the composer offers without a search, newest first: `pinnedIds`, the most recent sets of their
 * site or of `siteId`, and the other coils that were saved together with any of these.
 */
export async function listSelectableSets(
  executor: SqlExecutor,
  pinnedIds: string[],
  siteId?: string,
): Promise<ReadingSet[]> {
  const pinnedSets = await listSelectedSets(executor, pinnedIds);
  const recentSets = await listReadingSets(executor, { siteId: siteId ?? listSiteIds(pinnedSets)[0] });
  const listedSets = [...pinnedSets, ...recentSets.slice(0, RECENT_SET_COUNT)];
  const otherCoils = recentSets.filter(
    ({ coilName, createdAt }) =>
      coilName && listedSets.some((listedSet) => dayjs(listedSet.createdAt).diff(createdAt, 'minute') === 0),
  );

  const selectableIds = [...listedSets, ...otherCoils].map(({ id }) => id);
  return (await listSelectedSets(executor, selectableIds)).reverse();
}
