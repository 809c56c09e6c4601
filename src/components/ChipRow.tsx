import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ChipRowProps {
  /** `scroll` extends through the screen gutter on both sides. */
  layout?: 'wrap' | 'scroll';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ layout = 'wrap', style, children }: ChipRowProps): ReactElement {
  if (layout === 'wrap') {
    return <View style={[styles.wrap, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

// The negative vertical margins cancel the transparent part of each chip's touch target.
const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
