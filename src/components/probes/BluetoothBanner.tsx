import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useProbes } from '../../hooks/probes/useProbes';
import { Banner } from '../ui/Banner';

interface BluetoothBannerProps {
  /** Leads to manual entry. On a screen that has its own, omit it: the action then hides the banner. */
  onTypeValues?: () => void;
}

/** Shown while the app needs Bluetooth and cannot use it. */
export function BluetoothBanner({ onTypeValues }: BluetoothBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { bluetooth } = useServices();
  const status = useProbes((state) => state.bluetoothStatus);
  const [isDismissed, setIsDismissed] = useState(false);

  if (status === 'ready' || status === 'unknown' || isDismissed) {
    return null;
  }
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void bluetooth.openSettings(status),
  };
  const typeAction = {
    label: t('probes.bluetooth.typeValues'),
    onPress: onTypeValues ?? (() => setIsDismissed(true)),
  };
  return (
    <Banner
      tone="warning"
      icon="bluetooth-off"
      title={t(`probes.bluetooth.${status}.title`)}
      message={t(`probes.bluetooth.${status}.message`)}
      actions={status === 'unsupported' ? [typeAction] : [settingsAction, typeAction]}
    />
  );
}
