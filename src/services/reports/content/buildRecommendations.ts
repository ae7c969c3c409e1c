import type { TFunction } from 'i18next';
import type { ReadingSet } from '../../../../common/records/readingSet';
import type { LabeledText } from '../../../../common/reports/snapshot';
import { describeChosenFault } from './describeChosenFault';
import { mergeEntries } from './mergeEntries';
import { getLatestSet, isVacuumOnly, type ReadingSetSeries } from './readingSetSeries';
import type { ReportSystem } from './reportSystems';

function getChargeState({
  evaluation: { grade },
}: ReadingSet): 'onTarget' | 'offTarget' | 'notGraded' | 'refrigeration' {
  if (grade.chargeGraded) {
    return grade.chargeDirection === 'on_target' ? 'onTarget' : 'offTarget';
  }
  return grade.reason === 'refrigeration' ? grade.reason : 'notGraded';
}

/** Follows the latest set, so that a repair which the readings confirm is not recommended again. */
function getRecommendation(t: TFunction, series: ReadingSetSeries): string {
  const latestSet = getLatestSet(series);
  const { vacuumTest } = latestSet;
  const chargeState = getChargeState(latestSet);
  const diagnosedSet = series.filter(({ chosenFault }) => chosenFault !== null).at(-1);

  const isCorrected = chargeState === 'onTarget' && getChargeState(series[0]) === 'offTarget';
  if (isCorrected && [null, 'undercharge', 'overcharge'].includes(latestSet.chosenFault)) {
    return t('reportContent.recommendations.corrected');
  }
  // An earlier fault stands until the readings show its repair. An earlier "no fault" says nothing of later ones.
  const isDiagnosisCurrent = diagnosedSet === latestSet || diagnosedSet?.chosenFault !== 'no_fault';
  const fault = diagnosedSet && isDiagnosisCurrent && describeChosenFault(t, diagnosedSet);
  if (fault) {
    return fault.recommendation;
  }
  if (vacuumTest && (isVacuumOnly(latestSet) || vacuumTest.outcome !== 'pass')) {
    return t(`reportContent.vacuum.outcomes.${vacuumTest.outcome}.recommendation`);
  }
  return t(`reportContent.recommendations.${chargeState}`);
}

function isPassedVacuumTest({ series }: ReportSystem): boolean {
  const latestSet = getLatestSet(series);
  return isVacuumOnly(latestSet) && latestSet.vacuumTest?.outcome === 'pass';
}

/** Names the systems only if their recommendations differ. */
export function buildRecommendations(t: TFunction, systems: ReportSystem[]): LabeledText[] {
  // "Ready for refrigerant" is out of date beside readings of the running system.
  const advisedSystems = systems.every(isPassedVacuumTest)
    ? systems
    : systems.filter((system) => !isPassedVacuumTest(system));
  const entries = mergeEntries(
    advisedSystems.map(({ title, series }) => ({ label: title, text: getRecommendation(t, series) })),
  );
  return entries.length > 1 ? entries : entries.map(({ text }) => ({ label: '', text }));
}
