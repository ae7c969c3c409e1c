import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';

interface RecordFallbackScreenProps {
  title: string;
  query: UseQueryResult;
}

/** The loading, error or missing state of a screen whose `query` has no record. */
export function RecordFallbackScreen({ title, query }: RecordFallbackScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="file-remove-outline"
            title={t('common.recordMissing.title')}
            message={t('common.recordMissing.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
