import type { ReactElement } from 'react';
import type { ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { IconSet } from './IconSet';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
}
