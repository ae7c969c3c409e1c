import type { ReactElement } from 'react';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import type { NumberField } from '../../hooks/forms/useNumberEntry';
import { ListRow } from './ListRow';
import { NumberSheet } from './NumberSheet';

interface NumberRowProps extends NumberField {
  title: string;
  description?: string;
  /** Shown in place of the value while `valueSI` is null. */
  emptyText?: string;
  /** Shown below the number in the sheet. */
  hint?: string;
}

/** A ListRow that shows a quantity and opens a NumberSheet. */
export function NumberRow({ title, description, emptyText, hint, ...field }: NumberRowProps): ReactElement {
  const { formatNominalQuantity } = useUnitFormatter();
  const sheet = useDisclosure();
  const valueText = field.valueSI === null ? emptyText : formatNominalQuantity(field.valueSI, field.quantity);

  return (
    <>
      <ListRow title={title} description={description} value={valueText} onPress={sheet.open} />
      {sheet.isOpen && <NumberSheet title={title} getHint={() => hint} onClose={sheet.close} {...field} />}
    </>
  );
}
