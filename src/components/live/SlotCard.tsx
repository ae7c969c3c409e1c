import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import { SLOT_QUANTITIES, type Slot } from '../../../common/measurement/slots';
import { SPACING } from '../../../common/theme';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { Card, type CardProps } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueWithUnit } from '../ui/ValueWithUnit';

interface SlotCardProps extends Omit<CardProps, 'style'> {
  slot: Slot;
  valueText: string | null;
  isStale: boolean;
  sparkline: ReactNode;
}

/** The layout of one slot's value, for the technician and for the viewer of a share. `children` state its source. */
export function SlotCard({
  slot,
  valueText,
  isStale,
  sparkline,
  children,
  ...cardProps
}: SlotCardProps): ReactElement {
  const { t } = useTranslation();
  const { getUnitSymbol } = useUnitFormatter();

  return (
    <Card style={styles.card} {...cardProps}>
      <Text size="caption" weight="semibold" color={SLOT_COLORS[slot] ?? 'textSecondary'}>
        {t(`terms.slots.${slot}`)}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <ValueWithUnit
          size="value"
          valueText={valueText}
          unitSymbol={getUnitSymbol(SLOT_QUANTITIES[slot])}
          color={isStale ? 'textSecondary' : 'text'}
        />
        {sparkline}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
});
