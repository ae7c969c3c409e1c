import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { formatChosenFault } from '../../services/i18n/formatDiagnosis';
import { Banner } from '../ui/Banner';

export function ChosenFaultBanner({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { t } = useTranslation();
  const faultName = formatChosenFault(t, readingSet);

  if (faultName === undefined) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="account-check"
      title={t('result.chosenFault.recorded')}
      message={faultName}
    />
  );
}
