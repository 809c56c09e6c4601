import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { durations } from '@/theme/tokens';

/** Focusing during the sheet's opening animation positions the sheet for the wrong height. */
const AUTO_FOCUS_DELAY_MS = durations.slow + 100;

type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards its ref to a native input, but declares a gesture-handler type.
const Input = BottomSheetTextInput as ComponentType<SheetTextInputProps>;

/**
 * A `value` held outside the sheet arrives one commit after the keystroke. `pendingText` stands in
 * for that commit, because resetting the native text would move the caret and end IME composition.
 */
export function SheetTextInput({
  ref,
  autoFocus,
  value,
  onChangeText,
  ...inputProps
}: SheetTextInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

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
      ref={inputRef}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}
