import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { SPACING, type ColorName } from '../../../common/theme';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useLiveEvaluation } from '../../hooks/measurement/useLiveEvaluation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { selectCoilName } from '../../services/measurement/selectors';
import { ChargeBadge } from '../history/ChargeBadge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueWithUnit } from '../ui/ValueWithUnit';
import { CoilSource } from './CoilSource';

interface CoilCardProps {
  setup: SystemSetup;
  coilIndex: number;
}

export function CoilCard({ setup, coilIndex }: CoilCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coilName = useMeasurement((state) => selectCoilName(state, coilIndex));
  const { signals, grade } = useLiveEvaluation(setup, coilIndex);

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('LiveReadings', { coilIndex })}>
      <Text size="subtitle" weight="semibold">
        {coilName}
      </Text>
      <CoilSignal label={t('coils.superheat')} color="suction" valueK={signals.superheatK} />
      <CoilSignal label={t('coils.subcooling')} color="liquid" valueK={signals.subcoolingK} />
      <Row>
        <ChargeBadge grade={grade} />
      </Row>
      <CoilSource coilIndex={coilIndex} />
    </Card>
  );
}

interface CoilSignalProps {
  label: string;
  color: ColorName;
  valueK: number | null;
}

function CoilSignal({ label, color, valueK }: CoilSignalProps): ReactElement {
  const { formatValue, getUnitSymbol } = useUnitFormatter();

  return (
    <Row align="baseline" justify="space-between">
      <Text size="caption" weight="semibold" color={color}>
        {label}
      </Text>
      <ValueWithUnit
        size="value"
        valueText={valueK === null ? null : formatValue(valueK, 'temperature_difference')}
        unitSymbol={getUnitSymbol('temperature_difference')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
});
