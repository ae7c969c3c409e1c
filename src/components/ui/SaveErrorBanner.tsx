import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** Pass `onRetry` where the screen has no save button to press again. */
export function SaveErrorBanner({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="danger"
      title={t('common.saveFailed.title')}
      message={t('common.saveFailed.message')}
      actions={onRetry && [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
