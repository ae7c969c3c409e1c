import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { MIN_BASELINE_SET_COUNT } from '../../services/diagnosis/calculateUnitBaseline';
import { createTrendChart } from '../../services/equipment/createTrendChart';
import type { EquipmentTrend } from '../../services/equipment/equipmentTrends';
import { formatDate } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { Card } from '../ui/Card';
import { LineChart } from '../ui/LineChart';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { StatusLine } from '../ui/StatusLine';

/** Superheat and subcooling over the visits in one mode, and the state of that mode's baseline. */
export function TrendSection({ trend }: { trend: EquipmentTrend }): ReactElement {
  const { t } = useTranslation();
  const { units, formatNumber, getUnitSymbol } = useUnitFormatter();
  const { readingSets } = trend;
  const [newestSet] = readingSets;
  const oldestSet = readingSets.at(-1) ?? newestSet;
  const chart = createTrendChart(readingSets, units);
  const title = t('equipment.trend.title', { mode: t(`terms.shortSystemTypes.${newestSet.systemType}`) });

  return (
    <Section title={joinParts([title, newestSet.coilName, newestSet.refrigerantId])}>
      <Card>
        <Row gap="lg" wrap>
          <StatusLine icon="circle" color="suction" text={t('terms.superheat')} />
          <StatusLine icon="circle" color="liquid" text={t('terms.subcooling')} />
        </Row>
        <LineChart
          accessibilityLabel={t('equipment.trend.chartLabel')}
          series={[
            { color: 'suction', points: chart.superheat },
            { color: 'liquid', points: chart.subcooling },
          ]}
          gridLines={chart.gridValues.map((y) => ({
            y,
            label: `${formatNumber(y, 0)} ${getUnitSymbol('temperature_difference')}`,
          }))}
          startLabel={formatDate(oldestSet.createdAt)}
          endLabel={formatDate(newestSet.createdAt)}
        />
        {newestSet.systemType !== 'refrigeration' && <BaselineStatus trend={trend} />}
      </Card>
    </Section>
  );
}

function BaselineStatus({ trend: { baseline, healthySetCount } }: { trend: EquipmentTrend }): ReactElement {
  const { t } = useTranslation();

  return baseline ? (
    <StatusLine
      icon="check-circle"
      color="success"
      text={t('equipment.baseline.active', { count: baseline.healthySetCount })}
    />
  ) : (
    <StatusLine
      text={t('equipment.baseline.progress', { count: healthySetCount, required: MIN_BASELINE_SET_COUNT })}
    />
  );
}
