import { useState } from 'react';
import type { Equipment } from '../../../common/records/equipment';
import {
  createUnitSetup,
  findOnlyOperatingState,
  type OperatingState,
  type UnitSetup,
} from '../../services/equipment/unitSetup';
import { useDisclosure, type Disclosure } from '../forms/useDisclosure';

export interface UnitSelection {
  unitSheet: Disclosure;
  /** null selects a unit that is not listed. */
  selectUnit: (equipment: Equipment | null) => void;
  /** The selected unit, while its operating mode is being asked for. */
  pendingUnit: Equipment | null;
  confirmUnit: (equipment: Equipment, operatingState: OperatingState) => void;
  clearPendingUnit: () => void;
}

/** The two questions before a measurement: which unit, and, if it has several modes, which mode. */
export function useUnitSelection(onSelected: (unitSetup: UnitSetup | null) => void): UnitSelection {
  const unitSheet = useDisclosure();
  const [pendingUnit, setPendingUnit] = useState<Equipment | null>(null);

  function confirmUnit(equipment: Equipment, operatingState: OperatingState): void {
    setPendingUnit(null);
    onSelected(createUnitSetup(equipment, operatingState));
  }

  function selectUnit(equipment: Equipment | null): void {
    if (!equipment) {
      onSelected(null);
      return;
    }
    const operatingState = findOnlyOperatingState(equipment);
    if (operatingState) {
      confirmUnit(equipment, operatingState);
    } else {
      setPendingUnit(equipment);
    }
  }

  return { unitSheet, selectUnit, pendingUnit, confirmUnit, clearPendingUnit: () => setPendingUnit(null) };
}
