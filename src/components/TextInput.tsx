import { type ReactElement, type Ref, useContext } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { DEFAULT_MAX_FONT_SCALE, fonts, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { IsInSheetContext } from './sheet/sheetContexts';
import { SheetTextInput } from './sheet/SheetTextInput';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. Inside a Sheet it lets the sheet follow the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme, platform } = useTheme();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      selectionColor={platform === 'android' ? colors.accentMuted : colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
