import { dequal } from 'dequal';
import { getOperatingMode, type SystemSetup, type SystemType } from '../../../common/measurement/systemSetup';
import type { Equipment, EquipmentKind } from '../../../common/records/equipment';
import type { MeasurementSetup } from '../measurement/measurementDraft';

export const SYSTEM_TYPES_BY_KIND: Record<EquipmentKind, readonly [SystemType, ...SystemType[]]> = {
  air_conditioner: ['comfort_cooling'],
  heat_pump: ['heat_pump_cooling', 'heat_pump_heating'],
  rooftop_unit: ['comfort_cooling'],
  mini_split: ['heat_pump_cooling', 'heat_pump_heating'],
  refrigeration: ['refrigeration'],
};

const TARGET_FIELDS = { cooling: 'coolingTargetSubcoolingK', heating: 'heatingTargetSubcoolingK' } as const;
type TargetField = (typeof TARGET_FIELDS)[keyof typeof TARGET_FIELDS];

/** The unit's operating state during one visit. The equipment record does not store it. */
export type OperatingState = Pick<SystemSetup, 'systemType' | 'isInverterOutsideTestMode'>;

type NameplateSetup = Pick<
  SystemSetup,
  'refrigerantId' | 'metering' | 'efficiencyClass' | 'targetSubcoolingK'
>;

export type EquipmentSetup = Omit<MeasurementSetup, 'elevationM' | 'label'>;

/** The subcooling targets that apply to the unit. A fixed orifice and refrigeration have none. */
export function listTargetFields({ kind, metering }: Pick<Equipment, 'kind' | 'metering'>): TargetField[] {
  return metering === 'txv' && kind !== 'refrigeration'
    ? SYSTEM_TYPES_BY_KIND[kind].map((systemType) => TARGET_FIELDS[getOperatingMode(systemType)])
    : [];
}

/** Returns undefined for a unit that can run in more than one mode. */
export function findOnlyOperatingState({ kind }: Equipment): OperatingState | undefined {
  const [systemType, ...otherTypes] = SYSTEM_TYPES_BY_KIND[kind];
  return otherTypes.length === 0 ? { systemType, isInverterOutsideTestMode: false } : undefined;
}

function getNameplateSetup(equipment: Equipment, systemType: SystemType): NameplateSetup {
  return {
    refrigerantId: equipment.refrigerantId,
    metering: equipment.metering,
    efficiencyClass: equipment.efficiencyClass,
    targetSubcoolingK: equipment[TARGET_FIELDS[getOperatingMode(systemType)]],
  };
}

export function createEquipmentSetup(equipment: Equipment, operatingState: OperatingState): EquipmentSetup {
  return {
    ...operatingState,
    ...getNameplateSetup(equipment, operatingState.systemType),
    targetSuperheatK: null,
    siteId: equipment.siteId,
    equipmentId: equipment.id,
  };
}

/**
 * Returns the unit's details if they contradict `setup` or supply a value that it assumed.
 * A target or efficiency class that the technician entered is kept.
 */
export function findSetupCorrection(setup: SystemSetup, equipment: Equipment): NameplateSetup | undefined {
  const nameplate = getNameplateSetup(equipment, setup.systemType);
  const correction = {
    ...nameplate,
    efficiencyClass: setup.efficiencyClass ?? nameplate.efficiencyClass,
    targetSubcoolingK: setup.targetSubcoolingK ?? nameplate.targetSubcoolingK,
  };
  return dequal({ ...setup, ...correction }, setup) ? undefined : correction;
}

/** The changes that detach the unit from `setup`. Its target and efficiency class must not carry over. */
export function detachEquipment(setup: Pick<EquipmentSetup, 'equipmentId'>): Partial<EquipmentSetup> {
  if (setup.equipmentId === null) {
    return {};
  }
  return {
    equipmentId: null,
    targetSubcoolingK: null,
    targetSuperheatK: null,
    efficiencyClass: null,
    isInverterOutsideTestMode: false,
  };
}
