import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFaultName } from '../../services/i18n/formatDiagnosis';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import type { FaultCardProps } from './faultCardProps';

/** Shown on each fault that is tied for first place. */
export function AmbiguityBanner({ faultRank, readingSet, onAnswer }: FaultCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { ambiguity } = readingSet.evaluation;

  if (!ambiguity?.faultCodes.includes(faultRank.faultCode)) {
    return null;
  }
  const { faultCodes, decidingMeasurement } = ambiguity;
  const isAnswered = decidingMeasurement in readingSet.checkAnswers;
  const otherFaultNames = faultCodes
    .filter((faultCode) => faultCode !== faultRank.faultCode)
    .map((faultCode) => formatFaultName(t, faultCode, readingSet.systemType).toLowerCase());

  return (
    <Banner
      tone="warning"
      icon="scale-balance"
      title={t('result.ambiguity.title')}
      message={t(isAnswered ? 'result.ambiguity.allAnswered' : 'result.ambiguity.message', {
        faults: otherFaultNames.join(', '),
      })}
      actions={
        onAnswer && [{ label: t('result.ambiguity.answer'), onPress: () => onAnswer(decidingMeasurement) }]
      }
    >
      <Text weight="semibold">{t(`diagnosis.checks.${decidingMeasurement}.name`)}</Text>
    </Banner>
  );
}
