import { useState } from 'react';
import type { Equipment } from '../../../common/records/equipment';
import {
  createEquipmentSetup,
  findOnlyOperatingState,
  type OperatingState,
  type EquipmentSetup,
} from '../../services/equipment/equipmentSetup';
import { useDisclosure, type Disclosure } from '../forms/useDisclosure';

export interface EquipmentSelection {
  unitSheet: Disclosure;
  /** null selects a unit that is not listed. */
  selectEquipment: (equipment: Equipment | null) => void;
  /** The selected unit, while its operating mode is being asked for. */
  pendingEquipment: Equipment | null;
  confirmEquipment: (equipment: Equipment, operatingState: OperatingState) => void;
  clearPendingEquipment: () => void;
}

/** The two questions before a measurement: which unit, and, if it has several modes, which mode. */
export function useEquipmentSelection(
  onSelected: (equipmentSetup: EquipmentSetup | null) => void,
): EquipmentSelection {
  const unitSheet = useDisclosure();
  const [pendingEquipment, setPendingEquipment] = useState<Equipment | null>(null);

  function confirmEquipment(equipment: Equipment, operatingState: OperatingState): void {
    setPendingEquipment(null);
    onSelected(createEquipmentSetup(equipment, operatingState));
  }

  function selectEquipment(equipment: Equipment | null): void {
    if (!equipment) {
      onSelected(null);
      return;
    }
    const operatingState = findOnlyOperatingState(equipment);
    if (operatingState) {
      confirmEquipment(equipment, operatingState);
    } else {
      setPendingEquipment(equipment);
    }
  }

  return {
    unitSheet,
    selectEquipment,
    pendingEquipment,
    confirmEquipment,
    clearPendingEquipment: () => setPendingEquipment(null),
  };
}
