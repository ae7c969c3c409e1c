import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnitSelection } from '../../hooks/equipment/useUnitSelection';
import { OperatingModeSheet } from './OperatingModeSheet';
import { UnitSheet } from './UnitSheet';

interface UnitSelectionSheetsProps {
  siteId: string;
  selection: UnitSelection;
}

export function UnitSelectionSheets({ siteId, selection }: UnitSelectionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { unitSheet, selectUnit, pendingUnit, confirmUnit, clearPendingUnit } = selection;

  return (
    <>
      {unitSheet.isOpen && (
        <UnitSheet
          siteId={siteId}
          noUnitLabel={t('equipment.choice.unlisted')}
          onSelect={selectUnit}
          onClose={unitSheet.close}
        />
      )}
      {pendingUnit && (
        <OperatingModeSheet
          equipment={pendingUnit}
          onSelect={(operatingState) => confirmUnit(pendingUnit, operatingState)}
          onClose={clearPendingUnit}
        />
      )}
    </>
  );
}
