import dayjs from 'dayjs';
import { normalizeSearchText } from '../../../common/text';
import type { DateRange } from '../history/dateRange';
import type { SqlValue } from './database';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export const NOT_DELETED: SqlCondition = { sql: 'deleted = 0', parameters: [] };

/** Joins the defined conditions with AND. */
export function combineConditions(conditions: (SqlCondition | undefined)[]): SqlCondition {
  const definedConditions = conditions.filter((condition) => condition !== undefined);
  return {
    sql: definedConditions.map(({ sql }) => sql).join(' AND '),
    parameters: definedConditions.flatMap(({ parameters }) => parameters),
  };
}

/** Returns no condition without a `value`. */
export function createEqualityCondition(
  column: string,
  value: string | null | undefined,
): SqlCondition | undefined {
  return value ? { sql: `${column} = ?`, parameters: [value] } : undefined;
}

/** Requires every word of `searchText` in the search_text column. Unlike LIKE, instr has no wildcards. */
export function createSearchConditions(searchText: string): SqlCondition[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return words.map((word) => ({ sql: 'instr(search_text, ?) > 0', parameters: [word] }));
}

/** Selects the timestamps in `column` that fall on the range's days in the phone's time zone. */
export function createDateCondition(column: string, { firstDay, lastDay }: DateRange): SqlCondition {
  return {
    sql: `${column} >= ? AND ${column} < ?`,
    parameters: [dayjs(firstDay).toISOString(), dayjs(lastDay).add(1, 'day').startOf('day').toISOString()],
  };
}
