import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import { SLOT_QUANTITIES } from '../../../common/measurement/slots';
import { SPACING } from '../../../common/theme';
import { useMeasurement } from '../../hooks/useMeasurement';
import { useUnitFormatter } from '../../hooks/useUnitFormatter';
import { selectAssignedChannelId } from '../../services/measurement/probeSelectors';
import { selectSample } from '../../services/measurement/selectors';
import type { SlotAddress } from '../../services/measurement/slotAddress';
import { ChannelSparkline } from '../probes/ChannelSparkline';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueWithUnit } from '../ui/ValueWithUnit';
import { SlotSource } from './SlotSource';

interface SlotTileProps extends SlotAddress {
  onPress: () => void;
}

export function SlotTile({ coilIndex, slot, onPress }: SlotTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue, formatNominalValue, getUnitSymbol } = useUnitFormatter();
  const sample = useMeasurement((state) => selectSample(state, { coilIndex, slot }));
  const channelId = useMeasurement((state) => selectAssignedChannelId(state, { coilIndex, slot }));
  const quantity = SLOT_QUANTITIES[slot];
  const formatSample = sample?.source === 'manual' ? formatNominalValue : formatValue;

  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text size="caption" weight="semibold" color={SLOT_COLORS[slot] ?? 'textSecondary'}>
        {t(`terms.slots.${slot}`)}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <ValueWithUnit
          size="value"
          valueText={sample ? formatSample(sample.valueSI, quantity) : null}
          unitSymbol={getUnitSymbol(quantity)}
          color={sample?.isStale ? 'textSecondary' : 'text'}
        />
        {channelId !== undefined && <ChannelSparkline channelId={channelId} slot={slot} />}
      </Row>
      <SlotSource sample={sample} channelId={channelId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs },
});
