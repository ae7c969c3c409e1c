import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<TValue> {
  options: readonly TValue[];
  value: TValue;
  getLabel: (option: TValue) => string;
  onChange: (option: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<TValue>): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.segmentTrack }]}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}
          >
            <Text weight="semibold" color={isSelected ? 'primary' : 'text'} align="center">
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: CORNER_RADIUS },
  segment: { flex: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: CORNER_RADIUS - 2 },
});
