import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useRecordName } from '../../hooks/records/useRecordName';
import { ListRow } from '../ui/ListRow';
import { UnitSheet } from './UnitSheet';

interface EquipmentRowProps {
  siteId: string;
  equipmentId: string | null;
  noUnitLabel: string;
  /** Without it the row is read-only. */
  onChange?: (equipmentId: string | null) => void;
}

/** Shows the chosen unit of a site and opens a UnitSheet. */
export function EquipmentRow({
  siteId,
  equipmentId,
  noUnitLabel,
  onChange,
}: EquipmentRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useRecordName('equipment', equipmentId);
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        title={t('equipment.title')}
        value={equipmentId ? name : noUnitLabel}
        valuePosition="below"
        onPress={onChange && sheet.open}
      />
      {sheet.isOpen && (
        <UnitSheet
          siteId={siteId}
          noUnitLabel={noUnitLabel}
          onSelect={(equipment) => onChange?.(equipment?.id ?? null)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
