import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChargeGrade } from '../../../common/measurement/grade';
import { GRADE_TONES } from '../../../common/measurement/gradeTones';
import { Badge } from '../ui/Badge';

/** Refrigeration has no grade, so it has no badge. */
export function ChargeBadge({ grade }: { grade: ChargeGrade }): ReactElement | null {
  const { t } = useTranslation();

  if (grade.chargeGraded) {
    return (
      <Badge tone={GRADE_TONES[grade.chargeDirection]} label={t(`history.charge.${grade.chargeDirection}`)} />
    );
  }
  return grade.reason === 'refrigeration' ? null : (
    <Badge tone="neutral" label={t('history.charge.not_graded')} />
  );
}
