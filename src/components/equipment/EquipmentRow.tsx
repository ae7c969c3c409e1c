import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useRecordName } from '../../hooks/records/useRecordName';
import { ListRow } from '../ui/ListRow';
import { EquipmentSheet } from './EquipmentSheet';

interface EquipmentRowProps {
  siteId: string;
  equipmentId: string | null;
  noEquipmentLabel: string;
  /** Without it the row is read-only. */
  onChange?: (equipmentId: string | null) => void;
}

/** Shows the chosen unit of a site and opens a EquipmentSheet. */
export function EquipmentRow({
  siteId,
  equipmentId,
  noEquipmentLabel,
  onChange,
}: EquipmentRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useRecordName('equipment', equipmentId);
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        title={t('equipment.title')}
        value={equipmentId ? name : noEquipmentLabel}
        valuePosition="below"
        onPress={onChange && sheet.open}
      />
      {sheet.isOpen && (
        <EquipmentSheet
          siteId={siteId}
          noEquipmentLabel={noEquipmentLabel}
          onSelect={(equipment) => onChange?.(equipment?.id ?? null)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
