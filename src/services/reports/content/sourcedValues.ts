import { getCurrentReadings } from '../../../../common/measurement/reading';
import type { Slot } from '../../../../common/measurement/slots';
import type { ReadingSet } from '../../../../common/records/readingSet';
import type { SourcedValue } from '../../../../common/reports/snapshot';
import { SUBCOOLING_SLOTS, SUPERHEAT_SLOTS } from '../../grading/slotValues';
import type { SignalName } from '../../grading/verdict';
import { getSetProvenance } from '../../history/getSetProvenance';
import type { ReportLocale } from './reportLocale';

const SIGNAL_SLOTS = { superheat: SUPERHEAT_SLOTS, subcooling: SUBCOOLING_SLOTS };

/** Pairs `value` with the provenance of the readings in `slots`. It is validated only if all of them are. */
export function createSourcedValue(
  { t }: ReportLocale,
  readingSet: ReadingSet,
  slots: readonly Slot[],
  value: string,
): SourcedValue {
  const currentReadings = getCurrentReadings(readingSet.readings);
  const readings = slots.flatMap((slot) => currentReadings[slot] ?? []);
  if (readings.length === 0) {
    return { value, source: '', isValidated: false };
  }
  const provenance = readings.some(({ isStale }) => isStale) ? 'stale' : getSetProvenance(readings);
  return { value, source: t(`reportContent.sources.${provenance}`), isValidated: provenance === 'validated' };
}

/** Returns undefined for a signal that is missing, or that follows from readings that no running system gives. */
export function createSignalValue(
  locale: ReportLocale,
  readingSet: ReadingSet,
  signalName: SignalName,
): SourcedValue | undefined {
  const { signals, inputErrors } = readingSet.evaluation;
  const valueK = signals[`${signalName}K`];
  if (valueK === null || inputErrors.length > 0) {
    return undefined;
  }
  const value = locale.formatter.formatQuantity(valueK, 'temperature_difference');
  return createSourcedValue(locale, readingSet, SIGNAL_SLOTS[signalName], value);
}

export function createVacuumValue(
  locale: ReportLocale,
  readingSet: ReadingSet,
  microns: number,
): SourcedValue {
  return createSourcedValue(
    locale,
    readingSet,
    ['vacuum'],
    locale.formatter.formatQuantity(microns, 'vacuum'),
  );
}
