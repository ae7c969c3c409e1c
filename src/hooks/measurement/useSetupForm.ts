import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { applySetupChanges } from '../../services/measurement/applySetupChanges';
import { createSetup, type MeasurementSetup } from '../../services/measurement/measurementDraft';
import { useSettings } from '../app/useSettings';

interface SetupForm {
  setup: MeasurementSetup;
  changeSetup: (changes: Partial<MeasurementSetup>) => void;
  /** Clears the fields that never carry over to the next unit. */
  resetSetup: () => void;
}

/** The setup of the next measurement. */
export function useSetupForm(): SetupForm {
  const { settingsStore } = useServices();
  const rememberedSetup = useSettings((settings) => settings.rememberedSetup);
  const [editedSetup, setEditedSetup] = useState(() => createSetup(rememberedSetup));
  const setup = applySetupChanges(editedSetup, rememberedSetup);

  return {
    setup,
    changeSetup(changes) {
      setEditedSetup(applySetupChanges(setup, changes));
      settingsStore.rememberSetup(changes);
    },
    resetSetup: () => setEditedSetup(createSetup(rememberedSetup)),
  };
}
