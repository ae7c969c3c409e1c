import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { MAX_PROBE_NAME_LENGTH } from '../../services/probes/knownProbes';
import type { Probe } from '../../services/probes/probeStore';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { StatusLine } from '../ui/StatusLine';
import { ProbeIdentityList } from './ProbeIdentityList';

type ProbeEdit = { action: 'rename'; name: string } | { action: 'forget' };

export function ProbeForm({ probe }: { probe: Probe }): ReactElement {
  const { t } = useTranslation();
  const { probeFeed, probeManager } = useServices();
  const confirm = useConfirm();
  const { control, formState, getValues } = useForm({
    defaultValues: { name: probe.isNameEdited ? probe.name : '' },
  });
  const save = useFormSave({
    isDirty: formState.isDirty,
    save: (edit: ProbeEdit) =>
      edit.action === 'rename'
        ? probeManager.renameProbe(probe.id, edit.name)
        : probeFeed.forgetProbe(probe.id),
  });

  function saveName(): void {
    save.mutate({ action: 'rename', name: getValues('name') });
  }

  function confirmForget(): void {
    const confirmation = {
      title: t('probes.detail.forgetTitle', { name: probe.name }),
      message: t('probes.detail.forgetMessage'),
      confirmLabel: t('probes.detail.forgetAction'),
    };
    confirm(confirmation, () => save.mutate({ action: 'forget' }));
  }

  return (
    <Screen
      title={t('probes.detail.title')}
      footer={<SaveFooter label={t('common.save')} hasFailed={save.isError} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('probes.detail.name')}
        placeholder={probe.isNameEdited ? undefined : probe.name}
        maxLength={MAX_PROBE_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <StatusLine text={t('probes.detail.nameHint')} />
      <ProbeIdentityList probe={probe} />
      {probe.isKnown && <Button variant="danger" label={t('probes.detail.forget')} onPress={confirmForget} />}
    </Screen>
  );
}
