import type { ColorName } from '../theme';
import type { Slot } from './slots';

/** Blue is the suction side and red the liquid side, as on a gauge set. Other slots have no colour. */
export const SLOT_COLORS: Partial<Record<Slot, ColorName>> = {
  suction_pressure: 'suction',
  suction_line: 'suction',
  liquid_pressure: 'liquid',
  liquid_line: 'liquid',
};
