import dayjs from 'dayjs';
import type { ReadingSet } from '../../../common/records/readingSet';

export type HistoryItem =
  | { type: 'day'; key: string; timestamp: string }
  | { type: 'reading_set'; key: string; readingSet: ReadingSet };

/** Inserts a day item before the first set of each local day. `readingSets` must be sorted by time. */
export function groupByDay(readingSets: ReadingSet[]): HistoryItem[] {
  return readingSets.flatMap((readingSet, index): HistoryItem[] => {
    const { id, createdAt } = readingSet;
    const previousSet = readingSets[index - 1];
    const item: HistoryItem = { type: 'reading_set', key: id, readingSet };
    const isSameDay = previousSet && dayjs(createdAt).isSame(previousSet.createdAt, 'day');
    return isSameDay ? [item] : [{ type: 'day', key: createdAt, timestamp: createdAt }, item];
  });
}
