import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import type { ComparisonRow } from '../../services/history/compareReadingSets';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text, type TextProps } from '../ui/Text';

const LABEL_FLEX = 1.7;

interface ComparisonTableProps {
  rows: ComparisonRow[];
  /** Replaces the default headings. */
  columnLabels?: { before: string; after: string };
}

export function ComparisonTable({ rows, columnLabels }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const headings = [
    columnLabels?.before ?? t('history.compare.before'),
    columnLabels?.after ?? t('history.compare.after'),
    t('history.compare.change'),
  ];

  return (
    <Card>
      <Row gap="xs">
        <Column flex={LABEL_FLEX} />
        {headings.map((heading) => (
          <Cell key={heading} size="caption" color="textSecondary">
            {heading}
          </Cell>
        ))}
      </Row>
      {rows.map((row) => (
        <Fragment key={row.field}>
          <Divider />
          <ValueRow {...row} />
        </Fragment>
      ))}
    </Card>
  );
}

function ValueRow({ field, quantity, beforeSI, afterSI }: ComparisonRow): ReactElement {
  const { t } = useTranslation();
  const { formatValue, formatChange, getUnitSymbol } = useUnitFormatter();
  const formatCell = (valueSI: number | undefined): string =>
    valueSI === undefined ? t('common.noValue') : formatValue(valueSI, quantity);

  return (
    <Row gap="xs" accessible>
      <Column flex={LABEL_FLEX}>
        <Text>
          {field === 'superheat' || field === 'subcooling' ? t(`terms.${field}`) : t(`terms.slots.${field}`)}
        </Text>
        <Text size="caption" color="textSecondary">
          {getUnitSymbol(quantity)}
        </Text>
      </Column>
      <Cell>{formatCell(beforeSI)}</Cell>
      <Cell weight="bold">{formatCell(afterSI)}</Cell>
      <Cell color="textSecondary">
        {beforeSI !== undefined && afterSI !== undefined && formatChange(beforeSI, afterSI, quantity)}
      </Cell>
    </Row>
  );
}

function Cell(textProps: TextProps): ReactElement {
  return (
    <Text align="right" isTabular numberOfLines={1} adjustsFontSizeToFit style={{ flex: 1 }} {...textProps} />
  );
}
