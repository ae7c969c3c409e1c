import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import type { Schedule } from '../../hooks/schedule/useSchedule';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { findNextEntry, type ScheduleEntry } from '../../services/schedule/listJobs';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { JobCard } from './JobCard';

interface JobListProps {
  entries: ScheduleEntry[];
  schedule: Schedule;
}

export function JobList({
  entries,
  schedule: { scope, setScope, otherJobCount },
}: JobListProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const canEdit = useIsSeatActive();
  const refreshControl = useSyncRefreshControl();
  const nextEntry = findNextEntry(entries, userId);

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
        />
      }
      ListFooterComponent={
        scope === 'mine' && otherJobCount > 0 ? (
          <Button
            variant="text"
            icon="account-group-outline"
            label={t('schedule.showOtherJobs', { count: otherJobCount })}
            onPress={() => setScope('crew')}
          />
        ) : null
      }
    />
  );
}
