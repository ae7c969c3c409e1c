import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChargeGrade } from '../../../common/measurement/grade';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const DEVIATION_KEYS = {
  low: 'result.noFault.unexplainedDeviation',
  slightly_low: 'result.noFault.slightDeviation',
  slightly_high: 'result.noFault.slightDeviation',
  high: 'result.noFault.unexplainedDeviation',
} as const;

export function NoFaultCard({ grade }: { grade: ChargeGrade }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Text role="heading" size="subtitle" weight="semibold">
        {t('result.noFault.title')}
      </Text>
      {grade.chargeGraded && grade.chargeDirection !== 'on_target' && (
        <Text>{t(DEVIATION_KEYS[grade.chargeDirection])}</Text>
      )}
      <Text color="textSecondary">{t('result.noFault.message')}</Text>
    </Card>
  );
}
