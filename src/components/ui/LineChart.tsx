import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { createLinearScale, getExtent } from '../../../common/chartScale';
import { FONT_SIZES, type ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from './Row';
import { FONT_FAMILIES, Text } from './Text';

const CHART_HEIGHT = 150;
const CHART_PADDING = 10;
const LABEL_CHARACTER_WIDTH = 8.5;
/** A longer series is drawn as a line without markers. */
const MAX_MARKER_COUNT = 24;

export interface ChartSeries {
  color: ColorName;
  points: readonly { x: number; y: number }[];
}

export interface ChartGridLine {
  y: number;
  label: string;
  /** A coloured line is dashed, for a target or a limit. */
  color?: ColorName;
}

interface LineChartProps {
  accessibilityLabel: string;
  series: ChartSeries[];
  gridLines: ChartGridLine[];
  startLabel: string;
  endLabel: string;
}

/** The axes span all points and grid lines. For a logarithmic axis, pass logarithms. */
export function LineChart({
  accessibilityLabel,
  series,
  gridLines,
  startLabel,
  endLabel,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const allPoints = series.flatMap(({ points }) => points);
  const labelWidth = LABEL_CHARACTER_WIDTH * Math.max(0, ...gridLines.map(({ label }) => label.length));
  const plotLeft = labelWidth + CHART_PADDING;
  const scaleX = createLinearScale(getExtent(allPoints.map(({ x }) => x)), plotLeft, width - CHART_PADDING);
  const scaleY = createLinearScale(
    getExtent([...allPoints, ...gridLines].map(({ y }) => y)),
    CHART_HEIGHT - CHART_PADDING,
    CHART_PADDING,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {gridLines.map(({ y, label, color }) => (
          <G key={`${y}:${color}`} transform={`translate(0 ${scaleY(y)})`}>
            <Line
              x1={plotLeft}
              x2="100%"
              stroke={colors[color ?? 'border']}
              strokeDasharray={color && '5 4'}
            />
            <SvgText
              x={labelWidth}
              y={4}
              textAnchor="end"
              fill={colors[color ?? 'textSecondary']}
              fontFamily={FONT_FAMILIES.regular}
              fontSize={FONT_SIZES.caption}
            >
              {label}
            </SvgText>
          </G>
        ))}
        {width > 0 &&
          series.map(({ color, points }) => (
            <G key={color}>
              <Polyline
                points={points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
                fill="none"
                stroke={colors[color]}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {points.length <= MAX_MARKER_COUNT &&
                points.map(({ x, y }, index) => (
                  <Circle key={index} cx={scaleX(x)} cy={scaleY(y)} r={4} fill={colors[color]} />
                ))}
            </G>
          ))}
      </Svg>
      <Row justify="space-between" style={{ paddingLeft: plotLeft }}>
        <Text size="caption" color="textSecondary">
          {startLabel}
        </Text>
        <Text size="caption" color="textSecondary">
          {endLabel}
        </Text>
      </Row>
    </View>
  );
}
