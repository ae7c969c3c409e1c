import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { SLOT_QUANTITIES, type Slot, type SlotQuantity } from '../../../common/measurement/slots';
import { useTheme } from '../../contexts/ThemeContext';
import { useProbes } from '../../hooks/useProbes';
import { normalizeTrend } from '../../services/probes/trend';
import { SLOT_COLORS } from '../live/slotColors';

const WIDTH = 46;
const HEIGHT = 18;
const STROKE_WIDTH = 2;
const VIEW_BOX = [-STROKE_WIDTH / 2, -STROKE_WIDTH / 2, WIDTH + STROKE_WIDTH, HEIGHT + STROKE_WIDTH].join(
  ' ',
);

/** The smallest range of the vertical axis, in SI units, so that sensor noise looks flat. */
const MIN_SPANS: Record<SlotQuantity, number> = {
  pressure: 30,
  temperature: 1,
  relative_humidity: 3,
  vacuum: 100,
};

interface ChannelSparklineProps {
  channelId: string;
  slot: Slot;
}

/** Memoized because its tile renders on every sample, and the trend gains a point only every 2 s. */
export const ChannelSparkline = memo(function ChannelSparkline({
  channelId,
  slot,
}: ChannelSparklineProps): ReactElement {
  const { colors } = useTheme();
  const trend = useProbes((state) => state.readings[channelId]?.trend);
  const points = normalizeTrend(trend ?? [], MIN_SPANS[SLOT_QUANTITIES[slot]]);

  return (
    <View aria-hidden style={styles.frame}>
      {points.length > 1 && (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
          <Polyline
            points={points
              .map(({ x, y }) => `${(x * WIDTH).toFixed(1)},${((1 - y) * HEIGHT).toFixed(1)}`)
              .join(' ')}
            fill="none"
            stroke={colors[SLOT_COLORS[slot] ?? 'textSecondary']}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // It takes the width that the value leaves.
  frame: { flex: 1, maxWidth: WIDTH + STROKE_WIDTH, height: HEIGHT + STROKE_WIDTH },
});
