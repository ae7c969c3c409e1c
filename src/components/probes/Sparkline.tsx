import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import type { Slot } from '../../../common/measurement/slots';
import { SPARKLINE, SPARKLINE_VIEW_BOX } from '../../../common/sparkline';
import { useTheme } from '../../contexts/ThemeContext';

interface SparklineProps {
  /** From getSparklinePoints. */
  points: string | undefined;
  slot: Slot;
}

export function Sparkline({ points, slot }: SparklineProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      {points !== undefined && (
        <Svg width="100%" height="100%" viewBox={SPARKLINE_VIEW_BOX} preserveAspectRatio="none">
          <Polyline
            points={points}
            fill="none"
            stroke={colors[SLOT_COLORS[slot] ?? 'textSecondary']}
            strokeWidth={SPARKLINE.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes the width that the value leaves.
  frame: { flex: 1, maxWidth: SPARKLINE.width, height: SPARKLINE.height },
});
