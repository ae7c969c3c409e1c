import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import { getSlotLimits, SLOT_QUANTITIES, type Slot } from '../../../common/measurement/slots';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatSaturation } from '../../services/i18n/formatSaturation';
import { NumberSheet, type NumberSheetProps } from '../ui/NumberSheet';

interface SlotNumberSheetProps extends Omit<NumberSheetProps, 'title' | 'quantity' | 'limits'> {
  setup: SystemSetup;
  slot: Slot;
}

/** The keypad for one slot. A pressure shows its saturation temperature while it is typed. */
export function SlotNumberSheet({ setup, slot, ...sheetProps }: SlotNumberSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();

  return (
    <NumberSheet
      title={t(`terms.slots.${slot}`)}
      titleColor={SLOT_COLORS[slot]}
      quantity={SLOT_QUANTITIES[slot]}
      limits={getSlotLimits(slot)}
      getHint={(valueSI) => formatSaturation(t, formatter, setup, slot, valueSI ?? undefined)}
      {...sheetProps}
    />
  );
}
