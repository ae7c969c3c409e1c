import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useEvacuation } from '../../hooks/measurement/useEvacuation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { useSaveCoil } from '../../hooks/measurement/useSaveDraft';
import { FIRST_COIL_INDEX, hasUnsavedValues } from '../../services/measurement/measurementDraft';
import { getCompletedTest } from '../../services/vacuum/evacuation';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { StartDecayButton } from './StartDecayButton';

export function VacuumFooter(): ReactElement {
  const { t } = useTranslation();
  const { vacuumRecorder } = useServices();
  const { evacuation } = useEvacuation();
  const isUnsaved = useMeasurement(({ draft }) => draft && hasUnsavedValues(draft));
  const confirm = useConfirm();
  const { saveCoil, hasFailed } = useSaveCoil(FIRST_COIL_INDEX);

  function discardTest(): void {
    vacuumRecorder.updateEvacuation({ decay: null });
  }

  function confirmDiscard(): void {
    confirm(
      {
        title: t('vacuum.discardTest.title'),
        message: t('vacuum.discardTest.message'),
        confirmLabel: t('common.discard'),
      },
      discardTest,
    );
  }

  if (!evacuation.decay) {
    return <StartDecayButton />;
  }
  if (!getCompletedTest(evacuation)) {
    return <Button variant="secondary" label={t('vacuum.stopTest')} onPress={confirmDiscard} />;
  }
  return (
    <>
      {hasFailed && <SaveErrorBanner />}
      <Row align="stretch">
        <Button
          flex={2}
          variant="secondary"
          label={t('vacuum.newTest')}
          onPress={isUnsaved ? confirmDiscard : discardTest}
        />
        <Button flex={3} label={t('vacuum.save')} onPress={saveCoil} />
      </Row>
    </>
  );
}
