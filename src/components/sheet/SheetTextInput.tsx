import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useLayoutEffect, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards its ref to a native input, but declares a gesture-handler type.
const Input = BottomSheetTextInput as ComponentType<SheetTextInputProps>;

/**
 * A `value` held outside the sheet arrives one commit after the keystroke. `pendingText` stands in
 * for that commit, because resetting the native text would move the caret and end IME composition.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...inputProps
}: SheetTextInputProps): ReactElement {
  const [pendingText, setPendingText] = useState<string>();
  useLayoutEffect(() => {
    if (pendingText !== undefined) {
      setPendingText(undefined);
    }
  }, [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <Input
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}
