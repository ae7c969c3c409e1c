import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useStoredReportDraft } from '../../hooks/reports/useReportDraft';
import { EMPTY_DRAFT } from '../../services/reports/reportDrafts';
import { RecordFallbackScreen } from '../records/RecordFallbackScreen';
import { ReportForm } from './ReportForm';
import { RestoredDraftBanner } from './RestoredDraftBanner';

export function ReportComposerScreen({ route }: RouteProps<'ReportComposer'>): ReactElement {
  const { t } = useTranslation();
  const { draftId, siteId, initialDraft = EMPTY_DRAFT } = route.params;
  const query = useStoredReportDraft(draftId);

  if (query.data === undefined) {
    return <RecordFallbackScreen title={t('reports.composer.title')} query={query} />;
  }
  return (
    <ReportForm
      key={query.data?.updatedAt}
      draftId={draftId}
      siteId={siteId}
      defaultValues={query.data?.draft ?? initialDraft}
    >
      {query.data && <RestoredDraftBanner storedDraft={query.data} onRemoved={() => void query.refetch()} />}
    </ReportForm>
  );
}
