import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../common/records/job';
import { useAccount } from '../../contexts/AccountContext';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { Button } from '../ui/Button';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

/** Completes a planned job, or reopens a completed one. */
export function JobStatusButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const status: Job['status'] = job.status === 'planned' ? 'done' : 'planned';
  const update = useExclusiveMutation(() => records.update('job', job.id, () => ({ status })));

  return (
    <>
      {update.isError && <SaveErrorBanner />}
      <Button
        variant="secondary"
        icon={status === 'done' ? 'check' : 'undo'}
        label={t(`schedule.setStatus.${status}`)}
        onPress={update.mutate}
      />
    </>
  );
}
