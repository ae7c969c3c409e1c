import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Range } from '../../../common/range';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatGaugeAndAbsolute } from '../../services/i18n/formatPt';
import { ListRow } from '../ui/ListRow';

interface DryIceBandRowProps {
  bandKPaAbsolute: Range;
  elevationM: number;
}

export function DryIceBandRow({ bandKPaAbsolute, elevationM }: DryIceBandRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const upperLimit = formatGaugeAndAbsolute(t, formatter, bandKPaAbsolute.max, elevationM);

  return (
    <ListRow
      title={t('pt.facts.dryIceBand')}
      description={t('pt.facts.dryIceHint', upperLimit)}
      value={t('pt.facts.dryIceLimit', upperLimit)}
    />
  );
}
