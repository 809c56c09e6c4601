import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldLabels, TextInputProps {
  icon?: LucideIcon;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  icon,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isOptional={isOptional}
      isFocused={isFocused}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={18} tone="secondary" />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: 14, marginRight: -6 },
  input: { paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingTop: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
