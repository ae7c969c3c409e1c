import type { TFunction } from 'i18next';
import type { VacuumTest } from '../../../common/measurement/vacuumTest';
import type { UnitFormatter } from '../../../common/units/formatter';

/** "9:05" */
export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.ceil(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "10 min" */
export function formatMinutes(t: TFunction, seconds: number): string {
  return t('vacuum.minutes', { count: Math.round(seconds / 60) });
}

/** "420 to 610 microns in 10 min" */
export function formatDecaySummary(t: TFunction, formatter: UnitFormatter, { points }: VacuumTest): string {
  const [start] = points;
  const end = points.at(-1);
  if (!start || !end) {
    return '';
  }
  return t('vacuum.summary', {
    start: formatter.formatValue(start.microns, 'vacuum'),
    end: formatter.formatQuantity(end.microns, 'vacuum'),
    duration: formatMinutes(t, end.elapsedSeconds),
  });
}
