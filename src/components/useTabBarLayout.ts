import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TabBarLayout {
  height: number;
  /** The distance from the bottom of the window to the bottom of the tabs. */
  bottomOffset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const { platform } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return platform === 'android'
    ? { height: 76, bottomOffset: bottom }
    : { height: 62, bottomOffset: Math.max(bottom - 10, spacing.md) };
}
