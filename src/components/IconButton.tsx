import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  outlined: 'primary',
  primary: 'onAccent',
  plain: 'primary',
  tinted: 'accent',
} as const satisfies Record<string, Tone>;

interface IconButtonProps extends Required<Action> {
  variant?: keyof typeof VARIANT_TONES;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon icon={icon} tone={VARIANT_TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  plain: { backgroundColor: colors.transparent },
}));
