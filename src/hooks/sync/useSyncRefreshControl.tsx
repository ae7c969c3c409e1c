import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useSyncNow } from './useSyncNow';

/** The `refreshControl` of a CardList that syncs on a pull. undefined for the signed-out account. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const syncNow = useSyncNow();

  return syncNow ? (
    <RefreshControl
      refreshing={syncNow.isRunning}
      onRefresh={syncNow.start}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
