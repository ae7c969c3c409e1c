import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  kind: 'loadFailed' | 'launchFailed' | 'crash';
  onRetry: () => void;
}

export function ErrorState({ kind, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
