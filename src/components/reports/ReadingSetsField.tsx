import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useSelectableSets } from '../../hooks/reports/useReportSelection';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Section } from '../ui/Section';
import { ReadingSetCheckbox } from './ReadingSetCheckbox';
import { ReadingSetPicker } from './ReadingSetPicker';
import type { ReportFieldProps } from './reportFieldProps';
import { toggleId } from './toggleId';

export function ReadingSetsField({
  control,
  siteId,
}: ReportFieldProps & { siteId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'composition.readingSetIds' });
  // A set stays listed after it is unchecked, so that the rows do not move under the finger.
  const [pinnedIds, setPinnedIds] = useState(field.value);
  const query = useSelectableSets(pinnedIds, siteId);
  const picker = useDisclosure();
  const selectionProps = {
    selectedIds: field.value,
    onToggle: (id: string) => field.onChange(toggleId(field.value, id)),
  };

  function closePicker(): void {
    setPinnedIds(field.value);
    picker.close();
  }

  return (
    <Section title={t('reports.composer.readings')}>
      <ListGroup>
        <QueryContent query={query}>
          {(readingSets) =>
            readingSets.map((readingSet) => (
              <ReadingSetCheckbox key={readingSet.id} readingSet={readingSet} {...selectionProps} />
            ))
          }
        </QueryContent>
        <ListRow
          icon="magnify"
          title={t('reports.composer.otherReadings')}
          titleColor="primary"
          onPress={picker.open}
        />
      </ListGroup>
      {picker.isOpen && <ReadingSetPicker onClose={closePicker} {...selectionProps} />}
    </Section>
  );
}
