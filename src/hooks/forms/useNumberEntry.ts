import { useState } from 'react';
import { isInRange, type Range } from '../../../common/range';
import { convertToSI, type Quantity } from '../../../common/units/units';
import { useServices } from '../../contexts/ServicesContext';
import { applyEntryKey, parseEntry, type EntryKey } from '../../services/measurement/numberEntry';
import { useUnitFormatter } from '../app/useUnitFormatter';

export interface NumberField {
  quantity: Quantity;
  /** In SI units. */
  limits: Range;
  valueSI: number | null;
  /** Receives null when the user empties the field. */
  onChange: (valueSI: number | null) => void;
}

export interface NumberEntry {
  displayText: string | null;
  /** The typed value, or the field's value before the first key press. */
  valueSI: number | null;
  isEdited: boolean;
  /** The last submitted value was outside the limits. */
  isRefused: boolean;
  pressKey: (key: EntryKey) => void;
  /** Passes a typed value within the limits to `onChange`, then calls `onAccepted`. */
  submit: (onAccepted?: () => void) => void;
}

/** The keypad state of one field. The first key press replaces the field's value. */
export function useNumberEntry({ quantity, limits, valueSI, onChange }: NumberField): NumberEntry {
  const { haptics } = useServices();
  const { units, formatNominalValue, localizeNumber } = useUnitFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  const isEdited = typedText !== null;
  const typedValue = parseEntry(typedText ?? '');
  const typedValueSI = typedValue === null ? null : convertToSI(typedValue, quantity, units);
  const initialText = valueSI === null ? '' : formatNominalValue(valueSI, quantity);

  function pressKey(key: EntryKey): void {
    setIsRefused(false);
    setTypedText((text) => applyEntryKey(text ?? '', key));
  }

  function submit(onAccepted?: () => void): void {
    if (typedValueSI !== null && !isInRange(typedValueSI, limits)) {
      haptics.playError();
      setIsRefused(true);
      return;
    }
    // A sign without digits is an unfinished entry, not a request to empty the field.
    if (typedValueSI !== null || typedText === '') {
      onChange(typedValueSI);
    }
    setTypedText(null);
    onAccepted?.();
  }

  return {
    displayText: (isEdited ? localizeNumber(typedText) : initialText) || null,
    valueSI: isEdited ? typedValueSI : valueSI,
    isEdited,
    isRefused,
    pressKey,
    submit,
  };
}
