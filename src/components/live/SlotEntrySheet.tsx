import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../../common/measurement/slots';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useServices } from '../../contexts/ServicesContext';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import {
  selectAssignedChannelId,
  selectHumiditySlot,
  selectSample,
} from '../../services/measurement/selectors';
import {
  getNextSlot,
  HUMIDITY_SLOTS,
  isHumiditySlot,
  type SlotAddress,
} from '../../services/measurement/slotAddress';
import { ProbeChips } from '../probes/ProbeChips';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SlotNumberSheet } from './SlotNumberSheet';

interface SlotEntrySheetProps extends SlotAddress {
  setup: SystemSetup;
  /** Receives the slot to edit next, or null to close. */
  onSlotChange: (slot: Slot | null) => void;
}

/** Types the values of the draft, one slot after another. */
export function SlotEntrySheet({ setup, coilIndex, slot, onSlotChange }: SlotEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { measurementStore } = useServices();
  // A probe's changing value is on its chip. In the field, a screen reader would announce every sample.
  const sample = useMeasurement((state) =>
    selectAssignedChannelId(state, { coilIndex, slot })
      ? undefined
      : selectSample(state, { coilIndex, slot }),
  );
  const nextSlot = getNextSlot(slot, useMeasurement(selectHumiditySlot));

  return (
    <SlotNumberSheet
      setup={setup}
      slot={slot}
      valueSI={sample?.valueSI ?? null}
      onChange={(valueSI) => measurementStore.setManualValue({ coilIndex, slot }, valueSI)}
      onNext={nextSlot && (() => onSlotChange(nextSlot))}
      onClose={() => onSlotChange(null)}
    >
      {isHumiditySlot(slot) && (
        <SegmentedControl
          options={HUMIDITY_SLOTS}
          value={slot}
          getLabel={(option) => t(`measure.live.humidityInputs.${option}`)}
          onChange={onSlotChange}
        />
      )}
      <ProbeChips
        coilIndex={coilIndex}
        slot={isHumiditySlot(slot) ? 'return_rh' : slot}
        onDone={() => onSlotChange(null)}
      />
    </SlotNumberSheet>
  );
}
