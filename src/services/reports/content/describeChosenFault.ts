import type { TFunction } from 'i18next';
import type { ReadingSet } from '../../../../common/records/readingSet';
import { locateChosenFault } from '../../diagnosis/faultChoice';

interface FaultDescription {
  title: string;
  text: string;
  recommendation: string;
}

/** Returns undefined until the technician chooses a fault. The app's ranking is never used in its place. */
export function describeChosenFault(
  t: TFunction,
  { chosenFault, chosenFaultText, systemType }: ReadingSet,
): FaultDescription | undefined {
  if (chosenFault === null) {
    return undefined;
  }
  const fault = locateChosenFault(chosenFault, systemType);
  return {
    title: (fault === 'other' && chosenFaultText) || t(`reportContent.faults.${fault}.title`),
    text: t(`reportContent.faults.${fault}.text`),
    recommendation: t(`reportContent.faults.${fault}.recommendation`),
  };
}
