import type { ReactElement, ReactNode } from 'react';
import { Platform, StatusBar } from 'react-native';

import type { AccentName } from './colors';
import { getTheme } from './theme';
import type { ColorScheme, ThemePlatform } from './tokens';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  scheme: ColorScheme;
  accentColor: AccentName;
  platform?: ThemePlatform;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  accentColor,
  platform = Platform.OS === 'android' ? 'android' : 'ios',
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={getTheme(scheme, accentColor, platform)}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
