import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { hasWrongCheckDigit } from '@/domain/isbn';
import { useTheme } from '@/theme/useTheme';

const CHECK_DIGIT_HINT = 'This may have a typo. If it matches the book, go ahead.';

type IsbnFieldProps = Pick<TextFieldProps, 'isOptional' | 'autoFocus' | 'onSubmitEditing'>;

/** Edits the `isbn` field of the enclosing `FormProvider`. */
export function IsbnField(props: IsbnFieldProps): ReactElement {
  const { control } = useFormContext<{ isbn: string }>();
  const { platform } = useTheme();
  const text = useWatch({ control, name: 'isbn' });
  return (
    <FormTextField
      control={control}
      name="isbn"
      label="ISBN"
      placeholder="978…"
      hint={hasWrongCheckDigit(text) ? CHECK_DIGIT_HINT : undefined}
      // A number pad has no X, which can end an ISBN-10. These keyboards show digits first.
      keyboardType={platform === 'android' ? 'visible-password' : 'numbers-and-punctuation'}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
