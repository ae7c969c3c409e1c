import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { AGE_REFRESH_INTERVAL_MS, useNowMs } from '../../hooks/device/useNowMs';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { formatAge } from '../../services/i18n/formatDates';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Renders nothing while signed out. */
export function SyncSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  if (!status || !syncNow) {
    return null;
  }
  const { blocker, pendingCount, issueCount, lastSyncedAt, hasUnreadableRecords } = status;

  return (
    <Section title={t('sync.title')}>
      <ListGroup>
        {issueCount > 0 && (
          <ListRow
            title={t('sync.issues.title')}
            aria-label={`${t('sync.issues.title')}, ${issueCount}`}
            accessory={<Badge tone="danger" icon="alert-circle" label={String(issueCount)} />}
            onPress={() => navigation.navigate('SyncIssues')}
          />
        )}
        <ListRow
          accessible
          aria-label={`${t('sync.pendingCount')}, ${pendingCount}`}
          title={t('sync.pendingCount')}
          value={String(pendingCount)}
        />
        <ListRow
          title={t('sync.lastSync')}
          value={lastSyncedAt ? formatAge(t, lastSyncedAt, nowMs) : t('sync.never')}
        />
      </ListGroup>
      <Button
        variant="secondary"
        icon="sync"
        label={t('sync.syncNow')}
        isBusy={syncNow.isRunning}
        onPress={syncNow.start}
      />
      {blocker === 'offline' && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('sync.offline')} />
      )}
      {blocker === 'server_error' && <Banner tone="warning" message={t('sync.serverError')} />}
      {blocker === 'storage_error' && <Banner tone="danger" message={t('sync.storageError')} />}
      {hasUnreadableRecords && <Banner tone="warning" message={t('sync.updateRequired')} />}
    </Section>
  );
}
