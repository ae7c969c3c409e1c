import { useTranslation } from 'react-i18next';
import type { Job } from '../../../common/records/job';
import { useRecordName } from '../records/useRecordName';

/** Empty while the member's record is loading. */
export function useAssigneeName({ assignee }: Job): string {
  const { t } = useTranslation();
  const name = useRecordName('member', assignee);
  return assignee === null ? t('schedule.unassigned') : (name ?? '');
}
