import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../app/useAppNavigation';
import { useConfirm } from './useConfirm';
import { useExclusiveMutation, type ExclusiveMutation } from './useExclusiveMutation';

interface FormSaveOptions<TValues, TResult> {
  isDirty: boolean;
  save: (values: TValues) => Promise<TResult>;
}

/** Saves a form screen and leaves it. Leaving with unsaved changes asks for confirmation. */
export function useFormSave<TValues, TResult>({
  isDirty,
  save,
}: FormSaveOptions<TValues, TResult>): ExclusiveMutation<TValues, TResult> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutation = useExclusiveMutation(save);

  usePreventRemove(isDirty && !mutation.isSuccess, ({ data }) => {
    const confirmation = {
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardChanges.keepEditing'),
    };
    confirm(confirmation, () => navigation.dispatch(data.action));
  });

  // Navigation waits for the render that disables usePreventRemove.
  const leaveForm = useEffectEvent(() => navigation.goBack());
  useEffect(() => {
    if (mutation.isSuccess) {
      leaveForm();
    }
  }, [mutation.isSuccess]);

  return mutation;
}
