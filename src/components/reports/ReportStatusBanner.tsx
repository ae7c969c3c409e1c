import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SentReportStatus } from '../../services/reports/sentReports';
import { Banner } from '../ui/Banner';
import type { ButtonAction } from '../ui/Button';
import { REPORT_STATUS_STYLES } from './reportStatusStyles';

interface ReportStatusBannerProps {
  status: SentReportStatus | 'pending';
  recipient: string | null;
  actions?: ButtonAction[];
}

export function ReportStatusBanner({ status, recipient, actions }: ReportStatusBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      title={t(`reports.statuses.${status}`)}
      message={t(`reports.statusMessages.${status}`, { recipient: recipient ?? '' })}
      actions={actions}
      {...REPORT_STATUS_STYLES[status]}
    />
  );
}
