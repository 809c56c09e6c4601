import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/theme/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the platform's feedback: a ripple on Android, reduced opacity on iOS. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors, platform } = useTheme();
  const hasRipple = platform === 'android';
  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        hasRipple && styles.clipped,
        style,
        pressed && !hasRipple && styles.pressed,
        pressableProps.disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
