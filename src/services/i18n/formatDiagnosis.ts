import type { TFunction } from 'i18next';
import type { AnswerableCheckCode } from '../../../common/measurement/checks';
import type { AnswerEvidence, ChosenFault, Evidence } from '../../../common/measurement/diagnosis';
import { getOperatingMode, type SystemType } from '../../../common/measurement/systemSetup';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { UnitFormatter } from '../../../common/units/formatter';
import { FAHRENHEIT_PER_KELVIN } from '../../../common/units/units';
import { locateChosenFault } from '../diagnosis/faultChoice';

/** The temperature difference that divides the two answers. Most are whole °F in the trade. */
const CHECK_LIMITS_K: Partial<Record<AnswerableCheckCode, number>> = {
  air_split: 3 / FAHRENHEIT_PER_KELVIN,
  condenser_air_rise: 25 / FAHRENHEIT_PER_KELVIN,
  drier_temperature_drop: 3 / FAHRENHEIT_PER_KELVIN,
  reversing_valve_temperature: 3 / FAHRENHEIT_PER_KELVIN,
  standing_pressure: 2,
};

/** Names the airflow faults by indoor or outdoor coil, as `systemType` dictates. */
export function formatFaultName(t: TFunction, fault: ChosenFault, systemType: SystemType): string {
  return t(`diagnosis.faults.${locateChosenFault(fault, systemType)}`);
}

/** The technician's decision, in their own words for `other`. Undefined before they record one. */
export function formatChosenFault(
  t: TFunction,
  {
    chosenFault,
    chosenFaultText,
    systemType,
  }: Pick<ReadingSet, 'chosenFault' | 'chosenFaultText' | 'systemType'>,
): string | undefined {
  if (chosenFault === null) {
    return undefined;
  }
  return chosenFault === 'other' && chosenFaultText
    ? chosenFaultText
    : formatFaultName(t, chosenFault, systemType);
}

/** "The drier drops more than 3 °F" */
export function formatFinding(
  t: TFunction,
  formatter: UnitFormatter,
  { code, answer }: AnswerEvidence,
): string {
  const limitK = CHECK_LIMITS_K[code];
  const limit = limitK === undefined ? '' : formatter.formatNominalQuantity(limitK, 'temperature_difference');
  return t(`diagnosis.checks.${code}.${answer}`, { limit });
}

/** "Superheat is high at 26.7 °F", or the finding of an answered check. */
export function formatEvidence(
  t: TFunction,
  formatter: UnitFormatter,
  evidence: Evidence,
  systemType: SystemType,
): string {
  if ('answer' in evidence) {
    return formatFinding(t, formatter, evidence);
  }
  const mode = getOperatingMode(systemType);
  return t(`diagnosis.evidence.${evidence.code}`, {
    value: formatter.formatQuantity(evidence.valueK, 'temperature_difference'),
    evaporatorAir: t(`diagnosis.evaporatorAir.${mode}`),
    condenserAir: t(`diagnosis.condenserAir.${mode}`),
  });
}
