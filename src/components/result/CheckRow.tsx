import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getCheckEffort,
  isAnswerableCheck,
  type CheckCode,
  type Effort,
} from '../../../common/measurement/checks';
import { MIN_TOUCH_SIZE, type Tone } from '../../../common/theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import type { FaultCardProps } from './faultCardProps';

const EFFORT_TONES: Record<Effort, Tone> = { quick: 'success', medium: 'warning', long: 'neutral' };

interface CheckRowProps extends Pick<FaultCardProps, 'onAnswer'> {
  checkCode: CheckCode;
  isAnswered: boolean;
}

export function CheckRow({ checkCode, isAnswered, onAnswer }: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const effort = getCheckEffort(checkCode);
  const checkName = t(`diagnosis.checks.${checkCode}.name`);
  const action = t(isAnswered ? 'result.checks.change' : 'result.checks.answer');

  return (
    <>
      <Divider />
      <Row wrap justify="flex-end" style={styles.row}>
        <Badge tone={EFFORT_TONES[effort]} label={t(`diagnosis.efforts.${effort}`)} />
        <Text style={styles.name}>{checkName}</Text>
        {onAnswer && isAnswerableCheck(checkCode) && (
          <Button
            variant="text"
            label={action}
            accessibilityLabel={t('result.checks.actionLabel', { action, check: checkName })}
            onPress={() => onAnswer(checkCode)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', rowGap: 0 },
  // With large text the button wraps below the name instead of squeezing it.
  name: { flexGrow: 1, flexBasis: 110, paddingVertical: 6 },
});
