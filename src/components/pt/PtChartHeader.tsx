import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../contexts/ThemeContext';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { SATURATION_POINTS } from '../../services/refrigerants/saturation';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { chartStyles } from './chartStyles';

export function PtChartHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getUnitSymbol } = useUnitFormatter();

  return (
    <Row style={[chartStyles.row, { borderBottomColor: colors.border }]}>
      <Text size="caption" color="textSecondary" style={chartStyles.temperatureCell}>
        {getUnitSymbol('temperature')}
      </Text>
      {SATURATION_POINTS.map((point) => (
        <Text key={point} size="caption" color="textSecondary" align="right" style={chartStyles.pressureCell}>
          {t(`pt.points.${point}`)} {getUnitSymbol('pressure')}
        </Text>
      ))}
    </Row>
  );
}
