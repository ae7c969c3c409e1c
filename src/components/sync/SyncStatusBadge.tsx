import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

function getBadgeProps(
  t: TFunction,
  { blocker, pendingCount, issueCount, lastSyncedAt }: SyncStatus,
): BadgeProps {
  if (pendingCount > 0) {
    const icon = blocker ? 'cloud-off-outline' : 'cloud-upload-outline';
    return { label: t('sync.badge.pending', { count: pendingCount }), tone: 'warning', icon };
  }
  if (issueCount > 0) {
    return { label: t('sync.badge.issues', { count: issueCount }), tone: 'danger', icon: 'alert-circle' };
  }
  if (blocker) {
    return { label: t(`sync.badge.${blocker}`), tone: 'neutral', icon: 'cloud-off-outline' };
  }
  return lastSyncedAt
    ? { label: t('sync.badge.synced'), tone: 'success', icon: 'cloud-check-outline' }
    : { label: t('sync.badge.syncing'), tone: 'primary', icon: 'cloud-sync-outline' };
}

/** For a screen's `headerActions`. It opens Settings, and renders nothing for the signed-out account. */
export function SyncStatusBadge(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  if (!status) {
    return null;
  }
  const badgeProps = getBadgeProps(t, status);

  return (
    <Touchable
      aria-label={badgeProps.label}
      onPress={() => navigation.navigate('SettingsTab')}
      style={styles.target}
    >
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '62%', justifyContent: 'center', paddingHorizontal: SPACING.md },
});
