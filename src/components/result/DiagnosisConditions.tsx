import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { isOffDesign } from '../../services/grading/targets';
import { formatSlotList } from '../../services/i18n/formatVerdict';
import { StatusLine } from '../ui/StatusLine';

/** States which bands the ranking used and which readings it lacked. */
export function DiagnosisConditions({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const { unitBaseline } = readingSet;
  const { grade, missingDiagnosisSlots } = readingSet.evaluation;

  return (
    <>
      {unitBaseline && (
        <StatusLine
          icon="chart-line"
          color="primary"
          text={t('result.faults.unitBaseline', { count: unitBaseline.healthySetCount })}
        />
      )}
      {isOffDesign(grade) && (
        <StatusLine icon="information-outline" text={t('result.faults.upperLimitsOnly')} />
      )}
      {missingDiagnosisSlots.length > 0 && (
        <StatusLine
          icon="alert"
          color="warning"
          text={t('result.faults.missingReadings', { slots: formatSlotList(t, missingDiagnosisSlots) })}
        />
      )}
    </>
  );
}
