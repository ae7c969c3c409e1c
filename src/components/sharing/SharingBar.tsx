import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACING, TONE_COLORS, type Tone } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface SharingBarProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** The button at the trailing edge. */
  children: ReactNode;
}

export function SharingBar({ tone, icon, title, detail, children }: SharingBarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Row aria-live="polite" style={[styles.bar, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Row wrap align="baseline" style={styles.labels}>
        <Text weight="bold" color={foreground}>
          {title}
        </Text>
        {detail ? <Text size="caption">{detail}</Text> : null}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.md, borderRadius: CORNER_RADIUS },
  labels: { flex: 1, paddingVertical: SPACING.sm },
});
