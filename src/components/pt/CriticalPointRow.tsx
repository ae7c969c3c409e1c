import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatGaugeAndAbsolute } from '../../services/i18n/formatPt';
import type { Refrigerant } from '../../services/refrigerants/refrigerants';
import { ListRow } from '../ui/ListRow';

interface CriticalPointRowProps {
  criticalPoint: Refrigerant['criticalPoint'];
  elevationM: number;
}

export function CriticalPointRow({ criticalPoint, elevationM }: CriticalPointRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();

  if (!criticalPoint) {
    return <ListRow title={t('pt.facts.criticalPoint')} value={t('pt.facts.unknown')} />;
  }
  const { temperatureC, pressureKPaAbsolute } = criticalPoint;
  const { gaugePressure, absolutePressure } = formatGaugeAndAbsolute(
    t,
    formatter,
    pressureKPaAbsolute,
    elevationM,
  );
  return (
    <ListRow
      title={t('pt.facts.criticalPoint')}
      description={t('pt.facts.criticalPointHint', { absolutePressure })}
      value={`${formatter.formatQuantity(temperatureC, 'temperature')}\n${gaugePressure}`}
    />
  );
}
