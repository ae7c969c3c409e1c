import type { TFunction } from 'i18next';
import type { NotGradedReason, WarningCode, WithheldAdvice } from '../../../common/measurement/grade';
import type { Slot } from '../../../common/measurement/slots';
import { getOperatingMode, type SystemSetup, type SystemType } from '../../../common/measurement/systemSetup';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { UnitFormatter } from '../../../common/units/formatter';
import { MAX_CONDENSING_TEMPERATURE_C, RETURN_AIR_LIMITS_C } from '../grading/findWarnings';
import {
  CHART_WET_BULB_LIMITS_C,
  MAX_CHART_OUTDOOR_C,
  MIN_CHART_TARGET_K,
  MIN_COOLING_OUTDOOR_C,
} from '../grading/targets';
import { formatFaultName } from './formatDiagnosis';

/** The charge advice, what to do before changing the charge, or why the charge is not graded. */
export function formatNextStep(t: TFunction, formatter: UnitFormatter, readingSet: ReadingSet): string {
  const { grade, chargeAdvice, withheldAdvice } = readingSet.evaluation;
  if (grade.chargeGraded) {
    return withheldAdvice
      ? formatWithheldAdvice(t, withheldAdvice, readingSet.systemType)
      : t(`result.advice.${chargeAdvice}`);
  }
  return formatNotGradedReason(t, formatter, readingSet, grade.reason, grade.missingSlots);
}

export function formatNotGradedReason(
  t: TFunction,
  { formatNominalQuantity, formatRange }: UnitFormatter,
  { refrigerantId, systemType }: SystemSetup,
  reason: NotGradedReason,
  missingSlots: readonly Slot[] = [],
): string {
  const text = t(`result.notGraded.${reason}`, {
    slots: formatSlotList(t, missingSlots),
    refrigerant: refrigerantId,
    minOutdoor: formatNominalQuantity(MIN_COOLING_OUTDOOR_C, 'temperature'),
    maxOutdoor: formatNominalQuantity(MAX_CHART_OUTDOOR_C, 'temperature'),
    minTarget: formatNominalQuantity(MIN_CHART_TARGET_K, 'temperature_difference'),
    wetBulbRange: formatRange(CHART_WET_BULB_LIMITS_C, 'temperature'),
  });
  const isWrongPortLikely =
    getOperatingMode(systemType) === 'heating' &&
    (reason === 'equal_pressures' || reason === 'reversed_pressures');
  return isWrongPortLikely ? `${text} ${t('result.heatingPortHint')}` : text;
}

export function formatWarning(
  t: TFunction,
  { formatNominalQuantity, formatRange }: UnitFormatter,
  warningCode: WarningCode,
  systemType: SystemType,
): string {
  return t(`result.warnings.${warningCode}`, {
    maxCondensing: formatNominalQuantity(MAX_CONDENSING_TEMPERATURE_C, 'temperature'),
    returnAirRange: formatRange(RETURN_AIR_LIMITS_C, 'temperature'),
    condenserAir: t(`diagnosis.condenserAir.${getOperatingMode(systemType)}`),
  });
}

/** "return air, return humidity, outdoor air" */
export function formatSlotList(t: TFunction, slots: readonly Slot[]): string {
  return slots.map((slot) => t(`terms.slots.${slot}`).toLowerCase()).join(', ');
}

function formatWithheldAdvice(t: TFunction, withheldAdvice: WithheldAdvice, systemType: SystemType): string {
  switch (withheldAdvice.reason) {
    case 'missing_inputs':
      return t('result.withheldAdvice.missing_inputs', {
        slots: formatSlotList(t, withheldAdvice.missingSlots),
      });
    case 'other_fault':
      return t('result.withheldAdvice.other_fault', {
        fault: formatFaultName(t, withheldAdvice.faultCode, systemType),
      });
    default:
      return t(`result.withheldAdvice.${withheldAdvice.reason}`);
  }
}
