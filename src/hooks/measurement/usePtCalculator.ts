import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { PtInput, PtQuantity } from '../../services/refrigerants/ptConversion';
import {
  DEFAULT_REFRIGERANT_ID,
  findRefrigerant,
  getRefrigerant,
} from '../../services/refrigerants/refrigerants';
import { useSettings } from '../app/useSettings';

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

  // Measure setup can hold a refrigerant that is not bundled, from a unit that a later version of the app saved.
  const refrigerant =
    findRefrigerant(refrigerantId ?? rememberedSetup.refrigerantId) ?? getRefrigerant(DEFAULT_REFRIGERANT_ID);

  return {
    input: {
      refrigerant,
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
