import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a narrower window a word such as "Refrigeration" does not fit beside the icon. */
const MIN_INLINE_ICON_WIDTH = 360;

interface IconTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When given, the tile is one option of a group. */
  isSelected?: boolean;
}

/** A large button for a Grid. */
export function IconTile({ icon, label, onPress, isSelected }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();

  return (
    <Card
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        width / fontScale >= MIN_INLINE_ICON_WIDTH && styles.inline,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={icon} color="primary" />
      <Text weight="semibold">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs, minHeight: 66 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
