import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface PlusOneButtonProps {
  label: string;
  onPress: () => void;
  /** `cover` is positioned at the bottom right of its parent. */
  variant?: 'row' | 'cover';
}

export function PlusOneButton({
  label,
  onPress,
  variant = 'row',
}: PlusOneButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Text variant="subheading" tone="accent" maxFontSizeMultiplier={1.3}>
        +1
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  row: { backgroundColor: colors.accentTint },
  cover: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
