import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { StackScreen } from '@/components/StackScreen';
import { manualBookFormSchema } from '@/domain/fieldSchemas';
import { BookOptionsFields } from '@/features/addBook/BookOptionsFields';
import { SaveBookButtons } from '@/features/addBook/SaveBookButtons';
import { useKnownBookCheck } from '@/features/addBook/useKnownBookCheck';
import { type SaveMode, useSaveNewBook } from '@/features/addBook/useSaveNewBook';
import { BookDetailsFields } from '@/features/books/BookDetailsFields';
import { toDetailsFormValues } from '@/features/books/toDetailsFormValues';
import { useDiscardGuard } from '@/features/forms/useDiscardGuard';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { CoverPhotoField } from '@/features/photos/CoverPhotoField';
import type { ScreenProps } from '@/navigation/routes';

export function ManualBookScreen({ route, navigation }: ScreenProps<'ManualBook'>): ReactElement {
  const { details, options } = route.params;
  const form = useForm({
    resolver: zodResolver(manualBookFormSchema),
    defaultValues: { ...options, ...toDetailsFormValues(details) },
  });
  const { submitForm, unlockForm } = useFormSubmission(form);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { openExistingBook } = useKnownBookCheck();
  const { saveNewBook, returnToList } = useSaveNewBook();

  async function saveBook(
    values: z.output<typeof manualBookFormSchema>,
    mode: SaveMode,
  ): Promise<void> {
    if (values.isbn !== null && openExistingBook(values.isbn)) {
      unlockForm();
      return;
    }
    const coverUrl = values.isbn === details.isbn ? (details.coverUrl ?? null) : null;
    const savedList = await saveNewBook({ ...values, coverUrl }, mode);
    allowLeaving();
    if (mode !== 'addAnother') return returnToList(savedList);
    navigation.popTo('AddBook', { list: savedList, formKey: route.key }, { merge: true });
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title="Enter manually"
        onBack={navigation.goBack}
        footer={
          <SaveBookButtons
            addAnotherLabel="Save and add another"
            onSave={(mode) => submitForm((values) => saveBook(values, mode))}
          />
        }
      >
        <CoverPhotoField book={null} />
        <BookDetailsFields />
        <BookOptionsFields />
        {discardDialog}
      </StackScreen>
    </FormProvider>
  );
}
