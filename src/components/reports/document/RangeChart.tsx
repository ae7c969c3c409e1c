import type { ReactElement } from 'react';
import type { Range } from '../../../../common/range';
import type { ReportChart } from '../../../../common/reports/snapshot';
import { RangeBar } from '../../result/RangeBar';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SourceLine } from './SourceLine';

const PERCENT_SCALE: Range = { min: 0, max: 100 };

export function RangeChart({ chart: { title, explanation, bars } }: { chart: ReportChart }): ReactElement {
  return (
    <Column gap="md">
      <Divider />
      <Column>
        <Text size="subtitle" weight="semibold">
          {title}
        </Text>
        <Text color="textSecondary">{explanation}</Text>
      </Column>
      {bars.map((bar) => (
        <Column key={bar.label} gap="xs" accessible>
          <Row wrap>
            {bar.label ? <Text color="textSecondary">{bar.label}</Text> : null}
            <Text size="title" weight="bold" isTabular>
              {bar.value}
            </Text>
            <Badge tone={bar.tone} label={bar.status} />
          </Row>
          <RangeBar
            value={bar.valuePercent}
            normalRange={{ min: bar.rangeStartPercent, max: bar.rangeEndPercent }}
            scale={PERCENT_SCALE}
          />
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <Text size="caption" color="textSecondary">
              {bar.range}
            </Text>
            <SourceLine {...bar} />
          </Row>
        </Column>
      ))}
    </Column>
  );
}
