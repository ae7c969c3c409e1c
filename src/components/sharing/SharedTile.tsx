import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import type { TileView } from '../../../common/sharing/frameView';
import { SPACING } from '../../../common/theme';
import { Sparkline } from '../probes/Sparkline';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { ValueWithUnit } from '../ui/ValueWithUnit';

interface SharedTileProps {
  tile: TileView;
  isFrameStale: boolean;
}

export function SharedTile({ tile, isFrameStale }: SharedTileProps): ReactElement {
  const { slot, label, valueText, unitSymbol, sourceText, isStale, sparklinePoints } = tile;

  return (
    <Card accessible role="group" style={styles.tile}>
      <Text size="caption" weight="semibold" color={SLOT_COLORS[slot] ?? 'textSecondary'}>
        {label}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <ValueWithUnit
          size="value"
          valueText={valueText}
          unitSymbol={unitSymbol}
          color={isStale || isFrameStale ? 'textSecondary' : 'text'}
        />
        <Sparkline points={sparklinePoints} slot={slot} />
      </Row>
      <StatusLine text={sourceText} color={isStale ? 'warning' : undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs },
});
