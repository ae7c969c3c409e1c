import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsNarrowWindow } from '../../hooks/device/useIsNarrowWindow';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
  // In a narrow window a word such as "Refrigeration" does not fit beside the icon.
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Card
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        !isNarrowWindow && styles.inline,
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
