import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatInchesOfMercury } from '../../services/i18n/formatPt';
import type { PtChartRow } from '../../services/refrigerants/ptChart';
import { SATURATION_POINTS } from '../../services/refrigerants/saturation';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { chartStyles } from './chartStyles';

interface PtChartItemProps {
  row: PtChartRow;
  isHighlighted: boolean;
}

export function PtChartItem({ row, isHighlighted }: PtChartItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useUnitFormatter();
  const { displayTemperature, temperatureC, pressuresKPaGauge } = row;
  const weight = isHighlighted ? 'bold' : 'regular';

  return (
    <Row
      accessible
      role="row"
      aria-selected={isHighlighted}
      aria-label={t('pt.chartRow', {
        temperature: formatter.formatNominalQuantity(temperatureC, 'temperature'),
        dew: formatter.formatQuantity(pressuresKPaGauge.dew, 'pressure'),
        bubble: formatter.formatQuantity(pressuresKPaGauge.bubble, 'pressure'),
      })}
      style={[
        chartStyles.row,
        { borderBottomColor: colors.border },
        isHighlighted && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text weight={weight} isTabular style={chartStyles.temperatureCell}>
        {formatter.formatNumber(displayTemperature, 0)}
      </Text>
      {SATURATION_POINTS.map((point) => {
        const vacuumText = formatInchesOfMercury(t, formatter, pressuresKPaGauge[point]);
        return (
          <View key={point} style={chartStyles.pressureCell}>
            <Text weight={weight} align="right" isTabular>
              {formatter.formatValue(pressuresKPaGauge[point], 'pressure')}
            </Text>
            {vacuumText ? (
              <Text size="caption" color="textSecondary" align="right">
                {vacuumText}
              </Text>
            ) : null}
          </View>
        );
      })}
    </Row>
  );
}
