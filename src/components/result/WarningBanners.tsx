import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatNotGradedReason, formatWarning } from '../../services/i18n/formatVerdict';
import { Banner } from '../ui/Banner';

/** The warnings and the first input error, except one that the verdict already gives as its reason. */
export function WarningBanners({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { grade, warnings, inputErrors } = readingSet.evaluation;
  const [inputError] = inputErrors;
  const verdictReason = grade.chargeGraded ? undefined : grade.reason;

  return (
    <>
      {inputError && inputError !== verdictReason && (
        <Banner tone="danger" message={formatNotGradedReason(t, formatter, readingSet, inputError)} />
      )}
      {warnings
        .filter((warningCode) => warningCode !== verdictReason)
        .map((warningCode) => (
          <Banner
            key={warningCode}
            tone="warning"
            message={formatWarning(t, formatter, warningCode, readingSet.systemType)}
          />
        ))}
    </>
  );
}
