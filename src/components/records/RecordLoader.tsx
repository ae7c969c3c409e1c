import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity, RecordByEntity } from '../../../common/records/entities';
import { useRecord } from '../../hooks/useRecord';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';

interface RecordLoaderProps<TEntity extends Entity> {
  entity: TEntity;
  id: string;
  /** The screen title while there is no record. */
  title: string;
  children: (record: RecordByEntity[TEntity]) => ReactElement;
}

/** Renders the screen of one record, or a screen with its loading, error or missing state. */
export function RecordLoader<TEntity extends Entity>({
  entity,
  id,
  title,
  children,
}: RecordLoaderProps<TEntity>): ReactElement {
  const { t } = useTranslation();
  const query = useRecord(entity, id);

  if (query.data) {
    return children(query.data);
  }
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
