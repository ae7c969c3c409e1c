import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { PositionFailure } from '../../hooks/device/usePositionLookup';
import { Banner } from '../ui/Banner';

interface PositionFailureBannerProps {
  failure: PositionFailure | null;
  messagesKey?: 'geo.position' | 'measure.elevation';
}

export function PositionFailureBanner({
  failure,
  messagesKey = 'geo.position',
}: PositionFailureBannerProps): ReactElement | null {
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
        message={t(`${messagesKey}.${failure}`)}
        actions={failure === 'denied' ? [settingsAction] : []}
      />
    )
  );
}
