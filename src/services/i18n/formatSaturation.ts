import type { TFunction } from 'i18next';
import type { Slot } from '../../../common/measurement/slots';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import type { UnitFormatter } from '../../../common/units/formatter';
import { getPressureState } from '../grading/pressureState';

/** "Evaporating 35.3 °F", or why the pressure has no saturation temperature. Undefined for other slots. */
export function formatSaturation(
  t: TFunction,
  formatter: UnitFormatter,
  setup: SystemSetup,
  slot: Slot,
  valueSI: number | undefined,
): string | undefined {
  if (slot !== 'suction_pressure' && slot !== 'liquid_pressure') {
    return undefined;
  }
  const side = slot === 'suction_pressure' ? 'suction' : 'liquid';
  const state = getPressureState(setup, side, valueSI);
  if (state?.saturationC !== undefined) {
    return t(`measure.live.saturation.${side}`, {
      temperature: formatter.formatQuantity(state.saturationC, 'temperature'),
    });
  }
  return state && state.region !== 'saturated'
    ? t(`measure.live.pressureRegions.${state.region}`)
    : undefined;
}
