import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, type ColorName } from '../../../common/theme';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useIsNarrowWindow } from '../../hooks/device/useIsNarrowWindow';
import { formatInchesOfMercury } from '../../services/i18n/formatPt';
import { joinParts } from '../../services/i18n/joinParts';
import type { PtQuantity } from '../../services/refrigerants/ptConversion';
import type { SaturationPoint } from '../../services/refrigerants/saturation';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { ValueWithUnit } from '../ui/ValueWithUnit';

const POINT_COLORS: Record<SaturationPoint, ColorName> = { dew: 'suction', bubble: 'liquid' };

/** A longer value, such as "1018.4", does not fit half of a narrow window at the heading size. */
const MAX_FULL_SIZE_LENGTH = 5;

interface PtResultCardProps {
  point: SaturationPoint;
  quantity: PtQuantity;
  valueSI: number | undefined;
  isSelected: boolean;
  onSelect?: () => void;
}

export function PtResultCard({
  point,
  quantity,
  valueSI,
  isSelected,
  onSelect,
}: PtResultCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const isNarrowWindow = useIsNarrowWindow();
  const hasValue = valueSI !== undefined;
  const valueText = hasValue ? formatter.formatValue(valueSI, quantity) : null;
  const title = t(`pt.points.${point}`);
  const caption = t(`pt.pointUses.${point}`);
  const vacuumText = hasValue && quantity === 'pressure' && formatInchesOfMercury(t, formatter, valueSI);

  return (
    <Card
      accessible
      aria-label={joinParts([
        title,
        hasValue && formatter.formatQuantity(valueSI, quantity),
        vacuumText,
        caption,
      ])}
      role={onSelect && 'radio'}
      aria-checked={onSelect && isSelected}
      isHighlighted={isSelected}
      onPress={onSelect}
      style={styles.card}
    >
      <Row wrap>
        <StatusLine text={title} color={POINT_COLORS[point]} />
        {vacuumText ? <StatusLine text={vacuumText} /> : null}
      </Row>
      <ValueWithUnit
        size={isNarrowWindow && valueText && valueText.length > MAX_FULL_SIZE_LENGTH ? 'value' : 'heading'}
        valueText={valueText}
        unitSymbol={formatter.getUnitSymbol(quantity)}
      />
      <StatusLine text={caption} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, paddingRight: SPACING.xs },
});
