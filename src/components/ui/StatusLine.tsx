import type { ReactElement } from 'react';
import type { ColorName } from '../../../common/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface StatusLineProps {
  text: string;
  icon?: IconName;
  /** Also emphasizes the text. */
  color?: ColorName;
  iconColor?: ColorName;
}

/** A caption with a leading icon. */
export function StatusLine({ text, icon, color, iconColor = color }: StatusLineProps): ReactElement {
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <Text size="caption" weight={color ? 'semibold' : 'regular'} color={color ?? 'textSecondary'}>
        {text}
      </Text>
    </Row>
  );
}
