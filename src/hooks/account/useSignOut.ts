import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { CrewServices } from '../../services/session/crewServices';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';

/** Asks first, and warns of the work that has not synced. */
export function useSignOut({ sync }: CrewServices): ExclusiveMutation<void, void> {
  const { t } = useTranslation();
  const { dialogs, sessionStore } = useServices();

  return useExclusiveMutation(async () => {
    const { pendingCount, issueCount } = sync.state.getState();
    const count = pendingCount + issueCount;
    const isConfirmed = await dialogs.confirm({
      title: count > 0 ? t('account.signOut.pendingTitle', { count }) : t('account.signOut.title'),
      message: t(count > 0 ? 'account.signOut.pendingMessage' : 'account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await sessionStore.signOut();
    }
  });
}
