import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
      style={{ flexGrow: 1, padding: SPACING.xl }}
    />
  );
}
