import type { Slot } from '../../../common/measurement/slots';
import type { ColorName } from '../../../common/theme';

/** Blue is the suction side and red the liquid side, as on a gauge set. Other slots have no colour. */
export const SLOT_COLORS: Partial<Record<Slot, ColorName>> = {
  suction_pressure: 'suction',
  suction_line: 'suction',
  liquid_pressure: 'liquid',
  liquid_line: 'liquid',
};
