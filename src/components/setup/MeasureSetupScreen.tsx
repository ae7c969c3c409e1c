import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/measurement/useDraftActions';
import { useDraftRestoration } from '../../hooks/measurement/useDraftRestoration';
import { useSetupForm } from '../../hooks/measurement/useSetupForm';
import { SharingStatus } from '../sharing/SharingStatus';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SetupAttachmentFields } from '../work/SetupAttachmentFields';
import { OptionalSetupFields } from './OptionalSetupFields';
import { ResumeDraftBanner } from './ResumeDraftBanner';
import { SystemFields } from './SystemFields';
import { ToolsSection } from './ToolsSection';

export function MeasureSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { setup, changeSetup, resetSetup } = useSetupForm();
  const { startDraft } = useDraftActions();
  useDraftRestoration();

  return (
    <Screen
      title={t('measure.title')}
      footer={
        <>
          <SharingStatus />
          <Button label={t('measure.start')} onPress={() => startDraft(setup, 'single_coil', resetSetup)} />
        </>
      }
    >
      <ResumeDraftBanner />
      <SetupAttachmentFields setup={setup} onChange={changeSetup} />
      <SystemFields setup={setup} onChange={changeSetup} />
      <ToolsSection onStart={(kind) => startDraft(setup, kind, resetSetup)} />
      <OptionalSetupFields setup={setup} onChange={changeSetup} />
    </Screen>
  );
}
