import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type SelectionRole = 'radio' | 'checkbox';

const SELECTION_ICONS: Record<SelectionRole, { selected: IconName; unselected: IconName }> = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

interface SelectableRowProps extends ListRowProps {
  role?: SelectionRole;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({
  role = 'radio',
  isSelected,
  accessory,
  ...rowProps
}: SelectableRowProps): ReactElement {
  const { selected, unselected } = SELECTION_ICONS[role];

  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      accessory={
        <>
          {accessory}
          {isSelected ? <Icon name={selected} color="primary" /> : <Icon name={unselected} />}
        </>
      }
      {...rowProps}
    />
  );
}
