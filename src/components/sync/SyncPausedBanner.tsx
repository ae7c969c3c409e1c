import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../hooks/account/useCrew';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Banner } from '../ui/Banner';

/** Explains an expired sign-in or an inactive seat. Otherwise it renders nothing. */
export function SyncPausedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crew = useCrew();

  if (crew?.isSignInRequired) {
    return (
      <Banner
        tone="warning"
        title={t('sync.signInRequired.title')}
        message={t('sync.signInRequired.message')}
        actions={[{ label: t('sync.signInRequired.action'), onPress: () => navigation.navigate('SignIn') }]}
      />
    );
  }
  if (crew && !crew.member.seatActive) {
    return (
      <Banner tone="warning" title={t('sync.seatInactive.title')} message={t('sync.seatInactive.message')} />
    );
  }
  return null;
}
