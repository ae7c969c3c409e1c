import dayjs from 'dayjs';
import { type DateRange, getLocalDay } from '../history/dateRange';

/** Monday, as Date.getDay numbers it. */
export const FIRST_WEEKDAY = 1;

const DEFAULT_START_HOUR = 8;

export function addWeeks(day: string, weekCount: number): string {
  return getLocalDay(dayjs(day).add(weekCount, 'week'));
}

export function getWeek(day: string): DateRange {
  const weekStart = dayjs(day).subtract((dayjs(day).day() - FIRST_WEEKDAY + 7) % 7, 'day');
  return { firstDay: getLocalDay(weekStart), lastDay: getLocalDay(weekStart.add(6, 'day')) };
}

/** Returns the timestamp at which the local clock on `day` shows the hour and minute of `time`. */
export function combineDayAndTime(day: string, time: dayjs.ConfigType): string {
  return dayjs(`${day}T${dayjs(time).format('HH:mm')}`).toISOString();
}

/** The next full hour today, or the start of the working day on any other day. */
export function getDefaultStartTime(day: string): string {
  const now = dayjs();
  const hour = now.isSame(day, 'day') ? Math.min(now.hour() + 1, 23) : DEFAULT_START_HOUR;
  return dayjs(day).hour(hour).toISOString();
}
