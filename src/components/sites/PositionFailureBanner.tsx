import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { PositionLookup } from '../../hooks/usePositionLookup';
import { Banner } from '../ui/Banner';

export function PositionFailureBanner({ failure }: Pick<PositionLookup, 'failure'>): ReactElement | null {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void systemLinks.openAppSettings(),
  };

  return (
    failure && (
      <Banner
        tone="warning"
        message={t(`geo.position.${failure}`)}
        actions={failure === 'denied' ? [settingsAction] : []}
      />
    )
  );
}
