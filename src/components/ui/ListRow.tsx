import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING, type ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  description?: string;
  icon?: IconName;
  value?: string;
  /** 'below' gives a long value, such as a name, the row's full width. */
  valuePosition?: 'end' | 'below';
  /** Shown after the value, such as a badge or a switch. */
  accessory?: ReactNode;
  /** Shown below the description. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  description,
  icon,
  value,
  valuePosition = 'end',
  accessory,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderTopColor: colors.border }];
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'primary'} />}
      <View style={styles.labels}>
        <Text color={titleColor}>{title}</Text>
        {value && valuePosition === 'below' ? <Text weight="bold">{value}</Text> : null}
        {description ? (
          <Text size="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {value && valuePosition === 'end' ? (
        <Text weight="bold" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyle}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  labels: { flex: 1 },
  value: { maxWidth: '55%' },
});
