import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../../common/text';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { useOpenedVersion } from '../../hooks/records/useOpenedVersion';
import { copySetupToDraft } from '../../services/measurement/draftCorrections';
import { RecordLoader } from '../records/RecordLoader';
import { FormTextField } from '../ui/FormTextField';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { StatusLine } from '../ui/StatusLine';

type NotesValues = Pick<ReadingSet, 'label' | 'notes'>;

export function NotesScreen({ route }: RouteProps<'Notes'>): ReactElement {
  const { t } = useTranslation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('history.notes.title')}>
      {(readingSet) => <NotesForm readingSet={readingSet} />}
    </RecordLoader>
  );
}

function NotesForm({ readingSet: { id, label, notes } }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { measurementStore } = useServices();
  const openedVersion = useOpenedVersion('reading_set', id);
  const { control, formState, getValues } = useForm<NotesValues>({ defaultValues: { label, notes } });
  const save = useFormSave({
    isDirty: formState.isDirty,
    async save(values: NotesValues) {
      await records.update('reading_set', id, () => values, openedVersion);
      if (values.label !== label) {
        copySetupToDraft(measurementStore, id, { label: values.label });
      }
    },
  });

  return (
    <Screen
      title={t('history.notes.title')}
      footer={
        <SaveFooter
          label={t('history.notes.save')}
          hasFailed={save.isError}
          onPress={() => save.mutate(getValues())}
        />
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('measure.setup.label')}
        placeholder={t('common.optional')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('history.notes.title')}
        placeholder={t('history.notes.placeholder')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        autoFocus
      />
      <StatusLine icon="eye-off-outline" text={t('history.notes.hint')} />
    </Screen>
  );
}
