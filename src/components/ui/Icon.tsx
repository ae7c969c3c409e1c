import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import glyphMap from '../../../assets/icons/glyphMap.json';
import iconFont from '../../../assets/icons/icons.ttf';
import type { ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';

/** A subset of Material Design Icons. To add an icon, use its name and run `npm run icons`. */
const IconSet = createIconSet(glyphMap, 'SightglassIcons', iconFont);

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
