import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { MAX_NAME_LENGTH } from '../../../common/text';
import { useAccount } from '../../contexts/AccountContext';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { useOpenedVersion } from '../../hooks/records/useOpenedVersion';
import { faultChoiceSchema, listFaultOptions, type FaultChoice } from '../../services/diagnosis/faultChoice';
import { formatFaultName } from '../../services/i18n/formatDiagnosis';
import { RecordLoader } from '../records/RecordLoader';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { SelectableRow } from '../ui/SelectableRow';

export function ChosenFaultScreen({ route }: RouteProps<'ChosenFault'>): ReactElement {
  const { t } = useTranslation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('result.chosenFault.title')}>
      {(readingSet) => <ChosenFaultForm readingSet={readingSet} />}
    </RecordLoader>
  );
}

function ChosenFaultForm({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const openedVersion = useOpenedVersion('reading_set', readingSet.id);
  const { id, chosenFault, chosenFaultText, systemType, evaluation } = readingSet;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(faultChoiceSchema),
    defaultValues: { chosenFault, chosenFaultText },
  });
  const {
    field: { value: selectedFault, onChange: selectFault },
  } = useController({ control, name: 'chosenFault' });
  const save = useFormSave({
    isDirty: formState.isDirty,
    save: (choice: FaultChoice) => records.update('reading_set', id, () => choice, openedVersion),
  });
  const submitForm = handleSubmit((choice) => save.mutate(choice));

  return (
    <Screen
      title={t('result.chosenFault.title')}
      subtitle={t('result.chosenFault.subtitle')}
      footer={
        <>
          {selectedFault === 'other' && (
            <FormTextField
              control={control}
              name="chosenFaultText"
              label={t('result.chosenFault.otherLabel')}
              errorMessage={t('result.chosenFault.otherError')}
              maxLength={MAX_NAME_LENGTH}
              autoFocus
            />
          )}
          <SaveFooter
            label={t('result.chosenFault.save')}
            hasFailed={save.isError}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ListGroup>
        {listFaultOptions(evaluation.faultRanks).map((fault) => (
          <SelectableRow
            key={fault}
            title={formatFaultName(t, fault, systemType)}
            isSelected={fault === selectedFault}
            onPress={() => selectFault(fault)}
          />
        ))}
      </ListGroup>
      {selectedFault !== null && (
        <Button variant="text" label={t('result.chosenFault.clear')} onPress={() => selectFault(null)} />
      )}
    </Screen>
  );
}
