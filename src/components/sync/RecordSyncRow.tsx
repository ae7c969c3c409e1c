import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushEntity } from '../../../common/records/entities';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useRecordSyncState } from '../../hooks/sync/useRecordSyncState';
import { ListRow } from '../ui/ListRow';

/** Renders nothing for the signed-out account. */
export function RecordSyncRow({ entity, id }: { entity: PushEntity; id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncState = useRecordSyncState(entity, id);

  return syncState ? (
    <ListRow
      title={t('sync.title')}
      value={t(`sync.recordStates.${syncState}`)}
      onPress={syncState === 'conflict' ? () => navigation.navigate('SyncIssues') : undefined}
    />
  ) : null;
}
