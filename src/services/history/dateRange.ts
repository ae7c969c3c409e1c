import dayjs from 'dayjs';

export const DAY_FORMAT = 'YYYY-MM-DD';

/** Days in the phone's time zone, in DAY_FORMAT. Both are included. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

/** The `dayCount` days that end today. */
export function getRecentDays(dayCount: number): DateRange {
  const today = dayjs();
  return {
    firstDay: today.subtract(dayCount - 1, 'day').format(DAY_FORMAT),
    lastDay: today.format(DAY_FORMAT),
  };
}

/** A first tap selects one day, and a second tap extends the range to the tapped day. */
export function selectRangeDay(range: DateRange | undefined, day: string): DateRange {
  if (!range || range.firstDay !== range.lastDay) {
    return { firstDay: day, lastDay: day };
  }
  return day < range.firstDay ? { ...range, firstDay: day } : { ...range, lastDay: day };
}

export function listDays({ firstDay, lastDay }: DateRange): string[] {
  const dayCount = dayjs(lastDay).diff(firstDay, 'day') + 1;
  return Array.from({ length: dayCount }, (_, index) => dayjs(firstDay).add(index, 'day').format(DAY_FORMAT));
}
