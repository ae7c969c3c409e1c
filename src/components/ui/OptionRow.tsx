import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import type { ChoiceProps } from './SegmentedControl';

interface OptionRowProps<TValue> extends ChoiceProps<TValue> {
  title: string;
  description?: string;
}

/** A ListRow that shows the chosen option and opens an OptionSheet. */
export function OptionRow<TValue extends string | number | null>({
  title,
  description,
  ...choiceProps
}: OptionRowProps<TValue>): ReactElement {
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        title={title}
        description={description}
        value={choiceProps.getLabel(choiceProps.value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet title={title} onClose={sheet.close} {...choiceProps} />}
    </>
  );
}
