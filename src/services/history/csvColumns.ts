import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Reading } from '../../../common/measurement/reading';
import { SLOT_QUANTITIES, SLOTS, type Slot } from '../../../common/measurement/slots';
import type { ReadingSet } from '../../../common/records/readingSet';
import { MINUS_SIGN, type UnitFormatter } from '../../../common/units/formatter';
import type { Quantity } from '../../../common/units/units';
import { formatChosenFault, formatFaultName } from '../i18n/formatDiagnosis';
import { formatDecaySummary } from '../i18n/formatVacuum';

export interface CsvRow {
  readingSet: ReadingSet;
  currentReadings: Partial<Record<Slot, Reading>>;
  siteName: string | undefined;
  authorName: string | undefined;
}

export interface CsvColumn {
  header: string;
  getCell: (row: CsvRow) => string | undefined;
}

export function createCsvColumns(t: TFunction, formatter: UnitFormatter): CsvColumn[] {
  // Translating the slot names for every row would take over a third of an export's time.
  const slotNames = new Map(SLOTS.map((slot) => [slot, t(`terms.slots.${slot}`)]));

  function createQuantityColumn(
    name: string,
    quantity: Quantity,
    getValueSI: (row: CsvRow) => number | null | undefined,
  ): CsvColumn {
    return {
      header: `${name} (${formatter.getUnitSymbol(quantity)})`,
      getCell(row) {
        const valueSI = getValueSI(row);
        // A spreadsheet reads only the ASCII hyphen as a sign.
        return typeof valueSI === 'number'
          ? formatter.formatValue(valueSI, quantity).replace(MINUS_SIGN, '-')
          : '';
      },
    };
  }

  function createSlotListColumn(header: string, isListed: (reading: Reading) => boolean): CsvColumn {
    return {
      header,
      getCell: ({ currentReadings }) =>
        Object.values(currentReadings)
          .filter(isListed)
          .map(({ slot }) => slotNames.get(slot))
          .join(', '),
    };
  }

  function createSetColumn(
    header: string,
    getCell: (readingSet: ReadingSet) => string | undefined,
  ): CsvColumn {
    return { header, getCell: ({ readingSet }) => getCell(readingSet) };
  }

  function createDifferenceColumn(
    name: string,
    getValueK: (evaluation: ReadingSet['evaluation']) => number | null | undefined,
  ): CsvColumn {
    return createQuantityColumn(name, 'temperature_difference', (row) =>
      getValueK(row.readingSet.evaluation),
    );
  }

  return [
    createSetColumn(t('history.detail.savedAt'), ({ createdAt }) =>
      dayjs(createdAt).format('YYYY-MM-DD HH:mm'),
    ),
    createSetColumn(t('measure.setup.label'), ({ label }) => label),
    { header: t('history.csv.site'), getCell: ({ siteName }) => siteName },
    createSetColumn(t('history.csv.coil'), ({ coilName }) => coilName),
    { header: t('history.detail.savedBy'), getCell: ({ authorName }) => authorName },
    createSetColumn(t('measure.setup.system'), ({ systemType }) => t(`terms.systemTypes.${systemType}`)),
    createSetColumn(t('measure.setup.metering'), ({ metering }) => t(`terms.metering.${metering}`)),
    createSetColumn(t('measure.setup.refrigerant'), ({ refrigerantId }) => refrigerantId),
    createQuantityColumn(t('measure.elevation.title'), 'elevation', (row) => row.readingSet.elevationM),
    ...SLOTS.map((slot) =>
      createQuantityColumn(
        t(`terms.slots.${slot}`),
        SLOT_QUANTITIES[slot],
        (row) => row.currentReadings[slot]?.valueSI,
      ),
    ),
    createSlotListColumn(t('history.csv.validatedReadings'), ({ validated }) => validated),
    createSlotListColumn(t('history.csv.manualReadings'), ({ source }) => source === 'manual'),
    createSlotListColumn(t('history.csv.staleReadings'), ({ isStale }) => isStale),
    createDifferenceColumn(t('terms.superheat'), ({ signals }) => signals.superheatK),
    createDifferenceColumn(t('measure.setup.targetSuperheat'), ({ targetSuperheatK }) => targetSuperheatK),
    createDifferenceColumn(t('terms.subcooling'), ({ signals }) => signals.subcoolingK),
    createDifferenceColumn(t('measure.setup.targetSubcooling'), ({ subcooling }) => subcooling?.targetK),
    createSetColumn(t('history.csv.targetSource'), ({ evaluation }) =>
      evaluation.subcooling?.isTargetAssumed ? t('history.csv.assumed') : '',
    ),
    createSetColumn(t('history.csv.charge'), ({ evaluation: { grade }, vacuumTest }) =>
      vacuumTest ? '' : t(`history.charge.${grade.chargeGraded ? grade.chargeDirection : 'not_graded'}`),
    ),
    createSetColumn(t('history.csv.likelyFaults'), ({ evaluation, systemType }) =>
      evaluation.faultRanks.map(({ faultCode }) => formatFaultName(t, faultCode, systemType)).join(', '),
    ),
    createSetColumn(t('result.chosenFault.recorded'), (readingSet) => formatChosenFault(t, readingSet)),
    createSetColumn(t('vacuum.testTitle'), ({ vacuumTest }) =>
      vacuumTest ? t(`vacuum.outcomes.${vacuumTest.outcome}.title`) : '',
    ),
    createSetColumn(t('history.csv.decay'), ({ vacuumTest }) =>
      vacuumTest ? formatDecaySummary(t, formatter, vacuumTest) : '',
    ),
    createSetColumn(t('history.notes.title'), ({ notes }) => notes),
  ];
}
