import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../common/text';
import { useAccount } from '../../contexts/AccountContext';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { useOpenedVersion } from '../../hooks/records/useOpenedVersion';
import { equipmentFormSchema, type EquipmentValues } from '../../services/equipment/equipmentForm';
import { FormTextField } from '../ui/FormTextField';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { EquipmentSystemFields } from './EquipmentSystemFields';
import { IDENTITY_FIELDS } from './identityFields';

interface EquipmentFormProps {
  /** null adds a unit. */
  equipmentId: string | null;
  defaultValues: EquipmentValues;
}

export function EquipmentForm({ equipmentId, defaultValues }: EquipmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const openedVersion = useOpenedVersion('equipment', equipmentId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(equipmentFormSchema),
    defaultValues,
  });
  const save = useFormSave({
    isDirty: formState.isDirty,
    save: (values: EquipmentValues) =>
      equipmentId
        ? records.update('equipment', equipmentId, () => values, openedVersion)
        : records.create('equipment', values),
  });
  const submitForm = handleSubmit((values) => save.mutate(values));

  return (
    <Screen
      title={t(equipmentId ? 'equipment.edit' : 'equipment.add')}
      footer={
        <SaveFooter
          label={t('equipment.form.save')}
          hasFailed={save.isError}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('equipment.fields.name')}
        placeholder={t('equipment.form.namePlaceholder')}
        errorMessage={t('equipment.form.nameError')}
        maxLength={MAX_NAME_LENGTH}
      />
      <EquipmentSystemFields control={control} />
      {IDENTITY_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`equipment.fields.${field}`)}
          placeholder={t('common.optional')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize={field === 'make' ? 'words' : 'characters'}
          autoCorrect={false}
        />
      ))}
    </Screen>
  );
}
