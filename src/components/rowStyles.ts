import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
