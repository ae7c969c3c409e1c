import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatReportError } from '../../services/i18n/formatReportError';
import { Banner } from '../ui/Banner';

export function ReportErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Banner tone="danger" message={formatReportError(t, error)} />;
}
