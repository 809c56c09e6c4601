import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';

import { IsbnField } from './IsbnField';

/** Edits the title, author, publisher and ISBN of the enclosing `FormProvider`. */
export function BookDetailsFields(): ReactElement {
  const { control, setFocus } =
    useFormContext<Record<'title' | 'author' | 'publisher' | 'isbn', string>>();
  const sharedProps = {
    control,
    autoCapitalize: 'words',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <>
      <FormTextField
        {...sharedProps}
        name="title"
        label="Title"
        onSubmitEditing={() => setFocus('author')}
      />
      <FormTextField
        {...sharedProps}
        name="author"
        label="Author"
        isOptional
        onSubmitEditing={() => setFocus('publisher')}
      />
      <FormTextField
        {...sharedProps}
        name="publisher"
        label="Publisher"
        isOptional
        onSubmitEditing={() => setFocus('isbn')}
      />
      <IsbnField isOptional />
    </>
  );
}
