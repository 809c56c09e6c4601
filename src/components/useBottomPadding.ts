import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** The padding under a footer or the last row. Android's inset is filled by the navigation bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const { platform } = useTheme();
  return Math.max(platform === 'android' ? bottom + spacing.md : bottom, spacing.lg);
}
