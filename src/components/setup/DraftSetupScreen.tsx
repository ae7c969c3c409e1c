import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import type { MeasurementSetup } from '../../services/measurement/measurementDraft';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SetupAttachmentFields } from '../work/SetupAttachmentFields';
import { OptionalSetupFields } from './OptionalSetupFields';
import { SystemFields } from './SystemFields';

/** Corrects the setup of the measurement in progress and keeps its values. */
export function DraftSetupScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { measurementStore, settingsStore } = useServices();
  const navigation = useAppNavigation();
  const setup = useMeasurement((state) => state.draft?.setup);

  function changeSetup(changes: Partial<MeasurementSetup>): void {
    measurementStore.updateSetup(changes);
    settingsStore.rememberSetup(changes);
  }

  if (!setup) {
    return null;
  }
  return (
    <Screen
      title={t('measure.setup.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SetupAttachmentFields setup={setup} onChange={changeSetup} />
      <SystemFields setup={setup} onChange={changeSetup} />
      <OptionalSetupFields setup={setup} onChange={changeSetup} />
    </Screen>
  );
}
