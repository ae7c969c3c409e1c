import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CORNER_RADIUS, LIGHT_COLORS, SPACING } from '../../../common/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { formatTime } from '../../services/i18n/formatDates';
import { formatCodeFormAddress, formatShareCode } from '../../services/i18n/formatSharing';
import type { ActiveShare } from '../../services/sharing/sharePublisher';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const QR_CODE_SIZE = 176;

interface ActiveShareDetailsProps {
  share: ActiveShare;
  onClose: () => void;
}

export function ActiveShareDetails({ share, onClose }: ActiveShareDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { sharePublisher, shareSheet } = useServices();
  const linkSharing = useExclusiveMutation(() => shareSheet.shareLink(share.link));

  function stopSharing(): void {
    sharePublisher.stopSharing();
    onClose();
  }

  return (
    <>
      <View accessible role="img" aria-label={t('sharing.qrCode')} style={styles.qrCode}>
        <QRCode value={share.qrPayload} size={QR_CODE_SIZE} />
      </View>
      <Text color="textSecondary" align="center">
        {t('sharing.instructions', { address: formatCodeFormAddress(share.link) })}
      </Text>
      <Text size="readout" weight="bold" align="center" numberOfLines={1} adjustsFontSizeToFit selectable>
        {formatShareCode(share.code)}
      </Text>
      <Text size="caption" color="textSecondary" align="center">
        {t('sharing.expiry', { time: formatTime(share.expiresAt) })}
      </Text>
      <Text size="caption" color="primary" align="center" numberOfLines={1} ellipsizeMode="middle" selectable>
        {share.link}
      </Text>
      {linkSharing.isError && <Banner tone="danger" message={t('sharing.errors.shareSheet')} />}
      <Row align="stretch">
        <Button flex={2} variant="danger" label={t('sharing.stop')} onPress={stopSharing} />
        <Button flex={3} icon="link-variant" label={t('sharing.sendLink')} onPress={linkSharing.mutate} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules and a light margin in both themes.
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: CORNER_RADIUS,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
