import dayjs from 'dayjs';

/** Days in the phone's time zone, as YYYY-MM-DD. Both are included. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

/** The day of `time` in the phone's time zone, as YYYY-MM-DD. */
export function getLocalDay(time: dayjs.ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** The `dayCount` days that end today. */
export function getRecentDays(dayCount: number): DateRange {
  const today = dayjs();
  return { firstDay: getLocalDay(today.subtract(dayCount - 1, 'day')), lastDay: getLocalDay(today) };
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
  return Array.from({ length: dayCount }, (_, index) => getLocalDay(dayjs(firstDay).add(index, 'day')));
}
