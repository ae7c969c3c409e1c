import type { ReactElement } from 'react';
import type { ReportFinding } from '../../../../common/reports/snapshot';
import { SPACING } from '../../../../common/theme';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { StatusLine } from '../../ui/StatusLine';
import { Text } from '../../ui/Text';
import { RangeChart } from './RangeChart';

export function FindingCard({
  finding: { title, verdicts, diagnoses, charts },
}: {
  finding: ReportFinding;
}): ReactElement {
  return (
    <Card style={{ gap: SPACING.md }}>
      <Text role="heading" size="subtitle" weight="semibold">
        {title}
      </Text>
      {verdicts.map((verdict, index) => (
        <Column key={index} gap="xs">
          <StatusLine color="textSecondary" text={verdict.label} />
          <Banner tone={verdict.tone} title={verdict.title} message={verdict.text} />
        </Column>
      ))}
      {diagnoses.map((diagnosis) => (
        <Column key={diagnosis.label}>
          <StatusLine color="primary" text={diagnosis.label} />
          <Text size="subtitle" weight="semibold">
            {diagnosis.title}
          </Text>
          {diagnosis.text ? <Text>{diagnosis.text}</Text> : null}
        </Column>
      ))}
      {charts.map((chart) => (
        <RangeChart key={chart.title} chart={chart} />
      ))}
    </Card>
  );
}
