import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useIsSeatActive } from '../../hooks/useCrew';
import type { ScheduleScope } from '../../hooks/useSchedule';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { ScheduleEntry } from '../../services/schedule/listJobs';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { JobCard } from './JobCard';

interface JobListProps {
  entries: ScheduleEntry[];
  scope: ScheduleScope;
  onShowCrew: () => void;
}

export function JobList({ entries, scope, onShowCrew }: JobListProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const canEdit = useIsSeatActive();
  const refreshControl = useSyncRefreshControl();
  const nextEntry = entries.find(({ job }) => job.status === 'planned' && job.assignee === userId);

  return (
    <CardList
      data={entries}
      keyExtractor={({ job }) => job.id}
      refreshControl={refreshControl}
      renderItem={({ item }) => (
        <JobCard {...item} isNext={item === nextEntry} showsAssignee={scope === 'crew'} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title={t(`schedule.empty.${scope}`)}
          message={t(canEdit ? 'schedule.empty.message' : 'work.readOnlyEmpty')}
          action={scope === 'mine' ? { label: t('schedule.empty.showCrew'), onPress: onShowCrew } : undefined}
        />
      }
    />
  );
}
