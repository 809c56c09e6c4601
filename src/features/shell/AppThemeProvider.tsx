import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useApp } from '@/state/AppContext';
import { useDocument, useLibraryState } from '@/state/hooks';
import { appearanceDocument, findSelectedChildShelf } from '@/state/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ColorScheme, ThemePlatform } from '@/theme/tokens';

interface AppThemeProviderProps {
  systemScheme: ColorScheme;
  platform?: ThemePlatform;
  children: ReactNode;
}

/** Applies the appearance setting and the selected child's accent. */
export function AppThemeProvider({
  systemScheme,
  platform,
  children,
}: AppThemeProviderProps): ReactElement {
  const { device } = useApp().services;
  const appearance = useDocument(appearanceDocument);
  const accentColor = useLibraryState(
    (state) => findSelectedChildShelf(state)?.child.accentColor ?? 'violet',
  );
  const schemeOverride = appearance === 'system' ? null : appearance;
  useEffect(() => device.overrideColorScheme(schemeOverride), [device, schemeOverride]);

  const scheme = schemeOverride ?? systemScheme;
  return (
    <ThemeProvider scheme={scheme} accentColor={accentColor} platform={platform}>
      {children}
    </ThemeProvider>
  );
}
