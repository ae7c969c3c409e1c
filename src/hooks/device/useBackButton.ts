import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Replaces Android's back navigation with `onPress` while the caller is mounted and its screen is focused. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => (isFocused ? backButton.intercept(() => handlePress()) : undefined),
    [backButton, isFocused],
  );
}
