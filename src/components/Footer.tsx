import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

import { useBottomPadding } from './useBottomPadding';

interface FooterProps {
  /** Marks the edge at which a scrolling body is cut off. */
  hasDivider: boolean;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The pinned buttons of a StackScreen or a Sheet. */
export function Footer({ hasDivider, onHeightChange, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const bottomPaddingStyle = { paddingBottom: useBottomPadding() };
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.footer, hasDivider && styles.divided, bottomPaddingStyle]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.transparent,
  },
  divided: { borderColor: colors.border },
}));
