import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { IconButton } from '../ui/IconButton';
import { LiveShareSheet } from './LiveShareSheet';

export function ShareButton(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon="share-variant-outline" label={t('sharing.title')} onPress={sheet.open} />
      {sheet.isOpen && <LiveShareSheet onClose={sheet.close} />}
    </>
  );
}
