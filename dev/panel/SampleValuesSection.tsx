import type { ReactElement } from 'react';
import { SLOT_QUANTITIES } from '../../common/measurement/slots';
import { convertToSI, DEFAULT_UNITS } from '../../common/units/units';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { FIRST_COIL_INDEX } from '../../src/services/measurement/measurementDraft';
import type { MeasurementStore } from '../../src/services/measurement/measurementStore';
import { getEntryOrder } from '../../src/services/measurement/slotAddress';

/** R-410A with a TXV, in imperial units and in the keypad's order. */
const SAMPLE_VALUES: Record<string, number[]> = {
  'Healthy unit': [118, 340, 52, 95, 76, 50, 92],
  'Low on charge': [108, 300, 62, 93, 76, 50, 85],
};

export function SampleValuesSection({
  measurementStore,
}: {
  measurementStore: MeasurementStore;
}): ReactElement {
  function enterValues(values: number[]): void {
    getEntryOrder('return_rh').forEach((slot, index) => {
      const value = values[index];
      const valueSI =
        value === undefined ? null : convertToSI(value, SLOT_QUANTITIES[slot], DEFAULT_UNITS.imperial);
      measurementStore.setManualValue({ coilIndex: FIRST_COIL_INDEX, slot }, valueSI);
    });
  }

  return (
    <Section title="Type sample values into Live readings">
      <ListGroup>
        {Object.entries(SAMPLE_VALUES).map(([name, values]) => (
          <ListRow
            key={name}
            title={name}
            description={values.join(', ')}
            onPress={() => enterValues(values)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
