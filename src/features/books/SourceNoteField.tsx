import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';

/** Edits the `note` field of the enclosing `FormProvider`. */
export function SourceNoteField(): ReactElement {
  const { control } = useFormContext<{ note: string }>();
  return (
    <FormTextField
      control={control}
      name="note"
      label="Where you heard of it"
      placeholder="Recommended by…"
      isOptional
      returnKeyType="done"
    />
  );
}
