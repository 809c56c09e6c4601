import type { LucideIcon } from 'lucide-react-native';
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
  isSelected,
  count,
  icon,
  role = isSelected === undefined ? 'button' : 'checkbox',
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
    </View>
  );
  if (!onPress) {
    return <View style={styles.target}>{pill}</View>;
  }
  const labelWithCount = count === undefined ? label : `${label}, ${count}`;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? labelWithCount}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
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
