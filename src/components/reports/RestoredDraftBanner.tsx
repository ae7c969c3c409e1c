import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { useRemoveReportDraft } from '../../hooks/reports/useReportDraft';
import { formatDateTime } from '../../services/i18n/formatDates';
import type { StoredDraft } from '../../services/reports/reportDrafts';
import { Banner } from '../ui/Banner';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

interface RestoredDraftBannerProps {
  storedDraft: StoredDraft;
  onRemoved: () => void;
}

export function RestoredDraftBanner({ storedDraft, onRemoved }: RestoredDraftBannerProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useExclusiveMutation(useRemoveReportDraft(storedDraft.id), onRemoved);
  const confirmation = {
    title: t('reports.composer.discardTitle'),
    message: t('reports.composer.discardMessage'),
    confirmLabel: t('common.discard'),
  };

  return (
    <>
      <Banner
        tone="primary"
        icon="file-document-edit-outline"
        message={t('reports.composer.restoredDraft', { time: formatDateTime(storedDraft.updatedAt) })}
        actions={[
          { label: t('reports.composer.discard'), onPress: () => confirm(confirmation, removal.mutate) },
        ]}
      />
      {removal.isError && <SaveErrorBanner />}
    </>
  );
}
