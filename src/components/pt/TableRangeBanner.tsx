import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import type { PtInput, TableRangeError } from '../../services/refrigerants/ptConversion';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface TableRangeBannerProps {
  input: PtInput;
  rangeError: TableRangeError;
}

export function TableRangeBanner({ input, rangeError }: TableRangeBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatLimits } = useUnitFormatter();
  const message = t(`pt.outsideTable.${rangeError.missingPoint}`, {
    refrigerantId: input.refrigerant.id,
    range: formatLimits(rangeError.rangeSI, input.quantity),
  });

  return (
    <Banner tone="warning" title={t('pt.outsideTable.title')} message={message}>
      {rangeError.isAboveCriticalPoint && <Text>{t('pt.outsideTable.aboveCritical')}</Text>}
    </Banner>
  );
}
