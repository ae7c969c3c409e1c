import type { TFunction } from 'i18next';
import type { NotGradedReason } from '../../../../common/measurement/grade';
import { GRADE_TONES } from '../../../../common/measurement/gradeTones';
import type { VacuumTest } from '../../../../common/measurement/vacuumTest';
import type { ReadingSet } from '../../../../common/records/readingSet';
import type { ReportVerdict } from '../../../../common/reports/snapshot';
import type { reportContent } from '../../i18n/en/reportContent';
import { formatDateTime } from '../../i18n/formatDates';
import { formatSignalSummary } from '../../i18n/formatReadingSet';
import { joinParts } from '../../i18n/joinParts';
import type { ComparedSet } from './comparedSet';
import { isVacuumOnly } from './readingSetSeries';
import type { ReportLocale } from './reportLocale';

type UnlabeledVerdict = Omit<ReportVerdict, 'label'>;

const NOT_GRADED_TEXT_KEYS: Record<NotGradedReason, keyof typeof reportContent.notGraded> = {
  refrigeration: 'refrigeration',
  missing_inputs: 'incomplete',
  low_outdoor_temperature: 'weather',
  target_out_of_chart_range: 'weather',
  transcritical: 'procedure',
  inverter_outside_test_mode: 'procedure',
  missing_heating_target: 'procedure',
  unknown_refrigerant: 'implausible',
  suction_above_critical: 'implausible',
  liquid_above_critical: 'implausible',
  suction_outside_table: 'implausible',
  liquid_outside_table: 'implausible',
  equal_pressures: 'implausible',
  reversed_pressures: 'implausible',
  negative_superheat: 'implausible',
  negative_subcooling: 'implausible',
  wet_bulb_above_dry_bulb: 'implausible',
};

function buildChargeVerdict(
  { t, formatter }: ReportLocale,
  { evaluation, isSteadyState }: ReadingSet,
): UnlabeledVerdict {
  const { grade, signals, inputErrors } = evaluation;
  if (!grade.chargeGraded) {
    const isRefrigeration = grade.reason === 'refrigeration';
    const signalSummary =
      isRefrigeration && inputErrors.length === 0 && formatSignalSummary(t, formatter, signals);
    return {
      tone: 'neutral',
      title: t(
        isRefrigeration ? 'reportContent.verdicts.refrigeration' : 'reportContent.verdicts.not_graded',
      ),
      text: signalSummary || t(`reportContent.notGraded.${NOT_GRADED_TEXT_KEYS[grade.reason]}`),
    };
  }
  const text = t(`reportContent.verdictTexts.${grade.chargeDirection}`);
  return {
    tone: GRADE_TONES[grade.chargeDirection],
    title: t(`reportContent.verdicts.${grade.chargeDirection}`),
    text: isSteadyState === false ? `${text} ${t('reportContent.notSteadyState')}` : text,
  };
}

function buildVacuumVerdict(t: TFunction, { outcome }: VacuumTest): UnlabeledVerdict {
  return {
    tone: outcome === 'pass' ? 'success' : 'danger',
    title: t(`reportContent.vacuum.outcomes.${outcome}.title`),
    text: t(`reportContent.vacuum.outcomes.${outcome}.text`),
  };
}

/** States what was measured. It names no fault: only the technician does that. */
export function buildVerdicts(locale: ReportLocale, { readingSet, label }: ComparedSet): ReportVerdict[] {
  const verdicts = [
    ...(isVacuumOnly(readingSet) ? [] : [buildChargeVerdict(locale, readingSet)]),
    ...(readingSet.vacuumTest ? [buildVacuumVerdict(locale.t, readingSet.vacuumTest)] : []),
  ];
  return verdicts.map((verdict) => ({
    ...verdict,
    label: joinParts([label, formatDateTime(readingSet.createdAt)]),
  }));
}
