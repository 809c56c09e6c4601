import type { ReactElement, ReactNode } from 'react';

import type { AccentName } from './colors';
import { getTheme } from './theme';
import { ThemeContext, useTheme } from './useTheme';

interface AccentScopeProps {
  accentColor: AccentName;
  children: ReactNode;
}

/** Overrides the accent for a subtree, such as the card of a child who is not selected. */
export function AccentScope({ accentColor, children }: AccentScopeProps): ReactElement {
  const { scheme, platform } = useTheme();
  return <ThemeContext value={getTheme(scheme, accentColor, platform)}>{children}</ThemeContext>;
}
