import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PressableFieldProps extends FieldLabels {
  value: string | null;
  placeholder: string;
  icon?: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value comes from a picker, such as a date. */
export function PressableField({
  value,
  placeholder,
  icon,
  onPress,
  onClear,
  ...labels
}: PressableFieldProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...labels}>
      <Touchable
        aria-label={`${labels.label}, ${value ?? placeholder}`}
        onPress={handlePress}
        style={styles.target}
      >
        {icon && <Icon icon={icon} size={18} tone="secondary" />}
        <Text tone={value === null ? 'secondary' : 'primary'} style={styles.value}>
          {value ?? placeholder}
        </Text>
      </Touchable>
      {value !== null && onClear && (
        <IconButton icon={X} label={`Clear ${labels.label}`} variant="plain" onPress={onClear} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
});
