import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordContent } from '../../../common/records/recordFields';
import type { Site } from '../../../common/records/site';
import { MAX_NAME_LENGTH } from '../../../common/text';
import { useAccount } from '../../contexts/AccountContext';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { useOpenedVersion } from '../../hooks/records/useOpenedVersion';
import { createSiteContent, createSiteValues, siteFormSchema } from '../../services/sites/siteForm';
import { FormTextField } from '../ui/FormTextField';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { SiteAddressFields } from './SiteAddressFields';

/** Adds a site, or edits `site`. */
export function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const openedVersion = useOpenedVersion('site', site?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: createSiteValues(site),
  });
  const save = useFormSave({
    isDirty: formState.isDirty,
    save: (content: RecordContent<Site>) =>
      site ? records.update('site', site.id, () => content, openedVersion) : records.create('site', content),
  });
  const submitForm = handleSubmit((values) => save.mutate(createSiteContent(values)));

  return (
    <Screen
      title={t(site ? 'sites.edit' : 'sites.add')}
      footer={
        <SaveFooter label={t('sites.form.save')} hasFailed={save.isError} onPress={() => void submitForm()} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('sites.form.name')}
        placeholder={t('sites.form.namePlaceholder')}
        errorMessage={t('sites.form.nameError')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <SiteAddressFields control={control} />
    </Screen>
  );
}
