import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecayPoint } from '../../../common/measurement/vacuumTest';
import type { ColorName } from '../../../common/theme';
import { formatCountdown } from '../../services/i18n/formatVacuum';
import { getLogMicrons, getTickMicrons } from '../../services/vacuum/logScale';
import { LineChart, type ChartGridLine } from '../ui/LineChart';

interface VacuumChartProps {
  points: DecayPoint[];
  /** The target or the limit, drawn as a dashed line. */
  referenceMicrons: number;
  referenceColor: ColorName;
}

function createGridLine(microns: number): ChartGridLine {
  return { y: getLogMicrons(microns), label: String(microns) };
}

export function VacuumChart({ points, referenceMicrons, referenceColor }: VacuumChartProps): ReactElement {
  const { t } = useTranslation();
  const chartPoints = points.map(({ elapsedSeconds, microns }) => ({
    x: elapsedSeconds,
    y: getLogMicrons(microns),
  }));

  return (
    <LineChart
      accessibilityLabel={t('vacuum.trend')}
      series={[{ color: 'primary', points: chartPoints }]}
      gridLines={[
        ...getTickMicrons(points, referenceMicrons).map(createGridLine),
        { ...createGridLine(referenceMicrons), color: referenceColor },
      ]}
      startLabel={t('vacuum.start')}
      endLabel={t('vacuum.elapsed', { time: formatCountdown(points.at(-1)?.elapsedSeconds ?? 0) })}
    />
  );
}
