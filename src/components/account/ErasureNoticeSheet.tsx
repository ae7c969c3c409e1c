import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Tells the user what was erased and what was kept. It returns after a restart until it is closed. */
export function ErasureNoticeSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { sessionStore } = useServices();
  const notice = useStore(sessionStore.state, (state) => state.erasureNotice);
  if (!notice) {
    return null;
  }
  const { companyName, keptSetCount, discardedChangeCount } = notice;

  return (
    <Sheet
      title={t('account.erased.title')}
      onClose={() => void sessionStore.dismissErasureNotice().catch(console.error)}
    >
      <Text>{t('account.erased.message', { companyName })}</Text>
      {keptSetCount > 0 && (
        <Banner tone="success" message={t('account.erased.kept', { count: keptSetCount })} />
      )}
      {discardedChangeCount > 0 && (
        <Banner tone="warning" message={t('account.erased.discarded', { count: discardedChangeCount })} />
      )}
    </Sheet>
  );
}
