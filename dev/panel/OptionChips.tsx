import type { ReactElement } from 'react';
import { Chip } from '../../src/components/ui/Chip';
import { Row } from '../../src/components/ui/Row';

interface OptionChipsProps<TOption> {
  options: readonly TOption[];
  value: TOption;
  onChange: (option: TOption) => void;
}

/** One chip for each snake_case code of `options`. */
export function OptionChips<TOption extends string>({
  options,
  value,
  onChange,
}: OptionChipsProps<TOption>): ReactElement {
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip
          key={option}
          label={option.replaceAll('_', ' ')}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
