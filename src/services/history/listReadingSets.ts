import type { ReadingSet } from '../../../common/records/readingSet';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';
import {
  combineConditions,
  createDateCondition,
  createEqualityCondition,
  createSearchConditions,
  NOT_DELETED,
} from '../storage/sqlConditions';
import type { DateRange } from './dateRange';

export const HISTORY_PAGE_SIZE = 30;

export interface HistoryFilter {
  searchText?: string;
  dateRange?: DateRange;
  siteId?: string;
  equipmentId?: string;
  excludedId?: string;
}

/** The last set of the previous page. */
export type PageCursor = Pick<ReadingSet, 'createdAt' | 'id'>;

/** Returns one page, newest first. The cost of a page does not depend on its position. */
export function listReadingSets(
  executor: SqlExecutor,
  filter: HistoryFilter,
  cursor?: PageCursor,
  pageSize = HISTORY_PAGE_SIZE,
): Promise<ReadingSet[]> {
  const { sql, parameters } = combineConditions([
    NOT_DELETED,
    ...createSearchConditions(filter.searchText ?? ''),
    filter.dateRange && createDateCondition('created_at', filter.dateRange),
    createEqualityCondition('site_id', filter.siteId),
    createEqualityCondition('equipment_id', filter.equipmentId),
    filter.excludedId ? { sql: 'id <> ?', parameters: [filter.excludedId] } : undefined,
    cursor && { sql: '(created_at, id) < (?, ?)', parameters: [cursor.createdAt, cursor.id] },
  ]);
  return selectRecords(executor, 'reading_set', `WHERE ${sql} ORDER BY created_at DESC, id DESC LIMIT ?`, [
    ...parameters,
    pageSize,
  ]);
}
