import { getOperatingMode } from '../../../common/measurement/systemSetup';
import type { MeasurementSetup } from './measurementDraft';

/** A target belongs to one operating mode, so a change of mode clears the targets that `changes` does not supply. */
export function applySetupChanges(
  setup: MeasurementSetup,
  changes: Partial<MeasurementSetup>,
): MeasurementSetup {
  const isSameMode =
    getOperatingMode(changes.systemType ?? setup.systemType) === getOperatingMode(setup.systemType);
  return isSameMode
    ? { ...setup, ...changes }
    : { ...setup, targetSubcoolingK: null, targetSuperheatK: null, ...changes };
}
