import { GRADE_TONES } from '../../../../common/measurement/gradeTones';
import { getRangeBarScale, type RangeBarValue } from '../../../../common/rangeBarScale';
import type { ReadingSet } from '../../../../common/records/readingSet';
import type { ReportChart, ReportRangeBar } from '../../../../common/reports/snapshot';
import type { SignalName } from '../../grading/verdict';
import type { ComparedSet } from './comparedSet';
import type { ReportLocale } from './reportLocale';
import { createSignalValue, createVacuumValue } from './sourcedValues';

/** A bar before it is placed on its chart's scale. */
interface UnscaledBar extends RangeBarValue {
  text: Omit<ReportRangeBar, 'label' | `${string}Percent`>;
}

function createSignalBar(
  locale: ReportLocale,
  readingSet: ReadingSet,
  signalName: SignalName,
): UnscaledBar | undefined {
  const { t, formatter } = locale;
  const gradedSignal = readingSet.evaluation[signalName];
  const valueK = readingSet.evaluation.signals[`${signalName}K`];
  const sourcedValue = createSignalValue(locale, readingSet, signalName);
  if (!gradedSignal || valueK === null || !sourcedValue) {
    return undefined;
  }
  const { grade, normalRangeK, isTargetAssumed } = gradedSignal;
  return {
    value: valueK,
    normalRange: normalRangeK,
    text: {
      ...sourcedValue,
      status: t(`reportContent.statuses.${grade}`),
      tone: GRADE_TONES[grade],
      range: t(isTargetAssumed ? 'reportContent.assumedRange' : 'reportContent.healthyRange', {
        range: formatter.formatRange(normalRangeK, 'temperature_difference'),
      }),
    },
  };
}

function createVacuumBar(locale: ReportLocale, readingSet: ReadingSet): UnscaledBar | undefined {
  const { t, formatter } = locale;
  const { vacuumTest } = readingSet;
  const endPoint = vacuumTest?.points.at(-1);
  if (!vacuumTest || !endPoint) {
    return undefined;
  }
  const { outcome, limitMicrons } = vacuumTest;
  return {
    value: endPoint.microns,
    normalRange: { min: 0, max: limitMicrons },
    text: {
      ...createVacuumValue(locale, readingSet, endPoint.microns),
      status: t(`reportContent.vacuum.outcomes.${outcome}.status`),
      tone: outcome === 'pass' ? 'success' : 'danger',
      range: t('reportContent.vacuum.limit', { limit: formatter.formatQuantity(limitMicrons, 'vacuum') }),
    },
  };
}

/** The bars of a chart share one scale, so that the marker visibly moves from before to after. */
function buildBars(
  comparedSets: ComparedSet[],
  createBar: (readingSet: ReadingSet) => UnscaledBar | undefined,
): ReportRangeBar[] {
  const bars = comparedSets.flatMap(({ readingSet, label }) => {
    const bar = createBar(readingSet);
    return bar ? { ...bar, label } : [];
  });
  const scale = getRangeBarScale(bars);
  const getPercent = (value: number): number =>
    Number((((value - scale.min) / (scale.max - scale.min)) * 100).toFixed(1));

  return bars.map(({ label, text, value, normalRange }) => ({
    ...text,
    label,
    valuePercent: getPercent(value),
    rangeStartPercent: getPercent(normalRange.min),
    rangeEndPercent: getPercent(normalRange.max),
  }));
}

/** Returns a chart for each value that has a healthy range in at least one of the sets. */
export function buildCharts(
  locale: ReportLocale,
  comparedSets: ComparedSet[],
  signalNames: SignalName[],
): ReportChart[] {
  const { t } = locale;
  const signalCharts = signalNames.map((signalName) => ({
    title: t(`terms.${signalName}`),
    explanation: t(`reportContent.signals.${signalName}`),
    bars: buildBars(comparedSets, (readingSet) => createSignalBar(locale, readingSet, signalName)),
  }));
  const vacuumChart = {
    title: t('reportContent.vacuum.chartTitle'),
    explanation: t('reportContent.vacuum.explanation'),
    bars: buildBars(comparedSets, (readingSet) => createVacuumBar(locale, readingSet)),
  };
  return [...signalCharts, vacuumChart].filter(({ bars }) => bars.length > 0);
}
