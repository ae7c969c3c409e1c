import type { ReactElement } from 'react';
import type { Entity, RecordByEntity } from '../../../common/records/entities';
import { useRecord } from '../../hooks/records/useRecord';
import { RecordFallbackScreen } from './RecordFallbackScreen';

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
  const query = useRecord(entity, id);

  if (query.data) {
    return children(query.data);
  }
  return <RecordFallbackScreen title={title} query={query} />;
}
