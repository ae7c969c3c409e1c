import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, type ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

const KEY_HEIGHT = 58;

interface KeypadKeyProps {
  label: string;
  onPress: () => void;
  columnSpan?: number;
  rowSpan?: number;
  color?: ColorName;
  children: ReactNode;
}

export function KeypadKey({
  label,
  onPress,
  columnSpan,
  rowSpan = 1,
  color = 'background',
  children,
}: KeypadKeyProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={{ flex: columnSpan, height: rowSpan * (KEY_HEIGHT + SPACING.sm) }}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.key, { backgroundColor: colors[color] }]}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
});
