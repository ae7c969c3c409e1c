import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { ListRow } from '../ui/ListRow';
import { RefrigerantPicker } from './RefrigerantPicker';
import { SafetyClassBadge } from './SafetyClassBadge';

interface RefrigerantRowProps {
  refrigerantId: string;
  onChange: (refrigerantId: string) => void;
}

export function RefrigerantRow({ refrigerantId, onChange }: RefrigerantRowProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();

  return (
    <>
      <ListRow
        title={t('measure.setup.refrigerant')}
        value={refrigerantId}
        accessory={<SafetyClassBadge refrigerantId={refrigerantId} />}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <RefrigerantPicker refrigerantId={refrigerantId} onChange={onChange} onClose={picker.close} />
      )}
    </>
  );
}
