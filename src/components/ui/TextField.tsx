import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CORNER_RADIUS, FONT_SIZES, SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Column } from './Column';
import { StatusLine } from './StatusLine';
import { FONT_FAMILIES, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  /** Large, widely spaced characters. */
  isCode?: boolean;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isCode = false,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text size="caption" weight="semibold" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isCode && styles.code,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? <StatusLine icon="alert-circle" color="danger" text={errorMessage} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.subtitle,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  code: { fontFamily: FONT_FAMILIES.semibold, fontSize: FONT_SIZES.heading, letterSpacing: 6 },
});
