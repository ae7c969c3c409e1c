import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerableCheckCode } from '../../../common/measurement/checks';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { Section } from '../ui/Section';
import { AnswerSheet } from './AnswerSheet';
import { DiagnosisConditions } from './DiagnosisConditions';
import { EfficiencyPrompt } from './EfficiencyPrompt';
import { FaultCard } from './FaultCard';
import { NoFaultCard } from './NoFaultCard';

export function DiagnosisSection({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = useCanEditReadingSet(readingSet);
  const [openCheckCode, setOpenCheckCode] = useState<AnswerableCheckCode | null>(null);
  const { diagnosisStatus, faultRanks, grade } = readingSet.evaluation;

  if (diagnosisStatus === 'not_ranked' || diagnosisStatus === 'insufficient_readings') {
    return null;
  }
  return (
    <Section title={t('result.faults.title')}>
      <DiagnosisConditions readingSet={readingSet} />
      {canEdit && <EfficiencyPrompt readingSet={readingSet} />}
      {diagnosisStatus === 'no_fault' && <NoFaultCard grade={grade} />}
      {faultRanks.map((faultRank) => (
        <FaultCard
          key={faultRank.faultCode}
          faultRank={faultRank}
          readingSet={readingSet}
          onAnswer={canEdit ? setOpenCheckCode : undefined}
        />
      ))}
      {openCheckCode && (
        <AnswerSheet
          readingSet={readingSet}
          checkCode={openCheckCode}
          onClose={() => setOpenCheckCode(null)}
        />
      )}
    </Section>
  );
}
