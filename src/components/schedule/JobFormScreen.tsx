import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { createJobValues } from '../../services/schedule/jobForm';
import { RecordLoader } from '../records/RecordLoader';
import { JobForm } from './JobForm';

export function JobFormScreen({ route: { params } }: RouteProps<'JobForm'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  if (!('jobId' in params)) {
    return <JobForm jobId={null} defaultValues={createJobValues(params, userId)} />;
  }
  return (
    <RecordLoader entity="job" id={params.jobId} title={t('schedule.edit')}>
      {(job) => <JobForm jobId={job.id} defaultValues={job} />}
    </RecordLoader>
  );
}
