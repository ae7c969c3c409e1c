import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../hooks/account/useCrew';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useReportPreview } from '../../hooks/reports/useReportPreview';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { LocalReportView } from './document/LocalReportView';
import { SendReportFooter } from './SendReportFooter';
import { SharePdfFooter } from './SharePdfFooter';

export function ReportPreviewScreen({ route }: RouteProps<'ReportPreview'>): ReactElement {
  const { t } = useTranslation();
  const { draftId, draft } = route.params;
  const crew = useCrew();
  const query = useReportPreview(draft.composition);

  return (
    <Screen
      title={t('reports.preview.title')}
      subtitle={
        draft.channel === 'email'
          ? t('reports.preview.recipient', { recipient: draft.recipient.trim() })
          : t('reports.preview.subtitle')
      }
      footer={
        query.data &&
        (crew && draft.channel !== 'pdf' ? (
          <SendReportFooter crew={crew} draftId={draftId} draft={draft} preview={query.data} />
        ) : (
          <SharePdfFooter draftId={draftId} preview={query.data} />
        ))
      }
    >
      <QueryContent query={query}>
        {(preview) =>
          preview ? (
            <LocalReportView preview={preview} />
          ) : (
            <EmptyState
              icon="file-remove-outline"
              title={t('reports.preview.sourcesChangedTitle')}
              message={t('reports.preview.sourcesChangedMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
