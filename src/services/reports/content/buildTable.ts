import { getCurrentReadings } from '../../../../common/measurement/reading';
import { SLOT_QUANTITIES, SLOTS, type Slot } from '../../../../common/measurement/slots';
import type { ReadingSet } from '../../../../common/records/readingSet';
import type { ReportTable, SourcedValue } from '../../../../common/reports/snapshot';
import { getSlotValues } from '../../grading/slotValues';
import type { SignalName } from '../../grading/verdict';
import { formatDateTime } from '../../i18n/formatDates';
import type { ComparedSet } from './comparedSet';
import type { ReportLocale } from './reportLocale';
import { createSignalValue, createSourcedValue, createVacuumValue } from './sourcedValues';

interface RowDefinition {
  label: string;
  createCell: (readingSet: ReadingSet) => SourcedValue | undefined;
}

/** Omits a humidity reading that the other humidity slot replaced, and the vacuum reading of a decay test. */
function createSlotCell(locale: ReportLocale, readingSet: ReadingSet, slot: Slot): SourcedValue | undefined {
  const reading = getCurrentReadings(readingSet.readings)[slot];
  const isReplaced = !reading?.isStale && !(slot in getSlotValues(readingSet.readings));
  if (!reading || isReplaced || (slot === 'vacuum' && readingSet.vacuumTest)) {
    return undefined;
  }
  const value = locale.formatter.formatQuantity(reading.valueSI, SLOT_QUANTITIES[slot]);
  return createSourcedValue(locale, readingSet, [slot], value);
}

function defineVacuumRows(locale: ReportLocale): RowDefinition[] {
  const { t, formatter } = locale;

  function createPointCell(readingSet: ReadingSet, pointIndex: number): SourcedValue | undefined {
    const point = readingSet.vacuumTest?.points.at(pointIndex);
    return point && createVacuumValue(locale, readingSet, point.microns);
  }

  function createDurationCell(readingSet: ReadingSet): SourcedValue | undefined {
    const endPoint = readingSet.vacuumTest?.points.at(-1);
    const minutes = endPoint && formatter.formatNumber(endPoint.elapsedSeconds / 60, 1);
    return minutes === undefined
      ? undefined
      : createSourcedValue(locale, readingSet, [], t('reportContent.vacuum.minutes', { minutes }));
  }

  return [
    { label: t('reportContent.vacuum.start'), createCell: (readingSet) => createPointCell(readingSet, 0) },
    { label: t('reportContent.vacuum.end'), createCell: (readingSet) => createPointCell(readingSet, -1) },
    { label: t('reportContent.vacuum.duration'), createCell: createDurationCell },
  ];
}

/** Has a column for each set, and a row for each value that at least one of them has. */
export function buildTable(
  locale: ReportLocale,
  comparedSets: ComparedSet[],
  signalNames: SignalName[],
): ReportTable {
  const { t } = locale;
  const emptyCell = { value: t('reportContent.noValue'), source: '', isValidated: false };
  const rowDefinitions: RowDefinition[] = [
    ...signalNames.map((signalName) => ({
      label: t(`terms.${signalName}`),
      createCell: (readingSet: ReadingSet) => createSignalValue(locale, readingSet, signalName),
    })),
    ...SLOTS.map((slot) => ({
      label: t(`reportContent.slots.${slot}`),
      createCell: (readingSet: ReadingSet) => createSlotCell(locale, readingSet, slot),
    })),
    ...defineVacuumRows(locale),
  ];

  return {
    columns: comparedSets.map(({ label, readingSet }) => label || formatDateTime(readingSet.createdAt)),
    rows: rowDefinitions.flatMap(({ label, createCell }) => {
      const cells = comparedSets.map(({ readingSet }) => createCell(readingSet));
      return cells.some(Boolean) ? { label, cells: cells.map((cell) => cell ?? emptyCell) } : [];
    }),
  };
}
