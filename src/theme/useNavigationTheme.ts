import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fonts } from './typography';
import { useTheme } from './useTheme';

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: {
        regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
        medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
        bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: fonts.display, fontWeight: 'normal' },
      },
    }),
    [scheme, colors],
  );
}
