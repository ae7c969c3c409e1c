import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { addCoil, findFreeCoilIndex } from '../../services/measurement/coils';
import { useMeasurement } from './useMeasurement';

interface CoilAddition {
  addNextCoil: () => void;
  /** The user tried to add a coil beyond the limit. */
  isRefused: boolean;
}

export function useAddCoil(): CoilAddition {
  const { t } = useTranslation();
  const { measurementStore, haptics } = useServices();
  const coilIndex = useMeasurement(({ draft }) => draft && findFreeCoilIndex(draft));
  const [wasRefused, setWasRefused] = useState(false);

  function addNextCoil(): void {
    setWasRefused(!coilIndex);
    if (coilIndex) {
      measurementStore.updateDraft((draft) =>
        addCoil(draft, coilIndex, t('coils.defaultName', { coilIndex })),
      );
    } else {
      haptics.playError();
    }
  }

  return { addNextCoil, isRefused: wasRefused && !coilIndex };
}
