import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACING, TONE_COLORS, type Tone } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { Button, type ButtonAction } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  actions?: ButtonAction[];
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  actions = [],
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Column flex={1} gap="xs">
        {title ? (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
        {children}
        {actions.length > 0 && (
          <Row wrap gap="xl" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: CORNER_RADIUS },
  actions: { rowGap: 0, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
