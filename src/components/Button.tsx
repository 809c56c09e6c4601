import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';
import { getToneColor, type Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';

import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: 'onAccent',
  tinted: 'accent',
  plain: 'accent',
  danger: 'onAccent',
  dangerPlain: 'danger',
} as const satisfies Record<string, Tone>;

/** Keeps a label smaller than the heading above it, and most labels on one line. */
const MAX_LABEL_FONT_SCALE = 1.65;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_TONES;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = VARIANT_TONES[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />}
      {!isLoading && icon && <Icon icon={icon} size={isSmall ? 17 : 20} tone={tone} />}
      <Text
        variant={isSmall ? 'label' : 'barTitle'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const plain = { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingVertical: spacing.sm,
    },
    regular: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.button,
    },
    small: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radius.field,
    },
    primary: { backgroundColor: colors.accent },
    tinted: { backgroundColor: colors.accentTint },
    danger: { backgroundColor: colors.danger },
    plain,
    dangerPlain: plain,
    label: { flexShrink: 1 },
  };
});
