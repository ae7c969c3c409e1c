import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseShareLink } from '../../../common/sharing/links';
import { useCameraStatus } from '../../hooks/device/useCameraStatus';
import { DarkModal } from '../photos/DarkModal';
import { Viewfinder } from '../photos/Viewfinder';
import { Text } from '../ui/Text';

interface ShareScannerProps {
  onToken: (token: string) => void;
  onClose: () => void;
}

export function ShareScanner({ onToken, onClose }: ShareScannerProps): ReactElement {
  const { t } = useTranslation();
  const cameraStatus = useCameraStatus();
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleQrCode(text: string): void {
    const token = parseShareLink(text);
    if (token) {
      onToken(token);
    } else {
      setHasScannedOtherCode(true);
    }
  }

  return (
    <DarkModal
      title={t('sharing.scanner.title')}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      footer={
        <Text
          accessibilityLiveRegion="polite"
          align="center"
          color={hasScannedOtherCode ? 'warning' : 'textSecondary'}
        >
          {t(hasScannedOtherCode ? 'sharing.scanner.otherCode' : 'sharing.scanner.hint')}
        </Text>
      }
    >
      <Viewfinder cameraStatus={cameraStatus} onQrCode={handleQrCode} />
    </DarkModal>
  );
}
