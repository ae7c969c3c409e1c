import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EquipmentSelection } from '../../hooks/equipment/useEquipmentSelection';
import { EquipmentSheet } from './EquipmentSheet';
import { OperatingModeSheet } from './OperatingModeSheet';

interface EquipmentSelectionSheetsProps {
  siteId: string;
  selection: EquipmentSelection;
}

export function EquipmentSelectionSheets({ siteId, selection }: EquipmentSelectionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { unitSheet, selectEquipment, pendingEquipment, confirmEquipment, clearPendingEquipment } = selection;

  return (
    <>
      {unitSheet.isOpen && (
        <EquipmentSheet
          siteId={siteId}
          noEquipmentLabel={t('equipment.choice.unlisted')}
          onSelect={selectEquipment}
          onClose={unitSheet.close}
        />
      )}
      {pendingEquipment && (
        <OperatingModeSheet
          equipment={pendingEquipment}
          onSelect={(operatingState) => confirmEquipment(pendingEquipment, operatingState)}
          onClose={clearPendingEquipment}
        />
      )}
    </>
  );
}
