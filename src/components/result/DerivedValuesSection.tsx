import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Signals } from '../../../common/measurement/grade';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const DERIVED_VALUES = [
  { field: 'airSplitK', quantity: 'temperature_difference' },
  { field: 'saturatedSuctionC', quantity: 'temperature' },
  { field: 'saturatedLiquidC', quantity: 'temperature' },
  { field: 'compressionRatio', quantity: 'ratio' },
  { field: 'returnWetBulbC', quantity: 'temperature' },
] as const;

export function DerivedValuesSection({ signals }: { signals: Signals }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useUnitFormatter();

  const rows = DERIVED_VALUES.flatMap(({ field, quantity }) => {
    const value = signals[field];
    if (value === null) {
      return [];
    }
    const valueText =
      quantity === 'ratio'
        ? t('result.values.ratio', { ratio: formatNumber(value, 1) })
        : formatQuantity(value, quantity);
    return <ListRow key={field} accessible title={t(`result.values.${field}`)} value={valueText} />;
  });

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('result.values.title')}>
      <ListGroup>{rows}</ListGroup>
    </Section>
  );
}
