import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import type { Slot } from '../../../common/measurement/slots';
import { SPARKLINE, SPARKLINE_VIEW_BOX } from '../../../common/sparkline';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsNarrowWindow } from '../../hooks/device/useIsNarrowWindow';

interface SparklineProps {
  /** From getSparklinePoints. */
  points: string | undefined;
  slot: Slot;
}

/** Follows a value in a wrapping row. A narrow window leaves no width beside the value. */
export function Sparkline({ points, slot }: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View aria-hidden style={isNarrowWindow && points ? styles.belowValue : styles.besideValue}>
      {points !== undefined && (
        <Svg width="100%" height="100%" viewBox={SPARKLINE_VIEW_BOX} preserveAspectRatio="none">
          <Polyline
            points={points}
            fill="none"
            stroke={colors[SLOT_COLORS[slot] ?? 'textSecondary']}
            strokeWidth={SPARKLINE.strokeWidth}
            vectorEffect="non-scaling-stroke"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  belowValue: { width: '100%', height: SPARKLINE.height },
  besideValue: { flex: 1, maxWidth: SPARKLINE.width, height: SPARKLINE.height },
});
