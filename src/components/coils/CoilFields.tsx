import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../common/text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { removeCoil } from '../../services/measurement/coils';
import { updateCoil, type DraftCoil } from '../../services/measurement/measurementDraft';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

/** Renames or removes one coil of a multi-coil draft. */
export function CoilFields({ coilIndex, coilName }: Pick<DraftCoil, 'coilIndex' | 'coilName'>): ReactElement {
  const { t } = useTranslation();
  const { measurementStore } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnlyCoil = useMeasurement(({ draft }) => draft?.coils.length === 1);
  const defaultName = t('coils.defaultName', { coilIndex });
  const [typedName, setTypedName] = useState(coilName === defaultName ? '' : coilName);

  function renameCoil(name: string): void {
    setTypedName(name);
    measurementStore.updateDraft(({ coils }) => ({
      coils: updateCoil(coils, coilIndex, { coilName: name.trim() || defaultName }),
    }));
  }

  function confirmRemoval(): void {
    confirm(
      {
        title: t('coils.remove.title', { coilName }),
        message: t('coils.remove.message'),
        confirmLabel: t('coils.remove.action'),
      },
      () => {
        navigation.goBack();
        measurementStore.updateDraft((draft) => removeCoil(draft, coilIndex));
      },
    );
  }

  return (
    <>
      <TextField
        label={t('coils.name')}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        value={typedName}
        onChangeText={renameCoil}
      />
      {!isOnlyCoil && <Button variant="danger" label={t('coils.remove.action')} onPress={confirmRemoval} />}
    </>
  );
}
