import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../../common/measurement/slots';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface AddReadingRowProps {
  emptySlots: Slot[];
  onSelect: (slot: Slot) => void;
}

export function AddReadingRow({ emptySlots, onSelect }: AddReadingRowProps): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectSlot(slot: Slot): void {
    sheet.close();
    onSelect(slot);
  }

  if (emptySlots.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="plus"
        title={t('history.detail.addReading')}
        titleColor="primary"
        hasChevron={false}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('history.detail.addReading')} onClose={sheet.close}>
          <ListGroup>
            {emptySlots.map((slot) => (
              <ListRow key={slot} title={t(`terms.slots.${slot}`)} onPress={() => selectSlot(slot)} />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
