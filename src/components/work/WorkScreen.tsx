import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSchedule } from '../../hooks/schedule/useSchedule';
import { SiteMapView } from '../map/SiteMapView';
import { ScheduleView } from '../schedule/ScheduleView';
import { AddSiteButton } from '../sites/AddSiteButton';
import { SiteList } from '../sites/SiteList';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';
import { SyncStatusBadge } from '../sync/SyncStatusBadge';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { AddButton } from './AddButton';

const WORK_VIEWS = ['schedule', 'sites', 'map'] as const;
type WorkView = (typeof WORK_VIEWS)[number];

export function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<WorkView>('schedule');
  const schedule = useSchedule();
  const footers: Record<WorkView, ReactNode> = {
    schedule: (
      <AddButton
        label={t('schedule.add')}
        onPress={() => navigation.navigate('JobForm', { day: schedule.day })}
      />
    ),
    sites: <AddSiteButton />,
    map: null,
  };

  return (
    <Screen
      title={t('common.tabs.work')}
      headerActions={<SyncStatusBadge />}
      isScrollable={false}
      footer={footers[view]}
    >
      <SyncPausedBanner />
      <SegmentedControl
        options={WORK_VIEWS}
        value={view}
        getLabel={(option) => t(`work.views.${option}`)}
        onChange={setView}
      />
      {view === 'schedule' && <ScheduleView schedule={schedule} />}
      {view === 'sites' && (
        <SiteList onSelect={({ id }) => navigation.navigate('SiteDetail', { siteId: id })} />
      )}
      {view === 'map' && <SiteMapView onShowList={() => setView('sites')} />}
    </Screen>
  );
}
