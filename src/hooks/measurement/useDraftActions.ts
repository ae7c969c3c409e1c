import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import {
  createCoil,
  FIRST_COIL_INDEX,
  hasUnsavedValues,
  type DraftCoil,
  type DraftKind,
  type MeasurementSetup,
} from '../../services/measurement/measurementDraft';
import { useAppNavigation, type StackParamList } from '../app/useAppNavigation';
import { useConfirm } from '../forms/useConfirm';

const INITIAL_COIL_INDEXES = [1, 2];

const DRAFT_ROUTES: Record<DraftKind, { name: keyof StackParamList; params?: object }> = {
  single_coil: { name: 'LiveReadings', params: { coilIndex: FIRST_COIL_INDEX } },
  multi_coil: { name: 'MultiCoil' },
  vacuum: { name: 'Vacuum' },
};

interface DraftActions {
  /** Opens the draft's screen in the Measure tab. */
  openDraft: () => void;
  startDraft: (setup: MeasurementSetup, kind?: DraftKind, onStarted?: () => void) => void;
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
    const { draft } = measurementStore.state.getState();
    if (draft) {
      navigation.navigate('MeasureTab', {
        state: { routes: [{ name: 'MeasureSetup' }, DRAFT_ROUTES[draft.kind]] },
      });
    }
  }

  function createInitialCoils(): DraftCoil[] {
    return INITIAL_COIL_INDEXES.map((coilIndex) =>
      createCoil(coilIndex, t('coils.defaultName', { coilIndex })),
    );
  }

  return {
    openDraft,
    startDraft: (setup, kind, onStarted) =>
      confirmDiscard(() => {
        measurementStore.startDraft(setup, kind, kind === 'multi_coil' ? createInitialCoils() : undefined);
        onStarted?.();
        openDraft();
      }),
    discardDraft: () => confirmDiscard(measurementStore.discardDraft),
  };
}
