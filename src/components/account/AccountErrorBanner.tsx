import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAccountError } from '../../services/i18n/formatAccountError';
import { Banner } from '../ui/Banner';

export function AccountErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();

  return error && <Banner tone="danger" message={formatAccountError(t, error)} />;
}
