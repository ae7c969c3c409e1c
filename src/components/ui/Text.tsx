import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_SIZES, type ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export interface TextProps extends NativeTextProps {
  size?: keyof typeof FONT_SIZES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular figures keep a changing reading from shifting sideways. */
  isTabular?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = FONT_SIZES[size];
  const isLarge = fontSize >= FONT_SIZES.value;
  const lineHeight = Math.round(fontSize * (isLarge ? 1.2 : 1.35));

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      style={[
        {
          flexShrink: 1,
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight],
          fontSize,
          // With a fixed line height, a rounding error shrinks fitted text to 4 pt (react-native#52642).
          lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight,
          textAlign: align,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
