import psychrolib from 'psychrolib';
import { isAboveLimit } from './precision';
import type { SlotValues } from './slotValues';

/** Charging charts are drawn for standard pressure, so elevation does not enter the wet bulb. */
const STANDARD_PRESSURE_PA = 101_325;

export function isWetBulbAboveDryBulb(values: SlotValues): boolean {
  return values.return_dry_bulb !== undefined && isAboveLimit(values.return_wet_bulb, values.return_dry_bulb);
}

/** Returns undefined when an input is missing or the measured wet bulb is physically impossible. */
export function getReturnWetBulbC(values: SlotValues): number | undefined {
  if (values.return_wet_bulb !== undefined) {
    return isWetBulbAboveDryBulb(values) ? undefined : values.return_wet_bulb;
  }
  if (values.return_dry_bulb === undefined || values.return_rh === undefined) {
    return undefined;
  }
  psychrolib.SetUnitSystem(psychrolib.SI);
  return psychrolib.GetTWetBulbFromRelHum(
    values.return_dry_bulb,
    values.return_rh / 100,
    STANDARD_PRESSURE_PA,
  );
}
