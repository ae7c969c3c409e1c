import { ELEVATION_LIMITS_M } from '../../../common/measurement/systemSetup';
import { isInRange } from '../../../common/range';

/** Returns null for a position without a plausible altitude. */
export function getElevationM({ altitudeM }: { altitudeM: number | null }): number | null {
  return altitudeM !== null && isInRange(altitudeM, ELEVATION_LIMITS_M) ? Math.round(altitudeM) : null;
}
