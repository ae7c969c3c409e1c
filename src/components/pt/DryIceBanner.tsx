import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatGaugeAndAbsolute } from '../../services/i18n/formatPt';
import { findRefrigerant } from '../../services/refrigerants/refrigerants';
import { Banner } from '../ui/Banner';

interface DryIceBannerProps {
  refrigerantId: string;
  elevationM: number;
}

export function DryIceBanner({ refrigerantId, elevationM }: DryIceBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const band = findRefrigerant(refrigerantId)?.dryIceBandKPaAbsolute;

  if (!band) {
    return null;
  }
  const { gaugePressure } = formatGaugeAndAbsolute(t, formatter, band.max, elevationM);
  return (
    <Banner
      tone="danger"
      icon="snowflake-alert"
      title={t('pt.dryIce.title')}
      message={t('pt.dryIce.message', { gaugePressure })}
    />
  );
}
