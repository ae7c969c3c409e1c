import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TONE_COLORS, type Tone } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text size="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: SPACING.sm },
});
