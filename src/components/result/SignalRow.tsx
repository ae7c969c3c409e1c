import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Evaluation } from '../../../common/measurement/evaluation';
import type { GradedSignal } from '../../../common/measurement/grade';
import { GRADE_TONES } from '../../../common/measurement/gradeTones';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import type { SignalName } from '../../services/grading/verdict';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { RangeBar } from './RangeBar';

interface SignalRowProps {
  signalName: SignalName;
  evaluation: Evaluation;
}

export function SignalRow({ signalName, evaluation }: SignalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useUnitFormatter();
  const valueK = evaluation.signals[`${signalName}K`];
  const gradedSignal = evaluation[signalName];

  return (
    <Column gap="xs" accessible>
      <Row wrap>
        <Row wrap gap="xs" align="baseline" style={styles.labels}>
          <Text>{t(`terms.${signalName}`)}</Text>
          <TargetCaption signalName={signalName} evaluation={evaluation} />
        </Row>
        <Text weight="bold" isTabular>
          {valueK === null ? t('common.noValue') : formatQuantity(valueK, 'temperature_difference')}
        </Text>
        {gradedSignal && <GradeBadge {...gradedSignal} />}
      </Row>
      {gradedSignal && valueK !== null && <RangeBar value={valueK} normalRange={gradedSignal.normalRangeK} />}
    </Column>
  );
}

function TargetCaption({ signalName, evaluation }: SignalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNominalQuantity, formatRange } = useUnitFormatter();
  const gradedSignal = evaluation[signalName];
  // The air readings give the superheat target before there is a superheat to grade.
  const targetK = signalName === 'superheat' ? evaluation.targetSuperheatK : (gradedSignal?.targetK ?? null);

  return (
    <Text size="caption" color="textSecondary">
      {targetK === null
        ? gradedSignal &&
          t('result.signals.normalRange', {
            range: formatRange(gradedSignal.normalRangeK, 'temperature_difference'),
          })
        : t(gradedSignal?.isTargetAssumed ? 'result.signals.assumedTarget' : 'result.signals.target', {
            target: formatNominalQuantity(targetK, 'temperature_difference'),
          })}
    </Text>
  );
}

function GradeBadge({ grade, targetK }: GradedSignal): ReactElement {
  const { t } = useTranslation();
  const isNormal = grade === 'on_target' && targetK === null;

  return (
    <Badge
      tone={GRADE_TONES[grade]}
      label={t(isNormal ? 'result.signals.normal' : `result.signals.grades.${grade}`)}
    />
  );
}

const styles = StyleSheet.create({
  // With large text the value and its badge wrap below the labels instead of squeezing them.
  labels: { flexGrow: 1, flexBasis: 80 },
});
