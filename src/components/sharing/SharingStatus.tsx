import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useSharing } from '../../hooks/sharing/useSharing';
import { formatShareCode } from '../../services/i18n/formatSharing';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SharingBar } from './SharingBar';

/** For a screen's footer, where it cannot scroll out of view. It renders nothing without a share. */
export function SharingStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { stopSharing, dismissEndNotice } = useServices().sharePublisher;
  const { activeShare, unrevokedShareId, hasLastRequestFailed, hasEndNotice } = useSharing();

  if (activeShare) {
    const codeText = t('sharing.status.code', { code: formatShareCode(activeShare.code) });
    return (
      <SharingBar
        tone={hasLastRequestFailed ? 'warning' : 'success'}
        icon={hasLastRequestFailed ? 'access-point-off' : 'access-point'}
        title={t('sharing.status.sharing')}
        detail={hasLastRequestFailed ? t('sharing.status.reconnecting') : codeText}
      >
        <Button
          variant="text"
          label={t('sharing.stop')}
          accessibilityLabel={t('sharing.stopSharing')}
          onPress={stopSharing}
        />
      </SharingBar>
    );
  }
  if (unrevokedShareId && hasLastRequestFailed) {
    return <Banner tone="warning" icon="access-point-off" message={t('sharing.status.unrevoked')} />;
  }
  return hasEndNotice ? (
    <SharingBar tone="primary" icon="access-point-off" title={t('sharing.status.ended')}>
      <Button variant="text" label={t('common.close')} onPress={dismissEndNotice} />
    </SharingBar>
  ) : null;
}
