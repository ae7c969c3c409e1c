import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePtCalculator } from '../../hooks/measurement/usePtCalculator';
import {
  convertPtInput,
  getPointTemperatureC,
  type PtQuantity,
} from '../../services/refrigerants/ptConversion';
import type { SaturationPoint } from '../../services/refrigerants/saturation';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DryIceBanner } from './DryIceBanner';
import { ElevationButton } from './ElevationButton';
import { PtChart } from './PtChart';
import { PtInputCard } from './PtInputCard';
import { PtResults } from './PtResults';
import { RefrigerantCard } from './RefrigerantCard';
import { TableRangeBanner } from './TableRangeBanner';

const QUANTITIES: readonly PtQuantity[] = ['pressure', 'temperature'];

export function PtScreen(): ReactElement {
  const { t } = useTranslation();
  const { input, setRefrigerantId, setElevationM, setQuantity, setValueSI } = usePtCalculator();
  const [selectedPoint, setSelectedPoint] = useState<SaturationPoint>('dew');
  const { refrigerant, elevationM } = input;
  const conversion = convertPtInput(input);

  return (
    <Screen
      title={t('pt.title')}
      headerActions={<ElevationButton elevationM={elevationM} onChange={setElevationM} />}
    >
      <RefrigerantCard refrigerant={refrigerant} elevationM={elevationM} onChange={setRefrigerantId} />
      <SegmentedControl
        options={QUANTITIES}
        value={input.quantity}
        getLabel={(quantity) => t(`pt.quantities.${quantity}`)}
        onChange={setQuantity}
      />
      <PtInputCard input={input} onChange={setValueSI} />
      {conversion.isInDryIceBand && <DryIceBanner refrigerantId={refrigerant.id} elevationM={elevationM} />}
      {conversion.rangeError && <TableRangeBanner input={input} rangeError={conversion.rangeError} />}
      <PtResults conversion={conversion} selectedPoint={selectedPoint} onSelectPoint={setSelectedPoint} />
      <PtChart
        refrigerant={refrigerant}
        elevationM={elevationM}
        temperatureC={getPointTemperatureC(input, selectedPoint)}
      />
    </Screen>
  );
}
