import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useTabBarLayout } from './useTabBarLayout';

/** The bottom padding that scrolls a list clear of the tab bar and Android's floating button. */
export function useTabScreenInset(hasPrimaryAction = false): number {
  const { platform } = useTheme();
  const { height, bottomOffset } = useTabBarLayout();
  const floatingButtonInset =
    hasPrimaryAction && platform === 'android' ? sizes.floatingButton + spacing.lg : 0;
  return bottomOffset + height + spacing.lg + floatingButtonInset;
}
