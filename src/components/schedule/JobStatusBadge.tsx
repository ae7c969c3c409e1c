import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../common/records/job';
import { Badge } from '../ui/Badge';

export function JobStatusBadge({ status }: Pick<Job, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`schedule.statuses.${status}`)} tone={status === 'done' ? 'success' : 'primary'} />;
}
