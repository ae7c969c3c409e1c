import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { convertGaugeToAbsoluteKPa } from '../refrigerants/atmosphere';
import { findRefrigerant } from '../refrigerants/refrigerants';
import {
  getSaturationTemperatureC,
  isAboveCriticalPressure,
  isInDryIceBand,
  type SaturationPoint,
} from '../refrigerants/saturation';

type PressureSide = 'suction' | 'liquid';

/** The PT table lookup of one measured pressure. */
export interface PressureState {
  pressureKPaAbsolute: number;
  saturationC: number | undefined;
  region: 'saturated' | 'outside_table' | 'above_critical' | 'transcritical';
  isInDryIceBand: boolean;
}

const SATURATION_POINT_BY_SIDE: Record<PressureSide, SaturationPoint> = { suction: 'dew', liquid: 'bubble' };

/** The only bundled refrigerant whose high side runs above the critical pressure by design. */
const TRANSCRITICAL_REFRIGERANT_ID = 'R-744';

/** Returns undefined when `pressureKPaGauge` is missing or the refrigerant is not bundled. */
export function getPressureState(
  { refrigerantId, elevationM }: SystemSetup,
  side: PressureSide,
  pressureKPaGauge: number | undefined,
): PressureState | undefined {
  const refrigerant = findRefrigerant(refrigerantId);
  if (!refrigerant || pressureKPaGauge === undefined) {
    return undefined;
  }
  const pressureKPaAbsolute = convertGaugeToAbsoluteKPa(pressureKPaGauge, elevationM);
  const state = { pressureKPaAbsolute, isInDryIceBand: isInDryIceBand(refrigerant, pressureKPaAbsolute) };
  if (isAboveCriticalPressure(refrigerant, pressureKPaAbsolute)) {
    const isTranscritical = side === 'liquid' && refrigerantId === TRANSCRITICAL_REFRIGERANT_ID;
    return { ...state, saturationC: undefined, region: isTranscritical ? 'transcritical' : 'above_critical' };
  }
  const saturationC = getSaturationTemperatureC(
    refrigerant,
    pressureKPaAbsolute,
    SATURATION_POINT_BY_SIDE[side],
  );
  return { ...state, saturationC, region: saturationC === undefined ? 'outside_table' : 'saturated' };
}
