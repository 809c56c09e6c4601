import type { ReactElement, ReactNode } from 'react';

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
  const appearance = useDocument(appearanceDocument);
  const accentColor = useLibraryState(
    (state) => findSelectedChildShelf(state)?.child.accentColor ?? 'violet',
  );
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeProvider scheme={scheme} accentColor={accentColor} platform={platform}>
      {children}
    </ThemeProvider>
  );
}
