import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../common/records/job';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAssigneeName } from '../../hooks/schedule/useAssigneeName';
import { usePlannedJobs } from '../../hooks/schedule/usePlannedJobs';
import { formatDay, formatTime } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** It renders nothing for a site without planned jobs. */
export function PlannedJobsSection({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: jobs = [] } = usePlannedJobs(siteId);

  if (jobs.length === 0) {
    return null;
  }
  return (
    <Section title={t('schedule.plannedJobs')}>
      <ListGroup>
        {jobs.map((job) => (
          <PlannedJobRow key={job.id} job={job} />
        ))}
      </ListGroup>
    </Section>
  );
}

function PlannedJobRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const assigneeName = useAssigneeName(job);

  return (
    <ListRow
      icon="calendar-blank-outline"
      title={joinParts([formatDay(t, job.scheduledFor), formatTime(job.scheduledFor)])}
      description={joinParts([assigneeName, job.description])}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
