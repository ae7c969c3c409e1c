import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SHARE_LIFETIME_HOURS } from '../../../common/api/shares';
import { useServices } from '../../contexts/ServicesContext';
import { useCrew } from '../../hooks/account/useCrew';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { formatSharingError } from '../../services/i18n/formatSharing';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';

/** Offers to start a share, or explains the sign-in or seat that it needs. */
export function StartSharePrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crew = useCrew();
  const start = useExclusiveMutation(useServices().sharePublisher.startSharing);

  function openSignIn(): void {
    onClose();
    navigation.navigate('SignIn');
  }

  if (!crew || crew.isSignInRequired) {
    return (
      <Column gap="md">
        <Text>{t('sharing.signedOut.message')}</Text>
        <Button label={t('sharing.signedOut.action')} onPress={openSignIn} />
      </Column>
    );
  }
  if (!crew.member.seatActive) {
    return <Banner tone="warning" message={t('sharing.seatInactive')} />;
  }
  return (
    <Column gap="md">
      <Text>{t('sharing.introduction')}</Text>
      <Column gap="xs">
        <StatusLine icon="lock-outline" text={t('sharing.privacy')} />
        <StatusLine icon="clock-outline" text={t('sharing.lifetime', { hours: SHARE_LIFETIME_HOURS })} />
      </Column>
      {start.isError && <Banner tone="danger" message={formatSharingError(t, start.error)} />}
      <Button label={t('sharing.start')} isBusy={start.isPending} onPress={start.mutate} />
    </Column>
  );
}
