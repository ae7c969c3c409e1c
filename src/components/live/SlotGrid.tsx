import { useState, type ReactElement } from 'react';
import { SLOTS, type Slot } from '../../../common/measurement/slots';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { selectHumiditySlot } from '../../services/measurement/selectors';
import { getEntryOrder } from '../../services/measurement/slotAddress';
import { Column } from '../ui/Column';
import { Grid } from '../ui/Grid';
import { SlotEntrySheet } from './SlotEntrySheet';
import { SlotTile } from './SlotTile';

interface SlotGridProps {
  setup: SystemSetup;
  coilIndex: number;
  visibleSlots?: readonly Slot[];
}

/** The tiles of one coil, and the keypad that a tap on a tile opens. */
export function SlotGrid({ setup, coilIndex, visibleSlots = SLOTS }: SlotGridProps): ReactElement {
  const [editedSlot, setEditedSlot] = useState<Slot | null>(null);
  const slots = getEntryOrder(useMeasurement(selectHumiditySlot));

  return (
    <>
      <Grid>
        {slots
          .filter((slot) => visibleSlots.includes(slot))
          .map((slot) => (
            <SlotTile key={slot} coilIndex={coilIndex} slot={slot} onPress={() => setEditedSlot(slot)} />
          ))}
      </Grid>
      {visibleSlots.includes('vacuum') && (
        <Column>
          <SlotTile coilIndex={coilIndex} slot="vacuum" onPress={() => setEditedSlot('vacuum')} />
        </Column>
      )}
      {editedSlot && (
        <SlotEntrySheet setup={setup} coilIndex={coilIndex} slot={editedSlot} onSlotChange={setEditedSlot} />
      )}
    </>
  );
}
