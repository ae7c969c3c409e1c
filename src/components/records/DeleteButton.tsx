import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { Button } from '../ui/Button';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  deleteRecord: () => Promise<unknown>;
  /** Replaces going back. */
  onDeleted?: () => void;
}

/** Deletes the record that its screen shows, after confirmation, and goes back. */
export function DeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  deleteRecord,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deletion = useExclusiveMutation(deleteRecord, onDeleted ?? (() => navigation.goBack()));
  const confirmation = {
    title: confirmationTitle,
    message: confirmationMessage,
    confirmLabel: t('common.delete'),
  };

  return (
    <>
      {deletion.isError && <SaveErrorBanner />}
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={label}
        onPress={() => confirm(confirmation, deletion.mutate)}
      />
    </>
  );
}
