import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useDraftRestoration } from '../../hooks/useDraftRestoration';
import { useSetupForm } from '../../hooks/useSetupForm';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ResumeDraftBanner } from './ResumeDraftBanner';
import { SystemFields } from './SystemFields';
import { UnitFields } from './UnitFields';

export function MeasureSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { setup, changeSetup, resetSetup } = useSetupForm();
  const { startDraft } = useDraftActions();
  useDraftRestoration();

  return (
    <Screen
      title={t('measure.title')}
      footer={<Button label={t('measure.start')} onPress={() => startDraft(setup, resetSetup)} />}
    >
      <ResumeDraftBanner />
      <SystemFields setup={setup} onChange={changeSetup} />
      <UnitFields setup={setup} onChange={changeSetup} />
    </Screen>
  );
}
