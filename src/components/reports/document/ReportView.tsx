import type { ReactElement, ReactNode } from 'react';
import type { LabeledText, ReportSnapshot } from '../../../../common/reports/snapshot';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { StatusLine } from '../../ui/StatusLine';
import { Text } from '../../ui/Text';
import { FindingCard } from './FindingCard';
import { MeasurementTable } from './MeasurementTable';
import { ReportCover } from './ReportCover';

interface ReportViewProps {
  snapshot: ReportSnapshot;
  renderPhoto: (photoIndex: number, size: number) => ReactNode;
}

const PHOTO_SIZE = 138;

/** The native counterpart of the report page, with the same text in the same order. */
export function ReportView({ snapshot, renderPhoto }: ReportViewProps): ReactElement {
  const { headings, message, systems, findings, recommendations, photoCaptions, footnotes } =
    snapshot.content;

  return (
    <Column gap="xl">
      <ReportCover snapshot={snapshot} />
      {message ? (
        <ReportSection heading={headings.message}>
          <EntriesCard entries={[{ label: '', text: message }]} />
        </ReportSection>
      ) : null}
      <ReportSection heading={headings.systems}>
        <EntriesCard entries={systems} />
      </ReportSection>
      <ReportSection heading={headings.findings}>
        {findings.map((finding, index) => (
          <FindingCard key={index} finding={finding} />
        ))}
      </ReportSection>
      <ReportSection heading={headings.recommendations}>
        <EntriesCard entries={recommendations} />
      </ReportSection>
      {photoCaptions.length > 0 && (
        <ReportSection heading={headings.photos}>
          <Row wrap gap="md" align="flex-start">
            {photoCaptions.map((caption, index) => (
              <Column key={index} gap="xs" style={{ width: PHOTO_SIZE }}>
                {renderPhoto(index, PHOTO_SIZE)}
                <StatusLine text={caption} />
              </Column>
            ))}
          </Row>
        </ReportSection>
      )}
      <ReportSection heading={headings.tables}>
        {findings.map((finding, index) => (
          <MeasurementTable key={index} finding={finding} />
        ))}
        {footnotes.map((footnote) => (
          <StatusLine key={footnote} text={footnote} />
        ))}
      </ReportSection>
    </Column>
  );
}

function ReportSection({ heading, children }: { heading: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" size="title" weight="bold">
        {heading}
      </Text>
      {children}
    </Column>
  );
}

function EntriesCard({ entries }: { entries: LabeledText[] }): ReactElement {
  return (
    <Card>
      {entries.map(({ label, text }, index) => (
        <Column key={index} gap="xs">
          {label ? (
            <Text size="subtitle" weight="semibold">
              {label}
            </Text>
          ) : null}
          <Text>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
