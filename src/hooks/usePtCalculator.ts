import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { PtInput, PtQuantity } from '../services/refrigerants/ptConversion';
import { getRefrigerant } from '../services/refrigerants/refrigerants';
import { useSettings } from './useSettings';

interface PtCalculator {
  input: PtInput;
  setRefrigerantId: (refrigerantId: string) => void;
  setElevationM: (elevationM: number) => void;
  setQuantity: (quantity: PtQuantity) => void;
  setValueSI: (valueSI: number | null) => void;
}

/**
 * The elevation is shared with Measure setup. The refrigerant follows Measure setup until one is chosen
 * here, and is never written back: a lookup must not change the refrigerant of the next measurement.
 */
export function usePtCalculator(): PtCalculator {
  const { settingsStore } = useServices();
  const rememberedSetup = useSettings((settings) => settings.rememberedSetup);
  const [refrigerantId, setRefrigerantId] = useState<string>();
  const [quantity, setQuantity] = useState<PtQuantity>('pressure');
  const [valuesSI, setValuesSI] = useState<Record<PtQuantity, number | null>>({
    pressure: null,
    temperature: null,
  });

  return {
    input: {
      refrigerant: getRefrigerant(refrigerantId ?? rememberedSetup.refrigerantId),
      elevationM: rememberedSetup.elevationM,
      quantity,
      valueSI: valuesSI[quantity],
    },
    setRefrigerantId,
    setElevationM: (elevationM) => settingsStore.rememberSetup({ elevationM }),
    setQuantity,
    setValueSI: (valueSI) => setValuesSI({ ...valuesSI, [quantity]: valueSI }),
  };
}
