import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { FieldFrame, type FieldLabels } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldLabels & TextInputProps;

export function TextField({
  label,
  error,
  hint,
  isOptional,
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
  input: { paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingTop: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
