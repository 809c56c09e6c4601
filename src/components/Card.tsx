import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps {
  variant?: 'outlined' | 'tinted';
  padding?: 'regular' | 'compact' | 'none';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  padding = 'regular',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], styles[padding], style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  regular: { padding: spacing.lg, gap: spacing.md },
  compact: { padding: spacing.md, gap: spacing.md },
  none: { padding: 0 },
}));
