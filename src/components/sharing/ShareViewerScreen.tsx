import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useShareViewer } from '../../hooks/sharing/useShareViewer';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { SharedReadings } from './SharedReadings';

export function ShareViewerScreen({ route }: RouteProps<'ShareViewer'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const viewer = useShareViewer(route.params.token);

  if (viewer.status === 'active') {
    return <SharedReadings {...viewer} />;
  }
  return (
    <Screen title={t('sharing.viewer.title')}>
      {viewer.status === 'loading' && <LoadingState />}
      {viewer.status === 'unreachable' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('sharing.unreachable.title')}
          message={t('sharing.unreachable.message')}
        />
      )}
      {viewer.status === 'ended' && (
        <EmptyState
          icon="access-point-off"
          title={t('sharing.viewer.ended.title')}
          message={t('sharing.viewer.ended.message')}
          action={{ label: t('sharing.viewer.ended.action'), onPress: () => navigation.popTo('ShareCode') }}
        />
      )}
    </Screen>
  );
}
