import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/account/useMembers';
import { useRecordName } from '../../hooks/records/useRecordName';
import { OptionRow } from '../ui/OptionRow';

interface AssigneeRowProps {
  assignee: string | null;
  onChange: (assignee: string | null) => void;
}

export function AssigneeRow({ assignee, onChange }: AssigneeRowProps): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const assigneeName = useRecordName('member', assignee);

  function getLabel(userId: string | null): string {
    if (userId === null) {
      return t('schedule.unassigned');
    }
    // An assignee who has left the company is not among the members.
    return members.find(({ id }) => id === userId)?.name ?? assigneeName ?? '';
  }

  return (
    <OptionRow
      title={t('schedule.form.assignee')}
      options={[...members.map(({ id }) => id), null]}
      value={assignee}
      getLabel={getLabel}
      onChange={onChange}
    />
  );
}
