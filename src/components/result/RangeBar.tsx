import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { Range } from '../../../common/range';
import { getRangeBarScale, type RangeBarValue } from '../../../common/rangeBarScale';
import { useTheme } from '../../contexts/ThemeContext';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;

interface RangeBarProps extends RangeBarValue {
  scale?: Range;
}

/** Decorative: the text above it states the value and the range. */
export function RangeBar({
  value,
  normalRange,
  scale = getRangeBarScale([{ value, normalRange }]),
}: RangeBarProps): ReactElement {
  const { colors } = useTheme();
  const getLength = (start: number, end: number): DimensionValue =>
    `${((end - start) / (scale.max - scale.min)) * 100}%`;

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.normalRange,
          {
            left: getLength(scale.min, normalRange.min),
            width: getLength(normalRange.min, normalRange.max),
            backgroundColor: colors.normalRange,
          },
        ]}
      />
      <View
        style={[
          styles.marker,
          { left: getLength(scale.min, value), backgroundColor: colors.text, borderColor: colors.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    height: TRACK_HEIGHT,
    marginVertical: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: TRACK_HEIGHT / 2,
  },
  normalRange: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: MARKER_SIZE / 2,
  },
});
