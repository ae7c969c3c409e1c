import type { ReactElement } from 'react';
import type { PtConversion } from '../../services/refrigerants/ptConversion';
import { SATURATION_POINTS, type SaturationPoint } from '../../services/refrigerants/saturation';
import { Grid } from '../ui/Grid';
import { PtResultCard } from './PtResultCard';

interface PtResultsProps {
  conversion: PtConversion;
  /** The point that the chart follows. */
  selectedPoint?: SaturationPoint;
  onSelectPoint?: (point: SaturationPoint) => void;
}

export function PtResults({ conversion, selectedPoint, onSelectPoint }: PtResultsProps): ReactElement {
  return (
    <Grid>
      {SATURATION_POINTS.map((point) => (
        <PtResultCard
          key={point}
          point={point}
          quantity={conversion.resultQuantity}
          valueSI={conversion.resultsSI[point]}
          isSelected={point === selectedPoint}
          onSelect={onSelectPoint && (() => onSelectPoint(point))}
        />
      ))}
    </Grid>
  );
}
