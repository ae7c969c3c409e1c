import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { Confirmation } from '../../services/device/dialogs';

type Confirm = (
  confirmation: Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string },
  onConfirm: () => void,
) => void;

/** Returns a function that asks before a destructive action and runs it only when the user agrees. */
export function useConfirm(): Confirm {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return (confirmation, onConfirm) => {
    void dialogs.confirm({ cancelLabel: t('common.cancel'), ...confirmation }).then((isConfirmed) => {
      if (isConfirmed) {
        onConfirm();
      }
    });
  };
}
