import type { ReactElement } from 'react';
import type { ReportSnapshot } from '../../../../common/reports/snapshot';
import { SPACING } from '../../../../common/theme';
import { Column } from '../../ui/Column';
import { ReadoutPanel } from '../../ui/ReadoutPanel';
import { Row } from '../../ui/Row';
import { StatusLine } from '../../ui/StatusLine';
import { Text } from '../../ui/Text';
import { CompanyBrand } from './CompanyBrand';

export function ReportCover({ snapshot: { branding, content } }: { snapshot: ReportSnapshot }): ReactElement {
  const { title, subject, details } = content;

  return (
    <Column gap="md">
      {branding && <CompanyBrand branding={branding} />}
      <ReadoutPanel>
        <Column>
          {subject ? <StatusLine color="readoutTextSecondary" text={title} /> : null}
          <Text role="heading" size="heading" weight="bold" color="readoutText">
            {subject || title}
          </Text>
        </Column>
        <Row wrap align="flex-start" style={{ columnGap: SPACING.xl }}>
          {details.map(({ label, text }) => (
            <Column key={label} style={{ maxWidth: '100%' }}>
              <StatusLine color="readoutTextSecondary" text={label} />
              <Text color="readoutText">{text}</Text>
            </Column>
          ))}
        </Row>
      </ReadoutPanel>
    </Column>
  );
}
