import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '../account/AccountSection';
import { FailedPhotosSection } from '../photos/FailedPhotosSection';
import { Screen } from '../ui/Screen';
import { AboutSection } from './AboutSection';
import { UnitSettings } from './UnitSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <FailedPhotosSection />
      <UnitSettings />
      <AboutSection />
    </Screen>
  );
}
