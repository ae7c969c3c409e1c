import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { isConnectivityError } from '../../services/api/apiFailure';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';
import type { Crew } from './useCrew';

/** Syncs, then asks. The question names the work that still could not sync and would be discarded. */
export function useLeaveCompany(crew: Crew): ExclusiveMutation<void, void> {
  const { t } = useTranslation();
  const { dialogs, sessionStore } = useServices();

  return useExclusiveMutation(async () => {
    await crew.sync.trySync();
    const { pendingCount, issueCount, error } = crew.sync.state.getState();
    if (isConnectivityError(error)) {
      throw error;
    }
    const count = pendingCount + issueCount;
    const warning = count > 0 ? `${t('account.leave.unsynced', { count })}\n\n` : '';
    const isConfirmed = await dialogs.confirm({
      title: t('account.leave.title', { companyName: crew.member.companyName }),
      message: `${warning}${t('account.leave.message')}`,
      confirmLabel: t(count > 0 ? 'account.leave.discardAction' : 'account.leave.action'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await sessionStore.leaveCompany(crew);
    }
  });
}
