import type { Site } from '../../../common/records/site';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';
import { combineConditions, createSearchConditions, NOT_DELETED } from '../storage/sqlConditions';

export const SITE_PAGE_SIZE = 50;

/** Returns one page, by name, of the sites whose name and address contain every word of `searchText`. */
export function listSites(executor: SqlExecutor, searchText: string, pageIndex = 0): Promise<Site[]> {
  const { sql, parameters } = combineConditions([NOT_DELETED, ...createSearchConditions(searchText)]);
  return selectRecords(executor, 'site', `WHERE ${sql} ORDER BY search_text, id LIMIT ? OFFSET ?`, [
    ...parameters,
    SITE_PAGE_SIZE,
    pageIndex * SITE_PAGE_SIZE,
  ]);
}
