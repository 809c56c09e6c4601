import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { editBook } from '@/domain/commands/bookCommands';
import { bookFormSchema } from '@/domain/fieldSchemas';
import { findLiveBook } from '@/domain/library/queries';
import type { Book } from '@/domain/records';
import { BookDetailsFields } from '@/features/books/BookDetailsFields';
import { SourceNoteField } from '@/features/books/SourceNoteField';
import { toDetailsFormValues } from '@/features/books/toDetailsFormValues';
import { pickEditedFields } from '@/features/forms/pickEditedFields';
import { useDiscardGuard } from '@/features/forms/useDiscardGuard';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { CoverPhotoField } from '@/features/photos/CoverPhotoField';
import { MissingRecordScreen } from '@/features/shell/MissingRecordScreen';
import { TagsField } from '@/features/tags/TagsField';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/state/AppContext';
import { useLibrary } from '@/state/hooks';

export function EditBookScreen({ route }: ScreenProps<'EditBook'>): ReactElement {
  const book = useLibrary((library) => findLiveBook(library, route.params.bookId));
  if (!book) return <MissingRecordScreen title="This book is no longer on the shelf" />;
  return <EditBookForm book={book} />;
}

function EditBookForm({ book }: { book: Book }): ReactElement {
  const { store } = useApp();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(bookFormSchema),
    defaultValues: {
      ...toDetailsFormValues(book),
      note: book.note ?? '',
      tags: book.tags,
      coverPhotoId: book.coverPhotoId,
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { submitForm } = useFormSubmission(form);
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);

  async function saveBook(values: z.output<typeof bookFormSchema>): Promise<void> {
    const fields = pickEditedFields(values, dirtyFields);
    if (isDirty) await store.executeCommand(editBook, { bookId: book.id, fields });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title="Edit book"
        onBack={navigation.goBack}
        footer={<Button label="Save changes" onPress={() => submitForm(saveBook)} />}
      >
        <CoverPhotoField book={book} />
        <BookDetailsFields />
        <SourceNoteField />
        <Section title="Tags">
          <TagsField />
        </Section>
        {discardDialog}
      </StackScreen>
    </FormProvider>
  );
}
