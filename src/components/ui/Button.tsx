import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACING, TONE_COLORS, type ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONE_COLORS.primary,
  danger: TONE_COLORS.danger,
  text: { foreground: 'primary' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** The button's share of the width of its row. */
  flex?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Needed when `label` alone is ambiguous, such as one of several "Answer" buttons. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  flex,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { flex },
        background && [styles.filled, { backgroundColor: colors[background] }],
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text size={background ? 'subtitle' : 'body'} weight="semibold" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  filled: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
});
