import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../common/theme';
import { createRequiredContext } from './createRequiredContext';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

const [ThemeValueProvider, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

interface ThemeProviderProps {
  /** Overrides the system's setting. */
  colorScheme?: 'dark';
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const theme = (colorScheme ?? systemColorScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeValueProvider value={theme}>{children}</ThemeValueProvider>;
}
