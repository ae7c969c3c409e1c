import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../common/records/job';
import { useAccount } from '../../contexts/AccountContext';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useRecord } from '../../hooks/records/useRecord';
import { formatDay, formatTime } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { DeleteButton } from '../records/DeleteButton';
import { RecordLoader } from '../records/RecordLoader';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { RecentReadingsSection } from '../work/RecentReadingsSection';
import { VisitActions } from '../work/VisitActions';
import { JobStatusButton } from './JobStatusButton';
import { JobSummary } from './JobSummary';

export function JobDetailScreen({ route }: RouteProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="job" id={route.params.jobId} title={t('schedule.job')}>
      {(job) => <JobDetail job={job} />}
    </RecordLoader>
  );
}

function JobDetail({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records } = useAccount();
  const canEdit = useIsSeatActive();
  const { id: jobId, siteId, equipmentId, scheduledFor } = job;
  const site = useRecord('site', siteId, { includeDeleted: true }).data ?? undefined;

  return (
    <Screen
      title={t('schedule.job')}
      subtitle={joinParts([formatDay(t, scheduledFor), formatTime(scheduledFor)])}
      headerActions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('schedule.edit')}
            onPress={() => navigation.navigate('JobForm', { jobId })}
          />
        )
      }
      footer={site && <VisitActions site={site} equipmentId={equipmentId} />}
    >
      <JobSummary job={job} site={site} />
      {canEdit && <JobStatusButton job={job} />}
      <RecentReadingsSection filter={equipmentId ? { equipmentId } : { siteId }} />
      {canEdit && (
        <DeleteButton
          label={t('schedule.delete.label')}
          confirmationTitle={t('schedule.delete.title')}
          confirmationMessage={t('schedule.delete.message')}
          deleteRecord={() => records.remove('job', jobId)}
        />
      )}
    </Screen>
  );
}
