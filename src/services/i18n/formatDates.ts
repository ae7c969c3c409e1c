import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** "9:41 AM" or "09:41", as the phone's locale prefers. */
export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Jan 8, 2027" */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('MMM D, YYYY');
}

/** "Jan 8, 2027" for one day, else "Jan 2 – Jan 8, 2027" */
export function formatDateRange(firstDay: string, lastDay: string): string {
  if (firstDay === lastDay) {
    return formatDate(lastDay);
  }
  const firstText = dayjs(firstDay).isSame(lastDay, 'year')
    ? dayjs(firstDay).format('MMM D')
    : formatDate(firstDay);
  return `${firstText} – ${formatDate(lastDay)}`;
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "Today", "Yesterday" or "Wed, Jan 6, 2027" */
export function formatDay(t: TFunction, timestamp: string): string {
  const day = dayjs(timestamp);
  if (day.isSame(dayjs(), 'day')) {
    return t('common.today');
  }
  return day.isSame(dayjs().subtract(1, 'day'), 'day')
    ? t('common.yesterday')
    : day.format('ddd, MMM D, YYYY');
}

/** "12 min ago", "3 h ago" or "2 days ago" */
export function formatAge(t: TFunction, timestamp: string, nowMs: number): string {
  const now = dayjs(nowMs);
  const unit = (['day', 'hour', 'minute'] as const).find((candidate) => now.diff(timestamp, candidate) >= 1);
  return unit ? t(`common.age.${unit}`, { count: now.diff(timestamp, unit) }) : t('common.age.now');
}

/** Includes the date only when `timestamp` is not on the day of `referenceTimestamp`. */
export function formatTimeOnDay(timestamp: string, referenceTimestamp: string): string {
  return dayjs(timestamp).isSame(referenceTimestamp, 'day')
    ? formatTime(timestamp)
    : formatDateTime(timestamp);
}
