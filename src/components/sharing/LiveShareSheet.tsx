import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharing } from '../../hooks/sharing/useSharing';
import { Sheet } from '../ui/Sheet';
import { ActiveShareDetails } from './ActiveShareDetails';
import { StartSharePrompt } from './StartSharePrompt';

export function LiveShareSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { activeShare } = useSharing();

  return (
    <Sheet title={t('sharing.title')} onClose={onClose}>
      {activeShare ? (
        <ActiveShareDetails share={activeShare} onClose={onClose} />
      ) : (
        <StartSharePrompt onClose={onClose} />
      )}
    </Sheet>
  );
}
