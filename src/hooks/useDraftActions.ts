import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import {
  FIRST_COIL_INDEX,
  hasUnsavedValues,
  type MeasurementSetup,
} from '../services/measurement/measurementDraft';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';

interface DraftActions {
  /** Opens the draft's screen in the Measure tab. */
  openDraft: () => void;
  startDraft: (setup: MeasurementSetup, onStarted?: () => void) => void;
  discardDraft: () => void;
}

/** Starting and discarding ask for confirmation when the current draft has unsaved values. */
export function useDraftActions(): DraftActions {
  const { t } = useTranslation();
  const { measurementStore } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  function confirmDiscard(onConfirm: () => void): void {
    const { draft } = measurementStore.state.getState();
    if (draft && hasUnsavedValues(draft)) {
      confirm(
        {
          title: t('measure.discardDraft.title'),
          message: t('measure.discardDraft.message'),
          confirmLabel: t('common.discard'),
        },
        onConfirm,
      );
    } else {
      onConfirm();
    }
  }

  function openDraft(): void {
    const routes = [
      { name: 'MeasureSetup' },
      { name: 'LiveReadings', params: { coilIndex: FIRST_COIL_INDEX } },
    ];
    navigation.navigate('MeasureTab', { state: { routes } });
  }

  return {
    openDraft,
    startDraft: (setup, onStarted) =>
      confirmDiscard(() => {
        measurementStore.startDraft(setup);
        onStarted?.();
        openDraft();
      }),
    discardDraft: () => confirmDiscard(measurementStore.discardDraft),
  };
}
