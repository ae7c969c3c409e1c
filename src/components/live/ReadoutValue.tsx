import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useIsNarrowWindow } from '../../hooks/device/useIsNarrowWindow';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { ValueWithUnit } from '../ui/ValueWithUnit';

/** A longer value, such as "−12.5", does not fit half of a narrow phone at the readout size. */
const MAX_FULL_SIZE_LENGTH = 4;

interface ReadoutValueProps {
  label: string;
  valueK: number | null;
  caption: string;
  isStale?: boolean;
}

export function ReadoutValue({ label, valueK, caption, isStale = false }: ReadoutValueProps): ReactElement {
  const { formatValue, getUnitSymbol } = useUnitFormatter();
  const isNarrowWindow = useIsNarrowWindow();
  const valueText = valueK === null ? null : formatValue(valueK, 'temperature_difference');

  return (
    <Column accessible>
      <Text size="caption" weight="semibold" color="readoutTextSecondary">
        {label}
      </Text>
      <View style={styles.value}>
        <ValueWithUnit
          size={
            isNarrowWindow && valueText && valueText.length > MAX_FULL_SIZE_LENGTH ? 'heading' : 'readout'
          }
          valueText={valueText}
          unitSymbol={getUnitSymbol('temperature_difference')}
          color={isStale ? 'readoutTextSecondary' : 'readoutText'}
          unitColor="readoutTextSecondary"
        />
      </View>
      <Text size="caption" color="readoutTextSecondary" style={isNarrowWindow && styles.twoLineCaption}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of a full-size value, which keeps the captions of both columns level.
  value: { minHeight: 53, justifyContent: 'center' },
  // Whether the caption wraps depends on its digits, so a live value would move the tiles below it.
  twoLineCaption: { minHeight: 36 },
});
