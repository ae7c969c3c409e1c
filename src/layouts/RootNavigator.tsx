import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme, type Theme } from '../contexts/ThemeContext';
import { usePhotoFileCleanup } from '../hooks/photos/usePhotoFileCleanup';
import { useShareRestoration } from '../hooks/sharing/useShareRestoration';
import { LINKING } from './linking';
import { TabNavigator } from './TabNavigator';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, border, card: surface, notification: danger },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  usePhotoFileCleanup();
  useShareRestoration();

  return (
    <NavigationContainer linking={LINKING} theme={createNavigationTheme(theme)}>
      <PortalProvider>
        <TabNavigator />
      </PortalProvider>
    </NavigationContainer>
  );
}
