import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '../../../common/text';
import { useAccount } from '../../contexts/AccountContext';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { useOpenedVersion } from '../../hooks/records/useOpenedVersion';
import { jobFormSchema, type JobValues, type ValidJobValues } from '../../services/schedule/jobForm';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { AssigneeRow } from './AssigneeRow';
import { JobSiteFields } from './JobSiteFields';
import { StartTimeRows } from './StartTimeRows';

interface JobFormProps {
  /** null adds a job. */
  jobId: string | null;
  defaultValues: JobValues;
}

export function JobForm({ jobId, defaultValues }: JobFormProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const openedVersion = useOpenedVersion('job', jobId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(jobFormSchema),
    defaultValues,
  });
  const save = useFormSave({
    isDirty: formState.isDirty,
    save: (values: ValidJobValues) =>
      jobId
        ? records.update('job', jobId, () => values, openedVersion)
        : records.create('job', { ...values, status: 'planned' }),
  });
  const submitForm = handleSubmit((values) => save.mutate(values));

  return (
    <Screen
      title={t(jobId ? 'schedule.edit' : 'schedule.add')}
      footer={
        <SaveFooter
          label={t('schedule.form.save')}
          hasFailed={save.isError}
          onPress={() => void submitForm()}
        />
      }
    >
      <JobSiteFields control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t('schedule.form.description')}
        placeholder={t('schedule.form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <ListGroup>
        <Controller
          control={control}
          name="scheduledFor"
          render={({ field }) => <StartTimeRows scheduledFor={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="assignee"
          render={({ field }) => <AssigneeRow assignee={field.value} onChange={field.onChange} />}
        />
      </ListGroup>
    </Screen>
  );
}
