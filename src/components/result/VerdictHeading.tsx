import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChargeGrade } from '../../../common/measurement/grade';
import { GRADE_TONES } from '../../../common/measurement/gradeTones';
import { TONE_COLORS } from '../../../common/theme';
import { getVerdict, type Verdict } from '../../services/grading/verdict';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const VERDICT_ICONS: Record<Verdict, IconName> = {
  low: 'arrow-down-circle',
  slightly_low: 'arrow-down-circle-outline',
  on_target: 'check-circle',
  slightly_high: 'arrow-up-circle-outline',
  high: 'arrow-up-circle',
  not_graded: 'help-circle-outline',
  refrigeration: 'snowflake',
};

export function VerdictHeading({ grade }: { grade: ChargeGrade }): ReactElement {
  const { t } = useTranslation();
  const verdict = getVerdict(grade);
  const color = grade.chargeGraded ? TONE_COLORS[GRADE_TONES[grade.chargeDirection]].foreground : 'text';

  return (
    <Row>
      <Icon name={VERDICT_ICONS[verdict]} color={color} />
      <Text role="heading" size="title" weight="bold" color={color}>
        {t(`result.verdicts.${verdict}`)}
      </Text>
    </Row>
  );
}
