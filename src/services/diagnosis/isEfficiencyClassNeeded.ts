import { getOperatingMode } from '../../../common/measurement/systemSetup';
import type { ReadingSet } from '../../../common/records/readingSet';

/** True when a hot condenser supports the first fault and the limit for "hot" came from the default class. */
export function isEfficiencyClassNeeded({
  systemType,
  efficiencyClass,
  unitBaseline,
  evaluation,
}: ReadingSet): boolean {
  const usesDefaultClass = getOperatingMode(systemType) === 'cooling' && !efficiencyClass && !unitBaseline;
  const evidence = evaluation.faultRanks[0]?.forEvidence ?? [];
  return (
    usesDefaultClass && evidence.some(({ code }) => code === 'condenser_td_high' || code === 'approach_high')
  );
}
