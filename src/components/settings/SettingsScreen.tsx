import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../hooks/account/useCrew';
import { AccountActions } from '../account/AccountActions';
import { AccountSection } from '../account/AccountSection';
import { FailedPhotosSection } from '../photos/FailedPhotosSection';
import { SyncSection } from '../sync/SyncSection';
import { Screen } from '../ui/Screen';
import { AboutSection } from './AboutSection';
import { UnitSettings } from './UnitSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const crew = useCrew();

  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <SyncSection />
      <FailedPhotosSection />
      <UnitSettings />
      <AboutSection />
      {crew && <AccountActions crew={crew} />}
    </Screen>
  );
}
