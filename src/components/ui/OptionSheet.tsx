import type { ReactElement } from 'react';
import { ListGroup } from './ListGroup';
import type { ChoiceProps } from './SegmentedControl';
import { SelectableRow } from './SelectableRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<TValue> extends ChoiceProps<TValue> {
  title: string;
  onClose: () => void;
}

/** Chooses one of a few options, then closes. */
export function OptionSheet<TValue extends string | number | null>({
  title,
  options,
  value,
  getLabel,
  onChange,
  onClose,
}: OptionSheetProps<TValue>): ReactElement {
  function selectOption(option: TValue): void {
    onClose();
    onChange(option);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map((option) => (
          <SelectableRow
            key={String(option)}
            title={getLabel(option)}
            isSelected={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
