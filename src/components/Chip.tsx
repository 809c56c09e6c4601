import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COUNT_FORMAT = new Intl.NumberFormat('en-US');

interface ChipProps {
  label: string;
  onPress?: () => void;
  /** Makes the whole chip a remove button, in place of `onPress`. */
  onRemove?: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: LucideIcon;
  role?: 'checkbox' | 'radio' | 'button';
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  onRemove,
  isSelected,
  count,
  icon,
  role = isSelected === undefined || onRemove ? 'button' : 'checkbox',
  accessibilityLabel,
  isDisabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'primary';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && <Text variant="metadata">{COUNT_FORMAT.format(count)}</Text>}
      {onRemove && <Icon icon={X} size={14} tone={tone} />}
    </View>
  );
  const handlePress = onRemove ?? onPress;
  if (!handlePress) {
    return <View style={styles.target}>{pill}</View>;
  }
  const labelWithCount = count === undefined ? label : `${label}, ${count}`;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? (onRemove ? `Remove ${label}` : labelWithCount)}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => handlePress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 34,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
