import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../common/theme';
import { Row } from './Row';
import { Text } from './Text';

interface ValueWithUnitProps {
  /** null shows dashes. */
  valueText: string | null;
  unitSymbol: string;
  size: 'value' | 'heading' | 'readout';
  color?: ColorName;
  unitColor?: ColorName;
}

/** A large reading followed by its smaller unit. */
export function ValueWithUnit({
  valueText,
  unitSymbol,
  size,
  color,
  unitColor = 'textSecondary',
}: ValueWithUnitProps): ReactElement {
  const { t } = useTranslation();
  const hasValue = valueText !== null;

  return (
    <Row gap="xs" align="baseline">
      <Text
        size={size}
        weight={hasValue ? 'bold' : 'regular'}
        color={hasValue ? color : unitColor}
        isTabular={hasValue}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {valueText ?? t('common.noValue')}
      </Text>
      <Text size={size === 'value' ? 'caption' : 'body'} color={unitColor} style={{ flexShrink: 0 }}>
        {unitSymbol}
      </Text>
    </Row>
  );
}
