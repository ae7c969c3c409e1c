import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../common/theme';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAssigneeName } from '../../hooks/schedule/useAssigneeName';
import { formatTime } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import type { ScheduleEntry } from '../../services/schedule/listJobs';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VisitActions } from '../work/VisitActions';
import { JobStatusBadge } from './JobStatusBadge';

interface JobCardProps extends ScheduleEntry {
  /** The day's next job also shows its address and actions. */
  isNext: boolean;
  showsAssignee: boolean;
}

export function JobCard({ job, site, isNext, showsAssignee }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const assigneeName = useAssigneeName(job);

  return (
    <Card>
      <Touchable
        hitSlop={SPACING.sm}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={{ gap: SPACING.xs }}
      >
        <Row justify="space-between">
          <Text size="caption" weight="bold" color="textSecondary">
            {joinParts([formatTime(job.scheduledFor), showsAssignee && assigneeName])}
          </Text>
          <JobStatusBadge status={job.status} />
        </Row>
        <Text size="subtitle" weight="semibold">
          {site?.name ?? t('schedule.job')}
        </Text>
        {job.description ? <StatusLine text={job.description} /> : null}
        {isNext && site?.address ? <StatusLine icon="map-marker-outline" text={site.address} /> : null}
      </Touchable>
      {isNext && site && <VisitActions key={job.id} site={site} equipmentId={job.equipmentId} />}
    </Card>
  );
}
