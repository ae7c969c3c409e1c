import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentReadings } from '../../../common/measurement/reading';
import type { Slot } from '../../../common/measurement/slots';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { useReviseReading } from '../../hooks/history/useReviseReading';
import { getEmptySlots, getSlotRevisions } from '../../services/history/getSlotRevisions';
import { SlotNumberSheet } from '../live/SlotNumberSheet';
import { ListGroup } from '../ui/ListGroup';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Section } from '../ui/Section';
import { AddReadingRow } from './AddReadingRow';
import { ReadingRow } from './ReadingRow';

export function ReadingsSection({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  // The outcome of a decay test comes from its timed points, which a revised reading would contradict.
  const canEdit = useCanEditReadingSet(readingSet) && !readingSet.vacuumTest;
  const revision = useReviseReading(readingSet.id);
  const [editedSlot, setEditedSlot] = useState<Slot | null>(null);

  return (
    <Section title={t(canEdit ? 'history.detail.editableReadings' : 'history.detail.readings')}>
      {revision.isError && <SaveErrorBanner onRetry={() => revision.mutate(revision.variables)} />}
      <ListGroup>
        {getSlotRevisions(readingSet.readings).map(({ current, earlier }) => (
          <ReadingRow
            key={current.slot}
            current={current}
            earlier={earlier}
            setCreatedAt={readingSet.createdAt}
            onPress={canEdit ? () => setEditedSlot(current.slot) : undefined}
          />
        ))}
        {canEdit && (
          <AddReadingRow emptySlots={getEmptySlots(readingSet.readings)} onSelect={setEditedSlot} />
        )}
      </ListGroup>
      {editedSlot && (
        <SlotNumberSheet
          setup={readingSet}
          slot={editedSlot}
          valueSI={getCurrentReadings(readingSet.readings)[editedSlot]?.valueSI ?? null}
          onChange={(valueSI) => valueSI !== null && revision.mutate({ slot: editedSlot, valueSI })}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </Section>
  );
}
