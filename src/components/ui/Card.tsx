import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADIUS, SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  onPress?: () => void;
  isHighlighted?: boolean;
}

export function Card({ onPress, isHighlighted = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isHighlighted && styles.highlighted,
    { backgroundColor: colors.surface, borderColor: isHighlighted ? colors.primary : colors.border },
    style,
  ];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: CORNER_RADIUS, borderWidth: 1 },
  // The padding absorbs the wider border, so the content does not move.
  highlighted: { padding: SPACING.md - 1, borderWidth: 2 },
});
