import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CORNER_RADIUS } from '../../../../common/theme';
import { isConnectivityError } from '../../../services/api/apiFailure';
import type { ReportDocument } from '../../../services/reports/reportPdf';
import { LocalImage } from '../../photos/LocalImage';
import { EmptyState } from '../../ui/EmptyState';
import { QueryContent } from '../../ui/QueryContent';
import { ReportView } from './ReportView';

/** The server's copy of a report, or the reason why it cannot be shown. */
export function SentReportView({ query }: { query: UseQueryResult<ReportDocument> }): ReactElement {
  const { t } = useTranslation();

  if (isConnectivityError(query.error)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('reports.detail.offlineTitle')}
        message={t('reports.detail.offlineMessage')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {({ snapshot, photoDataUrls }) => (
        <ReportView
          snapshot={snapshot}
          renderPhoto={(photoIndex, size) =>
            photoDataUrls[photoIndex] && (
              <LocalImage
                source={photoDataUrls[photoIndex]}
                style={{ width: size, height: size, borderRadius: CORNER_RADIUS }}
              />
            )
          }
        />
      )}
    </QueryContent>
  );
}
