import type { ReactElement } from 'react';
import type { ReportFinding } from '../../../../common/reports/snapshot';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { StatusLine } from '../../ui/StatusLine';
import { Text } from '../../ui/Text';
import { SourceLine } from './SourceLine';

export function MeasurementTable({ finding: { title, table } }: { finding: ReportFinding }): ReactElement {
  return (
    <Card>
      <Text weight="semibold">{title}</Text>
      <Row align="flex-end">
        <Column flex={1} />
        {table.columns.map((column) => (
          <Column key={column} flex={1}>
            <StatusLine text={column} />
          </Column>
        ))}
      </Row>
      {table.rows.map(({ label, cells }) => (
        <Column key={label} gap="sm">
          <Divider />
          <Row align="flex-start" accessible>
            <Column flex={1}>
              <Text size="caption">{label}</Text>
            </Column>
            {cells.map((cell, index) => (
              <Column key={index} flex={1}>
                <Text weight="semibold" isTabular>
                  {cell.value}
                </Text>
                <SourceLine {...cell} />
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}
