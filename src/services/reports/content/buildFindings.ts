import type { TFunction } from 'i18next';
import type { ReportFinding } from '../../../../common/reports/snapshot';
import { getSignalNames } from '../../grading/verdict';
import { joinParts } from '../../i18n/joinParts';
import { buildCharts } from './buildCharts';
import { buildTable } from './buildTable';
import { buildVerdicts } from './buildVerdicts';
import type { ComparedSet } from './comparedSet';
import { describeChosenFault } from './describeChosenFault';
import type { ReadingSetSeries } from './readingSetSeries';
import type { ReportLocale } from './reportLocale';
import type { ReportSystem } from './reportSystems';

/** The first and the last set are the before and the after. Any between them is shown alone. */
function splitSeries(t: TFunction, [firstSet, ...laterSets]: ReadingSetSeries): ComparedSet[][] {
  const lastSet = laterSets.at(-1);
  if (!lastSet) {
    return [[{ readingSet: firstSet, label: '' }]];
  }
  return [
    [
      { readingSet: firstSet, label: t('reportContent.before') },
      { readingSet: lastSet, label: t('reportContent.after') },
    ],
    ...laterSets.slice(0, -1).map((readingSet) => [{ readingSet, label: t('reportContent.during') }]),
  ];
}

function buildDiagnoses(t: TFunction, comparedSets: ComparedSet[]): ReportFinding['diagnoses'] {
  const diagnoses = comparedSets.flatMap(({ readingSet, label }) => {
    const fault = describeChosenFault(t, readingSet);
    return fault
      ? { label: joinParts([t('reportContent.diagnosis'), label]), title: fault.title, text: fault.text }
      : [];
  });
  return diagnoses.filter(({ title }, index) => title !== diagnoses[index - 1]?.title);
}

export function buildFindings(locale: ReportLocale, { title, series }: ReportSystem): ReportFinding[] {
  const { t } = locale;
  const signalNames = getSignalNames(series[0]);

  return splitSeries(t, series).map((comparedSets) => ({
    title,
    verdicts: comparedSets.flatMap((comparedSet) => buildVerdicts(locale, comparedSet)),
    diagnoses: buildDiagnoses(t, comparedSets),
    charts: buildCharts(locale, comparedSets, signalNames),
    table: buildTable(locale, comparedSets, signalNames),
  }));
}
